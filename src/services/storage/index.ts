import pLimit from 'p-limit';

import { parseObject } from '@/collage/schema';
import { DEFAULT_SETTINGS, readSettings } from '@/collage/settings';

import { diagnose } from '../disk';
import { ignore } from '../failure';
import type { Services } from '../types';
import { createDrafts } from './drafts';
import { listingOf, storedProjectOf } from './listing';
import { createRecords } from './records';
import { tidyProject } from './tidy';
import type { Storage } from './types';

export type { DraftListing, Recovery, ReportProgress, Storage, StoredProject } from './types';

const SETTINGS_KEY = 'dozen/settings';
const SETTINGS_VERSION = 1;

/** The real storage: every read and change of a record goes through one queue, so none sees another half done. */
export function createStorage(services: Services): Storage {
  const { keyValue, files, imaging } = services;
  const records = createRecords(keyValue);
  const drafts = createDrafts(services, records);
  const inTurn = pLimit(1);
  const held: string[] = [];

  const queued = <T>(job: () => Promise<T>): Promise<T> =>
    inTurn(job).catch(async (error: unknown) => {
      throw await diagnose(files, error);
    });

  const storedSettings = async (): Promise<Record<string, unknown>> =>
    parseObject((await keyValue.get(SETTINGS_KEY)) ?? '{}');

  const tidyOne = (id: string): Promise<void> =>
    inTurn(async () => {
      if (!held.includes(id)) await tidyProject(records, files, id).catch(ignore);
    });

  /** An open project has tiles and picked files in the caches. */
  const clearCaches = (): Promise<void> =>
    inTurn(async () => {
      if (held.length === 0) await Promise.allSettled([files.clearCache(), imaging.clearCache()]);
    });

  const everyId = async (): Promise<Set<string>> =>
    new Set([...(await records.ids()), ...(await files.folders())]);

  return {
    loadSettings: () => queued(async () => readSettings(await storedSettings())),

    // Merged over a fresh read: nothing is written after a failed one, and fields that a newer
    // version added stay.
    saveSettings: (changes) =>
      queued(async () => {
        const stored = {
          version: SETTINGS_VERSION,
          ...DEFAULT_SETTINGS,
          ...(await storedSettings()),
        };
        await keyValue.set(SETTINGS_KEY, JSON.stringify({ ...stored, ...changes }));
      }),

    list: () => queued(async () => listingOf(await records.readAll())),
    find: (id) => queued(async () => storedProjectOf(await records.read(id))),
    save: (...input) => queued(() => drafts.save(...input)),
    rename: (id, name) => queued(() => drafts.rename(id, name)),
    duplicate: (id, report) => queued(() => drafts.duplicate(id, report)),
    remove: (id) => queued(() => drafts.remove(id)).then(clearCaches),
    removeAll: (report) =>
      queued(async () => {
        const ids = [...(await everyId())];
        for (const [done, id] of ids.entries()) {
          report?.(done, ids.length);
          await drafts.remove(id);
        }
      }).then(clearCaches),

    keepRecovery: (project) => queued(() => drafts.keepRecovery(project)),
    dropRecovery: (id) => queued(() => records.erase('recovery', id)),

    hold(id) {
      held.push(id);
      return async () => {
        held.splice(held.indexOf(id), 1);
        await Promise.all([tidyOne(id), clearCaches()]);
      };
    },

    // One turn in the queue for each project, so that a Save never waits for all of them.
    async tidy() {
      await clearCaches();
      for (const id of await inTurn(everyId).catch(() => [])) await tidyOne(id);
    },
  };
}
