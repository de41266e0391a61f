import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import type { Picture, Scene } from '@/collage/scene';

import { PictureView, type PictureProps, type PictureSource } from './PictureView';

interface Props extends Pick<PictureProps, 'onShown' | 'onBroken'> {
  /** In points. */
  scene: Scene;
  sourceOf(picture: Picture): PictureSource | null;
  PictureComponent?: ComponentType<PictureProps>;
}

/** The one view of a collage, on screen and in the export: a background, the pictures, nothing else. */
export function CollageView({
  scene: { size, background, radius, pictures },
  sourceOf,
  PictureComponent = PictureView,
  ...events
}: Props): ReactElement {
  return (
    <View style={[size, { backgroundColor: background }]}>
      {pictures.map((picture) => {
        const source = sourceOf(picture);
        return (
          source && (
            <PictureComponent
              key={picture.cell}
              picture={picture}
              source={source}
              radius={radius}
              {...events}
            />
          )
        );
      })}
    </View>
  );
}
