import { Image, type ImageRef } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef as Rendered,
} from 'expo-image-manipulator';

import type { Size } from '@/collage/model';
import { scalePixels } from '@/collage/rect';

import type { Decoded, Imaging } from '../types';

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
  if (from.width === to.width && from.height === to.height) return [];
  const next = {
    width: Math.max(to.width, Math.ceil(from.width / 2)),
    height: Math.max(to.height, Math.ceil(from.height / 2)),
  };
  return [next, ...resizeSteps(next, to)];
}

const asDecoded = (source: ImageRef | Rendered, scale: number): Decoded => ({
  ...scalePixels(source, scale),
  release: () => source.release(),

  async cut(region, size, encoding) {
    const image = await render(source, (context) => {
      context.crop({
        originX: region.x,
        originY: region.y,
        width: region.width,
        height: region.height,
      });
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
function isStill(image: ImageRef): boolean {
  if (image.isAnimated) return false;
  try {
    ImageManipulator.manipulate(image).release();
    return true;
  } catch {
    return false;
  }
}

export const imaging: Imaging = {
  async decode(uri, longEdge) {
    if (longEdge !== undefined) {
      // The manipulator always decodes in full, so expo-image decodes for it. The bound is square
      // so that it means the same before and after the photo is turned upright.
      const image = await Image.loadAsync({ uri }, { maxWidth: longEdge, maxHeight: longEdge });
      if (isStill(image)) return asDecoded(image, image.scale);
      image.release();
    }
    return asDecoded(await render(uri), 1);
  },

  async clearCache() {
    await Image.clearDiskCache();
  },
};
