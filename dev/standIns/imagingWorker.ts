import { expose } from 'comlink';

import type { Rect, Size } from '@/collage/model';
import type { Encoding } from '@/services/types';

let picture: ImageBitmap | undefined;

/** Holds one decoded picture at a time. */
const bench = {
  async open(blob: Blob, longEdge?: number): Promise<Size> {
    picture = await createImageBitmap(blob);
    return { width: picture.width, height: picture.height };
  },

  cut(region: Rect, { width, height }: Size, encoding: Encoding): Promise<Blob> {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', {
      alpha: encoding.format === 'png',
      willReadFrequently: true,
    });
    if (!context || !picture) throw new Error('There is nothing to cut');
    context.imageSmoothingQuality = 'high';
    context.drawImage(
      picture,
      region.x,
      region.y,
      region.width,
      region.height,
      0,
      0,
      width,
      height,
    );
    return canvas.convertToBlob({ ...encoding, type: `image/${encoding.format}` });
  },

  close: (): void => picture?.close(),
};

export type Bench = typeof bench;

expose(bench);
