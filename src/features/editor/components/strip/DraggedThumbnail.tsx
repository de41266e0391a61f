import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Point } from '@/collage/model';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SHADOW, SPACE } from '@/constants/metrics';
import { useEditor } from '@/context/session';
import { themed } from '@/context/theme';
import { useWindowOrigin } from '@/hooks/useWindowOrigin';
import { t } from '@/i18n';

import { useGestureState } from '../../gestures/context';

const SIDE = 72;
const LABEL_ROOM = 200;

function Thumb({ photoId, origin }: { photoId: string; origin: Point }): ReactElement {
  const styles = useStyles();
  const { thumbnailDrag } = useGestureState();
  const uri = useEditor(({ uris }) => uris[photoId]?.thumb);
  const following = useAnimatedStyle(() => {
    const { x, y } = thumbnailDrag.get();
    return { transform: [{ translateX: x - origin.x }, { translateY: y - origin.y }] };
  });
  const fading = useAnimatedStyle(() => ({
    opacity: thumbnailDrag.get().outcome === 'remove' ? 0.55 : 1,
  }));
  const warning = useAnimatedStyle(() => ({
    opacity: thumbnailDrag.get().outcome === 'remove' ? 1 : 0,
  }));

  return (
    <Animated.View testID="dragged-thumbnail" style={[styles.anchor, following]}>
      <Animated.View testID="remove-label" style={[styles.label, warning]}>
        <Icon name="trash-2" size={14} tone="surface" />
        <Text variant="note" weight="semibold" tone="surface">
          {t('strip.remove')}
        </Text>
      </Animated.View>
      <Animated.View style={[styles.photo, fading]}>
        {uri && <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
      </Animated.View>
    </Animated.View>
  );
}

/** A thumbnail under the finger, over the whole editor. It says so when letting go would remove it. */
export function DraggedThumbnail(): ReactElement {
  const styles = useStyles();
  const { photoId } = useStore(useGestureState().draggedPhoto);
  const [layer, origin] = useWindowOrigin(photoId);
  return (
    <View
      ref={layer}
      aria-hidden
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {photoId && <Thumb photoId={photoId} origin={origin} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  // Its foot lies just below the finger, so that most of the photo stays in sight.
  anchor: {
    position: 'absolute',
    left: -LABEL_ROOM / 2,
    top: SPACE.md - LABEL_ROOM,
    width: LABEL_ROOM,
    height: LABEL_ROOM,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
  photo: {
    width: SIDE,
    height: SIDE,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
    boxShadow: SHADOW.floating,
  },
}));
