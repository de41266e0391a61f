import type { Photo } from '@/collage/model';
import { renditionNames, type Renditions } from '@/collage/renditions';

import type { DecodeQueue } from '../decodeQueue';
import { restoreRenditions } from '../previews';
import type { Files } from '../types';

/** Each photo's files by its id; null if the photo is missing. */
export type PhotoUris = Record<string, Renditions | null>;

/** Finds a project's photos. A lost preview or thumbnail is made again from the private copy. */
export interface PhotoFiles {
  locate(projectId: string, photos: readonly Photo[]): Promise<PhotoUris>;
  locateThumb(projectId: string, photo: Photo): Promise<string | null>;
  /** Null if the copy is lost too, or cannot be decoded. */
  restore(projectId: string, photo: Photo): Promise<Renditions | null>;
}

export function createPhotoFiles(files: Files, decodeQueue: DecodeQueue): PhotoFiles {
  const restoring = new Map<string, Promise<Renditions | null>>();

  const restore: PhotoFiles['restore'] = (projectId, photo) => {
    const key = `${projectId}/${photo.id}`;
    const restored =
      restoring.get(key) ??
      restoreRenditions(files, decodeQueue, projectId, photo)
        .catch(() => null)
        .finally(() => restoring.delete(key));
    restoring.set(key, restored);
    return restored;
  };

  return {
    restore,

    async locate(projectId, photos) {
      const stored = await files.locateAll(projectId);
      const located = photos.map(async (photo) => {
        const names = renditionNames(photo);
        const [copy, preview, thumb] = [names.copy, names.preview, names.thumb].map((name) =>
          stored.get(name),
        );
        const whole = copy && preview && thumb && { copy, preview, thumb };
        return [photo.id, whole || (await restore(projectId, photo))] as const;
      });
      return Object.fromEntries(await Promise.all(located));
    },

    locateThumb: async (projectId, photo) =>
      (await files.locate(projectId, renditionNames(photo).thumb)) ??
      (await restore(projectId, photo))?.thumb ??
      null,
  };
}
