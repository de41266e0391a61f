import type { Photo, Size } from '@/collage/model';
import { wholeOf } from '@/collage/rect';
import {
  previewDecodeEdge,
  previewSize,
  renditionNames,
  thumbSize,
  type Renditions,
} from '@/collage/renditions';

import { encodingFor, type DecodedImage, type DecodeQueue } from './decodeQueue';
import { ignore } from './failure';
import type { Files } from './types';

const QUALITY = 0.88;

/** Writes a photo's preview and thumbnail into its project's folder, in place of any that are there. */
export async function writePreviews(
  files: Files,
  folder: string,
  photo: Photo,
  image: DecodedImage,
): Promise<Omit<Renditions, 'copy'>> {
  async function write(name: string, size: Size): Promise<string> {
    const cached = await image.cut(wholeOf(image), size, encodingFor(photo, QUALITY));
    try {
      return await files.move(cached, folder, name);
    } catch (error) {
      await files.discard(cached).catch(ignore);
      throw error;
    }
  }

  const names = renditionNames(photo);
  return {
    preview: await write(names.preview, previewSize(image)),
    thumb: await write(names.thumb, thumbSize(image)),
  };
}

/** Makes a photo's preview and thumbnail again. Rejects if its private copy is gone or unreadable. */
export async function restoreRenditions(
  files: Files,
  decodeQueue: DecodeQueue,
  folder: string,
  photo: Photo,
): Promise<Renditions> {
  const copy = await files.locate(folder, photo.copyName);
  if (!copy) throw new Error(`${photo.copyName} is missing`);
  const previews = await decodeQueue.withImage(
    { uri: copy, size: photo, longEdge: previewDecodeEdge(photo) },
    (image) => writePreviews(files, folder, photo, image),
  );
  return { copy, ...previews };
}
