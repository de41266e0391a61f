import { createStore, del, get, keys, promisifyRequest, set } from 'idb-keyval';

import type { Files } from '@/services/types';

import { blobAt, cache, evict, evictAll } from './blobs';

type Key = [folder: string, name: string];

const table = createStore('dozen-preview', 'files');
/** One URL for each stored file in use, so that it is the same image wherever it is drawn. */
const uris = new Map<string, string>();

function uriFor(key: Key, blob: Blob): string {
  const uri = uris.get(key.join()) ?? URL.createObjectURL(blob);
  uris.set(key.join(), uri);
  return uri;
}

function forget(key: Key): void {
  evict(uris.get(key.join()) ?? '');
  uris.delete(key.join());
}

const rangeOf = (folder: string): IDBKeyRange => IDBKeyRange.bound([folder], [folder, []]);

/** Project folders in IndexedDB, which survives a reload. */
export const files: Files = {
  async store(uri, ...key) {
    const blob = await blobAt(uri);
    await set(key, blob, table);
    return uriFor(key, blob);
  },

  async move(uri, ...key) {
    forget(key);
    const stored = await files.store(uri, ...key);
    evict(uri);
    return stored;
  },

  locateAll: (folder) =>
    table('readonly', async (store) => {
      const found = (await promisifyRequest(store.getAllKeys(rangeOf(folder)))) as Key[];
      if (found.some((key) => !uris.has(key.join()))) {
        const blobs = await promisifyRequest(store.getAll(rangeOf(folder)));
        found.forEach((key, index) => uriFor(key, blobs[index]));
      }
      return new Map(found.map((key) => [key[1], uris.get(key.join()) ?? '']));
    }),

  async locate(...key) {
    const blob = await get<Blob>(key, table);
    return blob ? uriFor(key, blob) : null;
  },

  folders: async () => [...new Set((await keys<Key>(table)).map(([folder]) => folder))],

  async list(folder) {
    const found = await table('readonly', (store) =>
      promisifyRequest(store.getAllKeys(rangeOf(folder))),
    );
    return (found as Key[]).map(([, name]) => name);
  },

  async remove(...key) {
    await del(key, table);
    forget(key);
  },

  async removeFolder(folder) {
    await Promise.all((await files.list(folder)).map((name) => files.remove(folder, name)));
  },

  async label(uri, name) {
    const blob = await blobAt(uri);
    evict(uri);
    return cache(new File([blob], name, { type: blob.type }));
  },

  discard: async (uri) => evict(uri),
  clearCache: async () => evictAll(),
  size: (uri) =>
    blobAt(uri).then(
      ({ size }) => size,
      () => 0,
    ),
  read: async (uri, offset, length) =>
    new Uint8Array(await (await blobAt(uri)).slice(offset, offset + length).arrayBuffer()),
  freeBytes: async () => Infinity,
};
