import { createStore, type StoreApi } from 'zustand';

import type { Project } from '@/collage/model';
import { holdsWork } from '@/collage/project';
import type { DraftListing, Storage } from '@/services/storage';

/** What Home lists. Every change reads the list afresh, whether it succeeded or not. */
export interface LibraryState extends DraftListing {
  failed: boolean;
  refresh(): Promise<void>;
  /** One project as it is stored now. The list may lag a Save, so nothing is opened from it. */
  find(id: string): Promise<DraftListing>;
  rename(id: string, name: string): Promise<Project>;
  duplicate(id: string): Promise<Project>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
  discardRecovery(id: string): Promise<void>;
}

const offered = ({ drafts, recoveries }: DraftListing): DraftListing => ({
  drafts,
  recoveries: recoveries.filter(({ project, saved }) => holdsWork(project, saved)),
});

export function createLibraryStore(storage: Storage): StoreApi<LibraryState> {
  return createStore<LibraryState>((set) => {
    async function refresh(): Promise<void> {
      try {
        set({ ...offered(await storage.list()), failed: false });
      } catch {
        set({ drafts: [], recoveries: [], failed: true });
      }
    }

    return {
      drafts: [],
      recoveries: [],
      failed: false,
      refresh,
      find: (id) => storage.find(id).then(offered),
      rename: (id, name) => storage.rename(id, name).finally(refresh),
      duplicate: (id) => storage.duplicate(id).finally(refresh),
      remove: (id) => storage.remove(id).finally(refresh),
      removeAll: () => storage.removeAll().finally(refresh),
      discardRecovery(id) {
        const releaseAndTidy = storage.hold(id);
        return storage.dropRecovery(id).finally(releaseAndTidy).finally(refresh);
      },
    };
  });
}
