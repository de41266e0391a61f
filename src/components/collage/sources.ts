import type { Renditions } from '@/collage/renditions';
import type { Picture } from '@/collage/scene';

import type { PictureSource } from './PictureView';

/** Draws an open project's pictures from their previews. */
export const previewsFrom =
  (uris: Record<string, Renditions | null>) =>
  ({ photo }: Pick<Picture, 'photo'>): PictureSource | null => {
    const files = uris[photo.id];
    return files ? { uri: files.preview, placeholder: files.thumb } : null;
  };
