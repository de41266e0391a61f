import { expose } from 'comlink';
import { imageDimensionsFromData } from 'image-dimensions';

import type { Rect, Size } from '@/collage/model';
import type { Encoding } from '@/services/types';

/** A JPEG is decoded at the fewest eighths of its size that cover `longEdge`, much as a phone does. */
async function decode(blob: Blob, longEdge?: number): Promise<ImageBitmap> {
  if (longEdge === undefined) return createImageBitmap(blob);
  const data = new Uint8Array(await blob.arrayBuffer());
  const header = imageDimensionsFromData(data);
  if (header?.type !== 'jpeg') return createImageBitmap(blob);
  const scale = Math.ceil((8 * longEdge) / Math.max(header.width, header.height)) / 8;
  if (scale >= 1) return createImageBitmap(blob);

  const decoder = new ImageDecoder({
    data,
    type: 'image/jpeg',
    desiredWidth: Math.ceil(header.width * scale),
    desiredHeight: Math.ceil(header.height * scale),
  });
  try {
    const { image } = await decoder.decode();
    return await createImageBitmap(image).finally(() => image.close());
  } finally {
    decoder.close();
  }
}

let picture: ImageBitmap | undefined;

/** Holds one decoded picture at a time. */
const worker = {
  async open(blob: Blob, longEdge?: number): Promise<Size> {
    picture = await decode(blob, longEdge);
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

export type ImagingWorker = typeof worker;

expose(worker);
