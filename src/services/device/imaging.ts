import { randomUUID } from 'expo-crypto';
import { Image, type ImageRef } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef as Rendered,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { Size } from '@/collage/model';
import { scalePixels } from '@/collage/rect';

import type { Decoded, Imaging } from '../types';

const ANDROID = Platform.OS === 'android';
const ANDROID_8 = 26;

// iOS keeps every repeated decode of a file in a memory cache that has no limit of its own.
if (Platform.OS === 'ios') Image.configureCache({ maxMemoryCost: 30e6 });

const sameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;

async function render(
  source: string | ImageRef | Rendered,
  plan?: (context: ImageManipulatorContext) => void,
): Promise<Rendered> {
  const context = ImageManipulator.manipulate(source);
  try {
    plan?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Android resizes in one bilinear step, which aliases past a half, so this goes by halves. */
function resizeSteps(from: Size, to: Size): Size[] {
  if (sameSize(from, to)) return [];
  const next = {
    width: Math.max(to.width, Math.ceil(from.width / 2)),
    height: Math.max(to.height, Math.ceil(from.height / 2)),
  };
  return [next, ...resizeSteps(next, to)];
}

const asDecoded = (source: ImageRef | Rendered, whole: Size): Decoded => ({
  width: whole.width,
  height: whole.height,
  release: () => source.release(),

  async cut(region, size, encoding) {
    const image = await render(source, (context) => {
      const { x: originX, y: originY, width, height } = region;
      if (!sameSize(region, whole)) context.crop({ originX, originY, width, height });
      for (const step of resizeSteps(region, size)) context.resize(step);
    });
    try {
      const saved = await image.saveAsync(
        encoding.format === 'png'
          ? { format: SaveFormat.PNG }
          : { format: SaveFormat.JPEG, compress: encoding.quality },
      );
      return saved.uri;
    } finally {
      image.release();
    }
  },
});

/** Android's manipulator throws on all but a plain bitmap, and an animated AVIF does not own up to it. */
function canManipulate(image: ImageRef): boolean {
  // iOS takes the first frame, and would load every other one to answer `isAnimated`.
  if (!ANDROID) return true;
  if (image.isAnimated) return false;
  try {
    ImageManipulator.manipulate(image).release();
    return true;
  } catch {
    return false;
  }
}

/** Android keeps each decode as a lossy JPEG, and would answer the same request with that. */
const uncached = (uri: string): string => (ANDROID ? `${uri}?${randomUUID()}` : uri);

export const imaging: Imaging = {
  // A little over what cameras call 16 and 50 MP. Android 7 keeps bitmaps on the Java heap.
  maxPixels: () => (ANDROID && Number(Platform.Version) < ANDROID_8 ? 17e6 : 52e6),

  async decode(uri, longEdge) {
    if (longEdge !== undefined) {
      // The manipulator always decodes in full, so expo-image decodes for it. The bound is square
      // so that it means the same before and after the photo is turned upright.
      const bound = { maxWidth: longEdge, maxHeight: longEdge };
      const image = await Image.loadAsync({ uri: uncached(uri) }, bound);
      if (canManipulate(image)) return asDecoded(image, scalePixels(image, image.scale));
      image.release();
    }
    const whole = await render(uri);
    return asDecoded(whole, whole);
  },

  async freeMemory() {
    await Image.clearMemoryCache();
  },

  async clearCache() {
    await Image.clearDiskCache();
  },
};
