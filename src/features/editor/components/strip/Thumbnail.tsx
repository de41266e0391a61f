import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { timesPlaced } from '@/collage/edits';
import { collageOf } from '@/collage/workspace';
import { Icon } from '@/components/Icon';
import { Press } from '@/components/Press';
import { Text } from '@/components/Text';
import { RADIUS, RING_ROOM, SPACE } from '@/constants/metrics';
import { OVER_PHOTO } from '@/constants/palettes';
import { useEditor, useSession } from '@/context/session';
import { themed, usePalette } from '@/context/theme';
import { t } from '@/i18n';

import type { ScrollerRef } from '../../gestures/blockScrolling';
import { useGestureState } from '../../gestures/context';
import { useThumbnailDrag } from '../../gestures/useThumbnailDrag';

const ACTIONS = [
  { name: 'place', label: t('strip.place') },
  { name: 'remove', label: t('strip.remove') },
];

function nameOf(photo: number, total: number, times: number): string {
  const name = t('strip.photo', { photo, total });
  if (times === 0) return name;
  const often =
    [t('strip.placedOnce'), t('strip.placedTwice')][times - 1] ?? t('strip.placedOften', { times });
  return `${name}, ${often}`;
}

interface Props {
  id: string;
  ready: boolean;
  position: number;
  total: number;
  side: number;
  strip: ScrollerRef;
}

export const Thumbnail = memo(function Thumbnail({
  id,
  ready,
  position,
  total,
  side,
  strip,
}: Props): ReactElement {
  const styles = useStyles();
  const { accent } = usePalette();
  const session = useSession();
  const uri = useEditor(({ uris }) => uris[id]?.thumb);
  const selected = useEditor(({ selectedPhotoId }) => selectedPhotoId === id);
  const times = useEditor(({ workspace }) => timesPlaced(collageOf(workspace), id));
  const { tapFilter, draggedPhoto } = useGestureState();
  const dragged = useStore(draggedPhoto, ({ photoId }) => photoId === id);
  const gesture = useThumbnailDrag(id, ready, strip);

  function placeInFirstEmptyCell(): void {
    const cell = collageOf(session.store.getState().workspace).cells.indexOf(null);
    if (cell < 0) session.notify(t('hint.noEmptyCell'));
    else session.placePhoto(id, cell);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={dragged && styles.dragged}>
        <Press
          aria-label={nameOf(position, total, times)}
          repeatable
          aria-selected={selected}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'place' ? placeInFirstEmptyCell() : session.removePhoto(id)
          }
          disabled={!ready}
          onPress={() => tapFilter.allowsTap() && session.select(id)}
          style={[styles.ring, selected && styles.selected]}
        >
          <View style={[styles.photo, { width: side, height: side }]}>
            {!ready && <ActivityIndicator aria-hidden color={accent} />}
            {ready && !uri && <Icon name="broken-image" tone="muted" size={24} />}
            {uri && (
              <Image
                source={{ uri }}
                cachePolicy="memory"
                accessibilityLabel=""
                style={StyleSheet.absoluteFill}
              />
            )}
            {ready && times > 0 && (
              <View style={[styles.badge, styles.count]}>
                {times === 1 ? (
                  <Icon name="grid" size={11} color={OVER_PHOTO.light} />
                ) : (
                  <Text
                    variant="caption"
                    weight="semibold"
                    allowFontScaling={false}
                    style={styles.digits}
                  >
                    {times}
                  </Text>
                )}
              </View>
            )}
            {selected && (
              <View style={[styles.badge, styles.tick]}>
                <Icon name="check" size={12} tone="onAccent" />
              </View>
            )}
          </View>
        </Press>
      </View>
    </GestureDetector>
  );
});

const useStyles = themed((colors) => ({
  ring: {
    padding: RING_ROOM - 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.lg,
  },
  dragged: { opacity: 0.35 },
  selected: { borderColor: colors.accent },
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
  badge: {
    position: 'absolute',
    right: 3,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  count: { bottom: 3, paddingHorizontal: SPACE.xs, backgroundColor: OVER_PHOTO.shade },
  digits: { color: OVER_PHOTO.light },
  tick: { top: 3, borderWidth: 1.5, borderColor: colors.onAccent, backgroundColor: colors.accent },
}));
