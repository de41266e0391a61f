import type { Photo, Size } from '@/collage/model';
import { wholeOf } from '@/collage/rect';
import {
  importDecodeEdge,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  pixelsOf,
  previewSize,
  renditionNames,
  thumbSize,
  uprightSize,
  type Renditions,
} from '@/collage/renditions';

import { encodingFor, type DecodeQueue } from './decodeQueue';
import { diagnose, ensureRoom } from './disk';
import { Failure } from './failure';
import type { Files, PickedPhoto } from './types';

const PREVIEW_QUALITY = 0.88;

interface ImportJob {
  picked: PickedPhoto;
  id: string;
  folder: string;
}

interface Imported {
  photo: Photo;
  uris: Renditions;
}

/** Refuses what is not worth decoding, and returns the kind of image: "jpeg", "png" and so on. */
async function validatePick(files: Files, picked: PickedPhoto): Promise<string> {
  const kind = /^image\/(\w+)/.exec(picked.mimeType ?? '')?.[1];
  if (!kind) throw new Failure('notAPhoto');
  const bytes = await files.size(picked.uri);
  if (bytes === 0) throw new Failure('emptyFile');
  if (bytes > MAX_PHOTO_BYTES || (picked.size && pixelsOf(picked.size) > MAX_PHOTO_PIXELS)) {
    throw new Failure('tooLarge');
  }
  await ensureRoom(files, bytes);
  return kind;
}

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
  { picked, id, folder }: ImportJob,
): Promise<Imported> {
  const heic = /^image\/hei[cf]/.test(picked.mimeType ?? '');
  const cached = [picked.uri];
  const stored: string[] = [];
  const store = (uri: string, name: string): Promise<string> => {
    stored.push(name);
    return files.store(uri, folder, name);
  };

  try {
    const copyName = `${id}.${await validatePick(files, picked)}`;
    const alpha = !heic && !(await isJpeg(files, picked.uri));
    const made = await decodeQueue.withImage(
      picked.uri,
      importDecodeEdge(picked.size),
      async (decoded) => {
        const reduce = async (size: Size): Promise<string> => {
          const uri = await decoded.cut(
            wholeOf(decoded),
            size,
            encodingFor({ alpha }, PREVIEW_QUALITY),
          );
          cached.push(uri);
          return uri;
        };
        return {
          size: uprightSize(picked.size, decoded),
          preview: await reduce(previewSize(decoded)),
          thumb: await reduce(thumbSize(decoded)),
        };
      },
    );
    const photo = { id, sourceUri: picked.uri, copyName, ...made.size, alpha };
    const names = renditionNames(photo);
    const uris = {
      copy: await store(picked.uri, names.copy),
      preview: await store(made.preview, names.preview),
      thumb: await store(made.thumb, names.thumb),
    };
    return { photo, uris };
  } catch (error) {
    const undecodable = heic ? 'heic' : 'notAPhoto';
    const failure = await diagnose(files, error, stored.length > 0 ? 'unknown' : undecodable);
    await Promise.allSettled(stored.map((name) => files.remove(folder, name)));
    throw failure;
  } finally {
    await Promise.allSettled(cached.map((uri) => files.discard(uri)));
  }
}
