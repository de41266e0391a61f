import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { Files } from '../types';

/** plugins/withPrivacy.ts keeps this folder out of iCloud backups. */
const PROJECTS = 'drafts';
const EXPORTS = 'Exports';
/** Android shares the cached file itself, and the app that receives it may read it much later. */
const KEEP_EXPORTS_MS = 24 * 60 * 60 * 1000;
const LIBRARY_CACHES = ['ImagePicker', 'ImageManipulator'];

// Resolved on every use, because iOS moves the document folder when the app is updated.
const folderAt = (...path: string[]): Directory => new Directory(Paths.document, PROJECTS, ...path);

const entriesOf = (folder: Directory): (File | Directory)[] => (folder.exists ? folder.list() : []);

/** Android's picker can hand over the gallery's own URI, and that photo is not ours to take. */
const isCached = (uri: string): boolean => uri.startsWith(Paths.cache.uri);

const isStale = (entry: File | Directory): boolean =>
  Date.now() - (entry.info().modificationTime ?? 0) > KEEP_EXPORTS_MS;

function erase(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function newFile(folder: Directory, name: string): File {
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, name);
}

export const files: Files = {
  async store(uri, folder, name) {
    const target = newFile(folderAt(folder), name);
    await new File(uri).copy(target);
    return target.uri;
  },

  async move(uri, folder, name) {
    const target = newFile(folderAt(folder), name);
    await new File(uri)[isCached(uri) ? 'move' : 'copy'](target, { overwrite: true });
    return target.uri;
  },

  locateAll: async (folder) =>
    new Map(entriesOf(folderAt(folder)).map(({ name, uri }) => [name, uri])),

  async locate(folder, name) {
    const file = new File(folderAt(folder), name);
    return file.exists ? file.uri : null;
  },

  folders: async () =>
    entriesOf(folderAt()).flatMap((entry) => (entry instanceof Directory ? entry.name : [])),
  list: async (folder) => entriesOf(folderAt(folder)).map((entry) => entry.name),
  remove: async (folder, name) => erase(new File(folderAt(folder), name)),
  removeFolder: async (folder) => erase(folderAt(folder)),

  async label(uri, name) {
    const target = newFile(new Directory(Paths.cache, EXPORTS), name);
    await new File(uri).move(target, { overwrite: true });
    return target.uri;
  },

  async discard(uri) {
    if (isCached(uri)) erase(new File(uri));
  },

  async clearCache() {
    for (const name of LIBRARY_CACHES) erase(new Directory(Paths.cache, name));
    entriesOf(new Directory(Paths.cache, EXPORTS)).filter(isStale).forEach(erase);
  },

  // Both are typed as numbers, but the native side gives null when it cannot tell.
  size: async (uri) => new File(uri).size ?? 0,
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,

  async read(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
};
