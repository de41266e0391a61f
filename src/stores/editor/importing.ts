import { fillSlot, importLimit, reserveSlots, purgeSlot } from '@/collage/workspace';
import { t } from '@/i18n';
import { diagnose } from '@/services/disk';
import { asFailure, type Failure } from '@/services/failure';
import { importPhoto } from '@/services/importPhoto';
import type { PickedPhoto } from '@/services/types';

import type { Runtime } from '../runtime';
import type { EditorStore } from './state';

interface Skipped {
  name: string;
  failure: Failure;
}

export interface Importing {
  /** Opens the picker, if it may, and resolves with what was picked. */
  pick(): Promise<PickedPhoto[]>;
  /** Puts photos in the strip, and resolves with those that could not be. */
  importPhotos(picked: PickedPhoto[]): Promise<Skipped[]>;
  recheckAccess(): Promise<void>;
}

interface ImportDeps {
  notify(text: string): void;
  beforePicker(): Promise<void>;
  closed: AbortSignal;
}

export function createImporting(
  store: EditorStore,
  { picker, files, decodeQueue, system }: Runtime,
  { notify, beforePicker, closed }: ImportDeps,
): Importing {
  const { getState, setState } = store;

  async function importOne(picked: PickedPhoto, id: string): Promise<Failure | null> {
    try {
      const { photo, uris } = await importPhoto(files, decodeQueue, {
        picked,
        id,
        folder: getState().project.id,
        signal: closed,
      });
      setState((state) => ({
        workspace: fillSlot(state.workspace, photo),
        uris: { ...state.uris, [id]: uris },
      }));
      return null;
    } catch (error) {
      setState(({ workspace }) => ({ workspace: purgeSlot(workspace, id) }));
      return asFailure(error);
    }
  }

  return {
    async pick() {
      if (getState().picking) return [];
      const room = importLimit(getState().workspace);
      // To the system picker, a limit of 0 would mean no limit.
      if (room === 0) {
        notify(t('importing.stripFull'));
        return [];
      }
      setState({ picking: true });
      try {
        const granted = await picker.requestAccess();
        setState({ accessDenied: !granted });
        if (!granted) {
          system.announce(t('importing.denied'));
          return [];
        }
        await beforePicker();
        return await picker.pick(room);
      } catch (error) {
        throw await diagnose(files, error, 'picker');
      } finally {
        setState({ picking: false });
      }
    },

    async importPhotos(all) {
      if (all.length === 0) return [];
      const jobs = all
        .slice(0, importLimit(getState().workspace))
        .map((picked) => ({ picked, id: system.newId() }));
      const workspace = reserveSlots(
        getState().workspace,
        jobs.map(({ id }) => id),
      );
      setState({ workspace, notice: null });
      if (jobs.length < all.length) {
        notify(
          importLimit(workspace) === 0
            ? t('importing.stripFull')
            : t('importing.capped', { count: jobs.length }),
        );
      }

      const results = await Promise.all(
        jobs.map(async ({ picked, id }, index): Promise<Skipped[]> => {
          const failure = await importOne(picked, id);
          return failure
            ? [{ name: picked.name ?? t('importing.unnamedFile', { photo: index + 1 }), failure }]
            : [];
        }),
      );
      if (closed.aborted) return [];
      const skipped = results.flat();
      const count = jobs.length - skipped.length;
      if (count > 0) system.announce(t('done.added', { count }));
      return skipped;
    },

    async recheckAccess() {
      if (getState().accessDenied) setState({ accessDenied: !(await picker.hasAccess()) });
    },
  };
}
