import { PixelRatio } from 'react-native';

import { resizeScene, toPoints, type Scene } from '@/collage/scene';

/** A scene for the screen, at `scale` points for each export pixel. */
export const scaleScene = (scene: Scene, scale: number): Scene =>
  toPoints(resizeScene(scene, scale * PixelRatio.get()), PixelRatio.get());
