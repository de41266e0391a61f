import type { StoreApi } from 'zustand';

import { createDarkroom, type Darkroom } from '@/services/darkroom';
import { createExporter, type Exporter } from '@/services/exporter';
import { createStorage, type Storage } from '@/services/storage';
import type { Services } from '@/services/types';

import { createLibraryStore, type LibraryState } from './library';
import { createSettingsStore, type SettingsState } from './settings';

/** The services and all that is built on them, made once for the life of the app. */
export interface Runtime extends Services {
  storage: Storage;
  darkroom: Darkroom;
  exporter: Exporter;
  settings: StoreApi<SettingsState>;
  library: StoreApi<LibraryState>;
}

export function createRuntime(services: Services): Runtime {
  const storage = createStorage(services);
  const darkroom = createDarkroom(services);
  return {
    ...services,
    storage,
    darkroom,
    exporter: createExporter(services, darkroom),
    settings: createSettingsStore(storage),
    library: createLibraryStore(storage),
  };
}
