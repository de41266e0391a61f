import { gridLayout } from '@/collage/grid';
import { createRuntime } from '@/stores/runtime';

import { cacheFile, createDisk, JPEG, mount, PNG } from './disk';

const PRESET = { layout: gridLayout({ rows: 2, cols: 2 }), aspect: '1:1', fit: 'crop' };

/** The app's real logic over fake services. Making another on the same disk is a restart. */
export function createWorld(disk = createDisk(), mounted = mount(disk)) {
  const appStateListeners = new Set();
  const backHandlers = new Set();
  const services = {
    ...mounted,
    picker: {
      requestAccess: jest.fn(async () => true),
      hasAccess: jest.fn(async () => true),
      pick: jest.fn(async () => []),
      recover: jest.fn(async () => {}),
    },
    imaging: {
      maxPixels: () => 52e6,
      freeMemory: async () => {},
      clearCache: jest.fn(async () => {}),
      decode: jest.fn(async (uri) => {
        const { size } = disk.files.get(uri);
        if (!size) throw new Error('Failed to load an image');
        const cut = async (region, to, { format }) =>
          cacheFile(disk, { size: to, bytes: format === 'png' ? PNG : JPEG });
        return { ...size, cut, release() {} };
      }),
    },
    capture: {
      take: jest.fn(async () => ({
        uri: cacheFile(disk, { size: { width: 3002, height: 3002 } }),
        release() {},
      })),
    },
    gallery: { requestAccess: jest.fn(async () => true), save: jest.fn(async () => 'pictures') },
    system: {
      newId: () => `id-${++disk.serial}`,
      now: jest.fn(() => new Date(2027, 0, 7, 9, 5, ++disk.serial)),
      onBack(handler) {
        backHandlers.add(handler);
        return () => backHandlers.delete(handler);
      },
      onAppState(listener) {
        appStateListeners.add(listener);
        return () => appStateListeners.delete(listener);
      },
      ...Object.fromEntries(
        ['pulse', 'announce', 'focus', 'applyTheme'].map((name) => [name, jest.fn()]),
      ),
    },
  };
  const runtime = createRuntime(services);

  const picked = (count, file = { size: { width: 4000, height: 3000 } }) =>
    Array.from({ length: count }, () => ({
      uri: cacheFile(disk, file),
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      size: file.size ?? null,
    }));

  const handle = (session) => ({
    ...session,
    close: runtime.sessions.close,
    state: session.store.getState,
  });
  const edit = () => handle(runtime.sessions.openNew(PRESET));

  return {
    ...runtime,
    services,
    pressBack: () => [...backHandlers].at(-1)(),
    setAppActive: (active) => appStateListeners.forEach((listener) => listener(active)),
    disk,
    picked,
    edit,

    async reopen({ id }, version = 'saved') {
      await runtime.library.getState().open(id, version);
      return handle(runtime.sessions.get(id));
    },

    async saveDraft(name, photos = 2) {
      const session = edit();
      await session.importPhotos(picked(photos));
      await session.autoPlace();
      const draft = await session.save(name);
      await session.close();
      return draft;
    },
  };
}
