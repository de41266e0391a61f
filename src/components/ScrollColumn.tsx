import { createContext, use, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { ignore } from '@/services/failure';

const RevealContext = createContext<(view: View) => void>(ignore);

interface Props extends ScrollViewProps {
  /** Told whether the content is taller than the room for it. */
  onScrollable?(scrollable: boolean): void;
}

/** The scrolling part of a page or panel. */
export function ScrollColumn({
  onScrollable,
  contentContainerStyle,
  children,
  ...rest
}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const metrics = useRef({ offset: 0, room: Infinity, height: 0 });

  function measured(changes: Partial<typeof metrics.current>): void {
    const { room, height } = Object.assign(metrics.current, changes);
    onScrollable?.(height > room + 1);
  }

  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (...[, top, , height]) => {
      const y = top + height + SPACE.sm - metrics.current.room;
      if (y > metrics.current.offset) scroller.current?.scrollTo({ y });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      alwaysBounceVertical={false}
      persistentScrollbar
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => measured({ offset: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => measured({ room: nativeEvent.layout.height })}
      onContentSizeChange={(_, height) => {
        measured({ height });
        scroller.current?.flashScrollIndicators();
      }}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** For what a tap has just unfolded: the `ScrollColumn` around it scrolls until it shows. */
export function ScrollIntoView({
  enabled,
  children,
}: {
  enabled: boolean;
  children: ReactNode;
}): ReactElement {
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  return (
    <View
      ref={view}
      collapsable={false}
      onLayout={() => enabled && view.current && reveal(view.current)}
    >
      {children}
    </View>
  );
}
