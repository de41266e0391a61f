import { LRUCache } from 'lru-cache';

import { areaOf } from '@/collage/rect';
import { hasDetailFor, tileDecodeEdge, tileRegion } from '@/collage/renditions';
import { uprightPicture, type Picture } from '@/collage/scene';

import { encodingFor, type DecodedImage, type DecodeQueue } from './decodeQueue';
import { diagnose, ensureRoom } from './disk';
import { Failure, ignore } from './failure';
import type { Files } from './types';

const TILE_QUALITY = 1;
/** Two of the largest canvases: the collage as it is, and as it was an edit ago. */
const CACHE_PIXELS = 2 * 4096 ** 2;

/** Cuts each picture from its private copy at exactly the drawn size, and remembers recent tiles. */
export interface Tiles {
  /** The tiles' files by cell. Once aborted it rejects rather than start another decode. */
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
    ready.set(keyOf(picture), uri, { size: areaOf(rect) });
    return uri;
  }

  async function make(picture: Picture, copy: string, signal: AbortSignal): Promise<string> {
    const { cell, photo, rect } = picture;
    const known = ready.get(keyOf(picture));
    // The system may empty the cache at any time.
    if (known && (await files.size(known)) > 0) return known;
    try {
      // expo-image keeps a copy of what it decodes until the next tidy.
      await ensureRoom(files, await files.size(copy));
      const longEdge = tileDecodeEdge(picture);
      const request = { uri: copy, size: photo, longEdge, output: rect, signal };
      return await decodeQueue.withImage(request, (image) => write(image, picture));
    } catch (cause) {
      throw new Failure((await diagnose(files, cause, 'photoUnreadable')).kind, { cause, cell });
    }
  }

  /** Waits for any earlier attempt at the same tile, whose file it then finds ready. */
  function tileFor(picture: Picture, copy: string, signal: AbortSignal): Promise<string> {
    const key = keyOf(picture);
    const tile: Promise<string> = Promise.allSettled([cutting.get(key)])
      .then(() => make(picture, copy, signal))
      .finally(() => cutting.get(key) === tile && cutting.delete(key));
    cutting.set(key, tile);
    return tile;
  }

  return {
    async cut(pictures, signal, onProgress) {
      const tiles = new Map<number, string>();
      const stored = await files.locateAll(folder);
      await Promise.all(
        pictures.map(async (picture) => {
          const { cell, photo } = picture;
          const copy = stored.get(photo.copyName);
          if (!copy) throw new Failure('photoMissing', { cell });
          tiles.set(cell, await tileFor(uprightPicture(picture), copy, signal));
          onProgress?.(tiles.size);
        }),
      );
      return tiles;
    },

    async cutFrom(image, picture) {
      if (hasDetailFor(picture, image)) await write(image, uprightPicture(picture));
    },

    settled: () => Promise.allSettled([...cutting.values()]),
  };
}
