import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { wholeOf } from '@/collage/rect';
import type { Picture, Scene } from '@/collage/scene';
import { absoluteRect } from '@/components/collage/absoluteRect';
import { PictureView, type PictureSource } from '@/components/collage/PictureView';
import { SHADOW } from '@/constants/metrics';

import type { CellTouch } from '../../gestures/useCellGestures';

interface Props {
  scene: Scene;
  picture: Picture;
  source: PictureSource | null;
  touch: SharedValue<CellTouch>;
}

/** A cell's photo on its way to another: its own cell fades, and it follows the finger. */
export function DraggedPhoto({ scene, picture, source, touch }: Props): ReactElement {
  const following = useAnimatedStyle(() => {
    const { start, at } = touch.get();
    return {
      transform: [{ translateX: at.x - start.x }, { translateY: at.y - start.y }, { scale: 0.8 }],
    };
  });
  const inPlace = {
    ...absoluteRect(picture.rect),
    backgroundColor: scene.background,
    borderRadius: scene.radius,
  };
  return (
    <>
      <View style={[inPlace, styles.vacated]} />
      <Animated.View testID="dragged-photo" style={[inPlace, styles.photo, following]}>
        {source && (
          <PictureView
            picture={{ ...picture, rect: wholeOf(picture.rect) }}
            source={source}
            radius={scene.radius}
          />
        )}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  vacated: { opacity: 0.75, pointerEvents: 'none' },
  // A large photo lets the ring of a small cell show through.
  photo: { opacity: 0.85, boxShadow: SHADOW.floating, pointerEvents: 'none' },
});
