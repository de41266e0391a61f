import type { StoreApi } from 'zustand';

import { createDecodeQueue, type DecodeQueue } from '@/services/decodeQueue';
import { createExporter, type Exporter } from '@/services/exporter';
import { createStorage, type Storage } from '@/services/storage';
import { createPhotoFiles, type PhotoFiles } from '@/services/storage/photoFiles';
import type { Services } from '@/services/types';

import { createSessions, type Sessions } from './editor/sessions';
import { createLibraryStore, type LibraryState } from './library';
import { createSettingsStore, type SettingsState } from './settings';

/** The services and all that is built on them, made once for the life of the app. */
export interface Runtime extends Services {
  storage: Storage;
  photoFiles: PhotoFiles;
  decodeQueue: DecodeQueue;
  exporter: Exporter;
  settings: StoreApi<SettingsState>;
  sessions: Sessions;
  library: StoreApi<LibraryState>;
}

export function createRuntime(services: Services): Runtime {
  const storage = createStorage(services);
  const decodeQueue = createDecodeQueue(services);
  const deps = {
    ...services,
    storage,
    decodeQueue,
    exporter: createExporter(services, decodeQueue),
    settings: createSettingsStore(storage),
    photoFiles: createPhotoFiles(services.files, decodeQueue),
  };
  const sessions = createSessions(deps);
  return { ...deps, sessions, library: createLibraryStore({ ...deps, sessions }) };
}
