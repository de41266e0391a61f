import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import type { Picture, Scene } from '@/collage/geometry';

import { PictureView, type PictureProps, type PictureSource } from './PictureView';

interface Props extends Pick<PictureProps, 'scale' | 'onShown' | 'onBroken'> {
  scene: Scene;
  background: string;
  sourceOf(picture: Picture): PictureSource | null;
  PictureComponent?: ComponentType<PictureProps>;
}

/** The one view of a collage, on screen and in the export: a background, the pictures, nothing else. */
export function CollageView({
  scene,
  scale,
  background,
  sourceOf,
  PictureComponent = PictureView,
  ...events
}: Props): ReactElement {
  const { width, height } = scene.size;
  return (
    <View style={{ width: width * scale, height: height * scale, backgroundColor: background }}>
      {scene.pictures.map((picture) => {
        const source = sourceOf(picture);
        return (
          source && (
            <PictureComponent
              key={picture.cell}
              picture={picture}
              source={source}
              scale={scale}
              {...events}
            />
          )
        );
      })}
    </View>
  );
}
