import type { StoreApi } from 'zustand';

import { createDecodeQueue, type DecodeQueue } from '@/services/decodeQueue';
import { createExporter, type Exporter } from '@/services/exporter';
import { createStorage, type Storage } from '@/services/storage';
import type { Services } from '@/services/types';

import { createLibraryStore, type LibraryState } from './library';
import { createSettingsStore, type SettingsState } from './settings';

/** The services and all that is built on them, made once for the life of the app. */
export interface Runtime extends Services {
  storage: Storage;
  decodeQueue: DecodeQueue;
  exporter: Exporter;
  settings: StoreApi<SettingsState>;
  library: StoreApi<LibraryState>;
}

export function createRuntime(services: Services): Runtime {
  const storage = createStorage(services);
  const decodeQueue = createDecodeQueue(services);
  return {
    ...services,
    storage,
    decodeQueue,
    exporter: createExporter(services, decodeQueue),
    settings: createSettingsStore(storage),
    library: createLibraryStore(storage),
  };
}
