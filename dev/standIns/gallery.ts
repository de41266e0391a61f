import type { Gallery } from '@/services/types';

import { fileAt } from './blobs';

async function download(uri: string): Promise<void> {
  const { name } = await fileAt(uri);
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const createGallery = ({ denied }: { denied: boolean }): Gallery => ({
  requestAccess: async () => !denied,
  save: (uri) => download(uri).then(() => 'pictures'),
});
