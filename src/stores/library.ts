import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { Project } from '@/collage/model';
import { holdsWork } from '@/collage/project';
import { t } from '@/i18n';
import type { DraftListing, Recovery, Storage, StoredProject } from '@/services/storage';
import { opened } from '@/services/storage/records';

import type { Runtime } from './runtime';

/**
 * What Home lists, and all that is done to a project outside its editor. One thing is done at a
 * time, and every change reads the list afresh, whether it succeeded or not.
 */
export interface LibraryState
  extends DraftListing, Pick<Storage, 'rename' | 'duplicate' | 'remove' | 'removeAll'> {
  failed: boolean;
  /** The project whose picker was open when the app last stopped. */
  pickingId?: string;
  refresh(): Promise<void>;
  /** One project as it is stored now. The list may lag a Save, so nothing is opened from it. */
  find(id: string): Promise<StoredProject>;
  /** Starts the project's session. Opening the saved version drops the unsaved one. */
  open(id: string, version: 'saved' | 'unsaved'): Promise<void>;
  /** Saves a damaged draft's unsaved copy in its place. */
  repair(id: string): Promise<unknown>;
  discardRecovery(id: string): Promise<void>;
}

const worthOffering = ({ project, saved }: Recovery): boolean => holdsWork(project, saved);

export function createLibraryStore({
  storage,
  photoFiles,
  sessions,
}: Pick<Runtime, 'storage' | 'photoFiles' | 'sessions'>): StoreApi<LibraryState> {
  const inTurn = pLimit(1);

  const unsavedCopy = ({ recovery }: StoredProject): Project => opened(recovery?.project ?? null);

  async function open(id: string, version: 'saved' | 'unsaved'): Promise<void> {
    const stored = await storage.find(id);
    const project = version === 'saved' ? opened(stored.draft) : unsavedCopy(stored);
    const saved = version === 'saved' ? project : (stored.recovery?.saved ?? null);
    if (version === 'saved' && (stored.recovery || stored.recoveryProblem))
      await storage.dropRecovery(id);
    sessions.open({ project, saved, uris: await photoFiles.locate(id, project.photos) });
  }

  return createStore<LibraryState>((set) => {
    async function refresh(): Promise<void> {
      try {
        const { drafts, recoveries } = await storage.list();
        const pickingId = recoveries.find(({ project }) => project.pending?.picking)?.project.id;
        set({ drafts, pickingId, recoveries: recoveries.filter(worthOffering), failed: false });
      } catch {
        set({ drafts: [], recoveries: [], failed: true });
      }
    }

    const exclusively = <T>(job: () => Promise<T>): Promise<T> =>
      inTurn(() => {
        // An open editor would write its project back, with or without its files.
        if (sessions.current()) throw new Error('A project is open');
        return job();
      });
    const change = <T>(job: () => Promise<T>): Promise<T> => exclusively(job).finally(refresh);

    return {
      drafts: [],
      recoveries: [],
      failed: false,
      refresh,
      async find(id) {
        const { recovery, ...stored } = await storage.find(id);
        return { ...stored, recovery: recovery && worthOffering(recovery) ? recovery : null };
      },
      open: (id, version) => exclusively(() => open(id, version)),
      rename: (id, name) => change(() => storage.rename(id, name)),
      duplicate: (id, report) => change(() => storage.duplicate(id, report)),
      remove: (id) => change(() => storage.remove(id)),
      removeAll: (report) => change(() => storage.removeAll(report)),
      repair: (id) =>
        change(async () => {
          const project = unsavedCopy(await storage.find(id));
          // With no name of its own, the one it had is checked against the other drafts'.
          return storage.save({ ...project, name: null }, project.name ?? t('draft.unnamed'));
        }),
      discardRecovery: (id) =>
        change(() => {
          const releaseAndTidy = storage.hold(id);
          return storage.dropRecovery(id).finally(releaseAndTidy);
        }),
    };
  });
}
