import { Image } from 'expo-image';
import equal from 'fast-deep-equal';
import { Fragment, memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { turnedSize } from '@/collage/orientation';
import { wholeOf } from '@/collage/rect';
import { radiusIn, type Picture } from '@/collage/scene';

import { absoluteRect } from './absoluteRect';
import { imageSize, photoBounds, photoTransform } from './photoTransform';

export interface PictureSource {
  uri: string;
  /** A smaller file to show until this one is decoded. */
  placeholder?: string;
  /** The file is the picture's region alone, not the whole photo. */
  cut?: boolean;
}

interface ImageProps {
  source: PictureSource;
  onShown?(cell: number): void;
  onBroken?(cell: number): void;
}

export interface PictureProps extends ImageProps {
  /** In points. */
  picture: Picture;
  radius: number;
  /** Wraps the photo inside its clip, to move it. */
  Motion?: ComponentType<{ children: ReactNode }>;
}

/** Apart from the geometry, because iOS loads an image again whenever any of its props changes. */
export const CellImage = memo(function CellImage({
  cell,
  source,
  onShown,
  onBroken,
}: ImageProps & { cell: number }): ReactElement {
  return (
    <Image
      source={{ uri: source.uri }}
      placeholder={source.placeholder ? { uri: source.placeholder } : undefined}
      // The view has the file's shape, so both fits draw the same. Android downsamples only `cover`.
      contentFit={source.cut ? 'fill' : 'cover'}
      placeholderContentFit="cover"
      cachePolicy={source.cut ? 'none' : 'memory'}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      onDisplay={() => onShown?.(cell)}
      onError={() => onBroken?.(cell)}
    />
  );
}, equal);

/**
 * Draws a region of a photo over a rectangle, by transforming the photo behind a clip. No fit mode
 * is left to the image library, so every platform shows what the scene says.
 */
export const PictureView = memo(function PictureView({
  picture,
  radius,
  Motion = Fragment,
  ...image
}: PictureProps): ReactElement {
  const { rect, cell } = picture;
  const [size, bounds] = image.source.cut
    ? [turnedSize(rect, picture), wholeOf(rect)]
    : [imageSize(picture), photoBounds(picture)];
  return (
    <View style={[absoluteRect(rect), styles.clip, { borderRadius: radiusIn(rect, radius) }]}>
      <Motion>
        <View
          style={[
            absoluteRect(wholeOf(size)),
            { transform: photoTransform(size, bounds, picture) },
          ]}
        >
          <CellImage cell={cell} {...image} />
        </View>
      </Motion>
    </View>
  );
}, equal);

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
