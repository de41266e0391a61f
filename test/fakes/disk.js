/** An in-memory map and file table. It outlives the services made from it, as a disk outlives the app. */
export const createDisk = () => ({
  values: new Map(),
  files: new Map(),
  root: 'documents',
  free: 1e10,
  serial: 0,
});

export const copyOf = (disk) => ({
  ...disk,
  values: new Map(disk.values),
  files: new Map(disk.files),
});

export const JPEG = [0xff, 0xd8, 0, 0, 0xff, 0xd9];
export const PNG = [0x89, 0x50, 0xae, 0x42, 0x60, 0x82];

export function cacheFile(disk, file) {
  const uri = `cache/${++disk.serial}`;
  disk.files.set(uri, { bytes: JPEG, ...file });
  return uri;
}

export const pathsUnder = (disk, prefix) =>
  [...disk.files.keys()].filter((uri) => uri.startsWith(`${prefix}/`));

export function mount(disk) {
  const at = (...path) => [disk.root, ...path].join('/');
  const removeUnder = (prefix) => pathsUnder(disk, prefix).forEach((uri) => disk.files.delete(uri));
  const copy = (from, to) => {
    if (!disk.files.has(from) || disk.files.has(to))
      throw new Error(`Cannot copy ${from} to ${to}`);
    disk.files.set(to, disk.files.get(from));
    return to;
  };

  return {
    keyValue: {
      keys: async () => [...disk.values.keys()],
      get: async (key) => disk.values.get(key) ?? null,
      set: async (key, value) => void disk.values.set(key, value),
      remove: async (key) => void disk.values.delete(key),
    },
    files: {
      store: async (uri, folder, name) => copy(uri, at(folder, name)),
      async move(uri, folder, name) {
        disk.files.delete(at(folder, name));
        copy(uri, at(folder, name));
        if (uri.startsWith('cache/')) disk.files.delete(uri);
        return at(folder, name);
      },
      locateAll: async (folder) =>
        new Map(pathsUnder(disk, at(folder)).map((uri) => [uri.split('/')[2], uri])),
      locate: async (folder, name) => (disk.files.has(at(folder, name)) ? at(folder, name) : null),
      folders: async () => [
        ...new Set(pathsUnder(disk, disk.root).map((uri) => uri.split('/')[1])),
      ],
      list: async (folder) => pathsUnder(disk, at(folder)).map((uri) => uri.split('/')[2]),
      remove: async (folder, name) => void disk.files.delete(at(folder, name)),
      removeFolder: async (folder) => removeUnder(at(folder)),
      label: async (uri, name) => copy(uri, `cache/${name}`),
      discard: async (uri) => void (uri.startsWith('cache/') && disk.files.delete(uri)),
      clearCache: async () => removeUnder('cache'),
      size: async (uri) => disk.files.get(uri)?.length ?? disk.files.get(uri)?.bytes.length ?? 0,
      read: async (uri, offset, length) =>
        Uint8Array.from(disk.files.get(uri).bytes.slice(offset, offset + length)),
      freeBytes: async () => disk.free,
    },
  };
}

const NEEDS_ROOM = ['set', 'store', 'move', 'label'];

/**
 * Mounts a disk that goes wrong from call number `fault.at` on: after a crash no call works, and
 * on a full disk none that needs room. A copy that is stopped leaves half a file behind.
 */
export function mountFaulty(disk, fault) {
  const services = mount(disk);
  for (const service of Object.values(services)) {
    for (const [name, call] of Object.entries(service)) {
      service[name] = async (...input) => {
        const number = ++fault.calls;
        if (number < fault.at || (fault.kind === 'full' && !NEEDS_ROOM.includes(name)))
          return call(...input);
        if (name === 'store' && (fault.kind === 'full' || number === fault.at)) {
          disk.files.set([disk.root, ...input.slice(1)].join('/'), { bytes: [0xff] });
        }
        throw new Error(fault.kind === 'full' ? 'write failed: ENOSPC' : 'The app is gone');
      };
    }
  }
  return services;
}
