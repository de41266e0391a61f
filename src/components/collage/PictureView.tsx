import { Image } from 'expo-image';
import equal from 'fast-deep-equal';
import { Fragment, memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { scaleRect, wholeOf, type Picture } from '@/collage/geometry';

import { absoluteRect } from './absoluteRect';

export interface PictureSource {
  uri: string;
  /** A smaller file to show until this one is decoded. */
  placeholder?: string;
  /** The file is the picture's region alone, not the whole photo. */
  cut?: boolean;
}

export interface PictureProps {
  picture: Picture;
  source: PictureSource;
  scale: number;
  /** Wraps the photo inside its clip, to move it. */
  Motion?: ComponentType<{ children: ReactNode }>;
  onShown?(picture: Picture): void;
  onBroken?(picture: Picture): void;
}

/**
 * Draws a region of a photo over a rectangle, by stretching the photo behind a clip. No fit mode
 * is left to the image library, so every platform shows what the geometry says.
 */
export const PictureView = memo(function PictureView({
  picture,
  source,
  scale,
  Motion = Fragment,
  onShown,
  onBroken,
}: PictureProps): ReactElement {
  const { photo, region } = picture;
  const rect = scaleRect(picture.rect, scale);
  const behind = { ...wholeOf(photo), x: -region.x, y: -region.y };
  const drawn = source.cut
    ? wholeOf(rect)
    : scaleRect(behind, rect.width / region.width, rect.height / region.height);
  return (
    <View style={[absoluteRect(rect), styles.clip]}>
      <Motion>
        <Image
          source={{ uri: source.uri }}
          placeholder={source.placeholder ? { uri: source.placeholder } : undefined}
          contentFit="fill"
          placeholderContentFit="fill"
          cachePolicy={source.cut ? 'none' : 'memory'}

          loading="eager"
          draggable={false}
          accessibilityLabel=""
          style={absoluteRect(drawn)}
          onDisplay={() => onShown?.(picture)}
          onError={() => onBroken?.(picture)}
        />
      </Motion>
    </View>
  );
}, equal);

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
