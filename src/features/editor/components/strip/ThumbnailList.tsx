import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FlatList, type ScrollView } from 'react-native-gesture-handler';

import { clamp } from '@/collage/rect';
import { stripOf, type Slot } from '@/collage/workspace';
import { RING_ROOM, SPACE } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';

import { Thumbnail } from './Thumbnail';

/** A thumbnail that is brought into view shows this much of the next one too. */
const PEEK = 0.5;

export function ThumbnailList({ slots, side }: { slots: Slot[]; side: number }): ReactElement {
  const { store } = useSession();
  const pitch = side + 2 * RING_ROOM;
  const inView = Math.ceil(useWindowDimensions().width / pitch) - 1;
  const list = useRef<FlatList<Slot>>(null);
  // Gestures relate to the list's scroll view, not to the list.
  const scroller = useMemo(
    () => ({
      get current() {
        return list.current?.getNativeScrollRef() as ScrollView | null;
      },
    }),
    [],
  );
  const viewport = useRef({ offset: 0, width: Infinity });
  const target = useEditor(({ scrollTarget }) => scrollTarget);

  useEffect(() => {
    // New thumbnails are laid out a moment after they are rendered.
    const timer = setTimeout(() => {
      const strip = stripOf(store.getState().workspace);
      const index = strip.findIndex(({ id }) => id === target?.photoId);
      if (index < 0) return;
      const { offset, width } = viewport.current;
      const atStart = (index - PEEK) * pitch;
      const nearest = clamp(offset, (index + 1 + PEEK) * pitch - width, atStart);
      list.current?.scrollToOffset({
        offset: Math.max(0, strip[index]?.photo ? nearest : atStart),
      });
    }, 100);
    return () => clearTimeout(timer);
  }, [target, store, pitch]);

  return (
    <FlatList
      testID="strip"
      ref={list}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={slots}
      initialNumToRender={inView}
      maxToRenderPerBatch={inView}
      // Android would detach thumbnails that a screen reader has yet to reach.
      removeClippedSubviews={false}
      getItemLayout={(_, index) => ({ index, length: pitch, offset: index * pitch })}
      onLayout={({ nativeEvent }) => void (viewport.current.width = nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) => void (viewport.current.offset = nativeEvent.contentOffset.x)}
      contentContainerStyle={styles.content}
      renderItem={({ item: { id, photo }, index }) => (
        <Thumbnail
          id={id}
          ready={!!photo}
          position={index + 1}
          total={slots.length}
          side={side}
          strip={scroller}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingRight: SPACE.md - RING_ROOM },
});
