import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import { hasDetailFor, pixelsOf, tileDecodeEdge, tileRegion } from '@/collage/renditions';
import { uprightPicture, type Picture } from '@/collage/scene';

import { encodingFor, MAX_AT_ONCE, type DecodedImage, type DecodeQueue } from './decodeQueue';
import { diagnose } from './disk';
import { Failure, ignore } from './failure';
import type { Files } from './types';

const TILE_QUALITY = 1;
/** Two of the largest canvases: the collage as it is, and as it was an edit ago. */
const CACHE_PIXELS = 2 * 4096 ** 2;

/** Cuts each picture from its private copy at exactly the drawn size, and remembers recent tiles. */
export interface Tiles {
  /** The tiles' files by cell. Once aborted it starts no more, and the result is incomplete. */
  cut(
    pictures: readonly Picture[],
    signal: AbortSignal,
    onProgress?: (done: number) => void,
  ): Promise<Map<number, string>>;
  /** Cuts and remembers a tile from a photo that is decoded anyway, if that has detail enough. */
  cutFrom(image: DecodedImage, picture: Picture): Promise<void>;
  /** Resolves when no tile is being cut. */
  settled(): Promise<unknown>;
}

const keyOf = ({ photo, region, rect }: Picture): string =>
  [photo.id, region.x, region.y, region.width, region.height, rect.width, rect.height].join();

export function createTiles(files: Files, decodeQueue: DecodeQueue, folder: string): Tiles {
  const cutting = new Map<string, Promise<string>>();
  const ready = new LRUCache<string, string>({
    maxSize: CACHE_PIXELS,
    dispose: (uri) => void files.discard(uri).catch(ignore),
  });

  async function write(image: DecodedImage, picture: Picture): Promise<string> {
    const { photo, rect } = picture;
    const uri = await image.cut(tileRegion(picture, image), rect, encodingFor(photo, TILE_QUALITY));
    ready.set(keyOf(picture), uri, { size: pixelsOf(rect) });
    return uri;
  }

  async function make(picture: Picture): Promise<string> {
    const { cell, photo } = picture;
    const copy = await files.locate(folder, photo.copyName);
    if (!copy) throw new Failure('photoMissing', { cell });
    const known = ready.get(keyOf(picture));
    // The system may empty the cache at any time.
    if (known && (await files.size(known)) > 0) return known;
    try {
      const request = { uri: copy, size: photo, longEdge: tileDecodeEdge(picture) };
      return await decodeQueue.withImage(request, (image) => write(image, picture));
    } catch (cause) {
      throw new Failure((await diagnose(files, cause, 'photoUnreadable')).kind, { cause, cell });
    }
  }

  function tileFor(picture: Picture): Promise<string> {
    const key = keyOf(picture);
    const tile = cutting.get(key) ?? make(picture).finally(() => cutting.delete(key));
    cutting.set(key, tile);
    return tile;
  }

  return {
    async cut(pictures, signal, onProgress) {
      const tiles = new Map<number, string>();
      // Callers share a tile in progress, so one that is queued cannot be called off. The rest wait here.
      const limit = pLimit(MAX_AT_ONCE);
      try {
        await limit.map(pictures, async (picture) => {
          if (signal.aborted) return;
          tiles.set(picture.cell, await tileFor(uprightPicture(picture)));
          onProgress?.(tiles.size);
        });
      } finally {
        limit.clearQueue();
      }
      return tiles;
    },

    async cutFrom(image, picture) {
      if (hasDetailFor(picture, image)) await write(image, uprightPicture(picture));
    },

    settled: () => Promise.allSettled([...cutting.values()]),
  };
}
