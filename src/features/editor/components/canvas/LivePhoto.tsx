import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { cropWindow } from '@/collage/framing';
import { turnedSize } from '@/collage/orientation';
import { wholeOf } from '@/collage/rect';
import type { Picture, Scene } from '@/collage/scene';
import { absoluteRect } from '@/components/collage/absoluteRect';
import { imageSize, photoTransform } from '@/components/collage/photoTransform';
import { CellImage, type PictureSource } from '@/components/collage/PictureView';

import { useGestureState } from '../../gestures/context';

interface Props {
  scene: Scene;
  picture: Picture;
  source: PictureSource | null;
}

/** Covers a cell while its framing changes, following on the UI thread, with the cropped part faint around it. */
export function LivePhoto({ scene, picture, source }: Props): ReactElement | null {
  const { liveFraming } = useGestureState();
  const { cell, rect, photo } = picture;
  const size = imageSize(picture);

  const shown = useAnimatedStyle(() => ({ opacity: liveFraming.get()?.cell === cell ? 1 : 0 }));
  const framed = useAnimatedStyle(() => {
    const crop = cropWindow(
      turnedSize(photo, picture),
      rect,
      liveFraming.get()?.framing ?? picture.framing,
    );
    const [width, height] = [rect.width / crop.width, rect.height / crop.height];
    return {
      transform: photoTransform(
        size,
        { x: -crop.x * width, y: -crop.y * height, width, height },
        picture,
      ),
    };
  });

  if (!source) return null;
  const image = (opacity: number): ReactElement => (
    <Animated.View style={[absoluteRect(wholeOf(size)), { opacity }, framed]}>
      <CellImage cell={cell} source={source} />
    </Animated.View>
  );
  return (
    <Animated.View testID="live-photo" style={[absoluteRect(rect), styles.layer, shown]}>
      {image(0.3)}
      <View
        style={[styles.clip, { backgroundColor: scene.background, borderRadius: scene.radius }]}
      >
        {image(1)}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  clip: { flex: 1, overflow: 'hidden' },
});
