import type { Photo, Size } from '@/collage/model';
import { areaOf } from '@/collage/rect';
import {
  importDecodeEdge,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  renditionNames,
  uprightSize,
  type Renditions,
} from '@/collage/renditions';
import type { Picture } from '@/collage/scene';

import type { DecodeQueue } from './decodeQueue';
import { diagnose, ensureRoom } from './disk';
import { Failure, ignore, type FailureKind } from './failure';
import { writePreviews } from './previews';
import type { Tiles } from './tiles';
import type { Files, PickedPhoto } from './types';

interface ImportJob {
  picked: PickedPhoto;
  id: string;
  folder: string;
  /** A job that is aborted before its decode starts rejects, and leaves nothing behind. */
  signal: AbortSignal;
  /** For a photo whose cell is already known: the same decode then gives the export's tile too. */
  tile?: { tiles: Tiles; pictureOf(photo: Photo): Picture | undefined };
}

interface Imported {
  photo: Photo;
  uris: Renditions;
}

/** Refuses what is not worth decoding. */
async function validatePick(files: Files, picked: PickedPhoto): Promise<void> {
  if (!picked.mimeType?.startsWith('image/')) throw new Failure('notAPhoto');
  const bytes = await files.size(picked.uri);
  if (bytes === 0) throw new Failure('emptyFile');
  if (bytes > MAX_PHOTO_BYTES || (picked.size && areaOf(picked.size) > MAX_PHOTO_PIXELS)) {
    throw new Failure('tooLarge');
  }
  // The file is only moved, but expo-image keeps a copy of what it decodes until the next tidy.
  await ensureRoom(files, bytes);
}

/** The picked file's own where it has one, because iOS picks the decoder of a raw file by it. */
const extensionOf = ({ uri, mimeType }: PickedPhoto): string =>
  (/\.(\w+)$/.exec(uri) ?? /\/(\w+)/.exec(mimeType ?? ''))?.[1] ?? 'jpeg';

/** By its first bytes, since a transparent PNG may well be called a JPEG. */
async function isJpeg(files: Files, uri: string): Promise<boolean> {
  const start = await files.read(uri, 0, 2);
  return start[0] === 0xff && start[1] === 0xd8;
}

/**
 * Keeps a picked file, untouched, as the private copy, with a preview and a thumbnail from one
 * bounded decode. On failure it leaves nothing behind.
 */
export async function importPhoto(
  files: Files,
  decodeQueue: DecodeQueue,
  { picked, id, folder, signal, tile }: ImportJob,
): Promise<Imported> {
  const { uri, size } = picked;
  const heic = /^image\/hei[cf]/.test(picked.mimeType ?? '');
  let likelyCause: FailureKind = heic ? 'heic' : 'notAPhoto';
  let written: string[] = [];

  try {
    await validatePick(files, picked);
    const copyName = `${id}.${extensionOf(picked)}`;
    const alpha = !heic && !(await isJpeg(files, uri));
    const photoOf = (upright: Size): Photo => ({ id, sourceUri: uri, copyName, ...upright, alpha });
    const longEdge = importDecodeEdge(size, size ? tile?.pictureOf(photoOf(size)) : undefined);

    const made = await decodeQueue.withImage({ uri, size, longEdge, signal }, async (image) => {
      const photo = photoOf(uprightSize(size, image));
      likelyCause = 'unknown';
      written = Object.values(renditionNames(photo));
      const previews = await writePreviews(files, folder, photo, image);
      const picture = tile?.pictureOf(photo);
      // A tile that fails here is tried again, and reported, by the export.
      if (picture) await tile?.tiles.cutFrom(image, picture).catch(ignore);
      return { photo, previews };
    });
    const copy = await files.move(uri, folder, copyName);
    return { photo: made.photo, uris: { copy, ...made.previews } };
  } catch (error) {
    const failure = await diagnose(files, error, likelyCause);
    await Promise.allSettled([
      files.discard(uri),
      ...written.map((name) => files.remove(folder, name)),
    ]);
    throw failure;
  }
}
