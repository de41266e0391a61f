import { importLimit } from '@/collage/workspace';
import { t } from '@/i18n';
import { diagnose } from '@/services/disk';
import type { PickedPhoto, Services } from '@/services/types';

import type { Editing } from './editing';
import type { Importing, Skipped } from './importing';
import type { EditorStore } from './state';

/** Asks for access, then opens the system picker. Resolves with null if access is denied. */
export async function pickPhotos(
  { picker, files, system }: Services,
  limit: number,
  beforePicker?: () => Promise<void>,
): Promise<PickedPhoto[] | null> {
  try {
    if (!(await picker.requestAccess())) {
      system.announce(t('importing.denied'));
      return null;
    }
    await beforePicker?.();
    return await picker.pick(limit);
  } catch (error) {
    throw await diagnose(files, error, 'picker');
  }
}

export interface Picking {
  /** Opens the picker, if it may, imports what was picked, and resolves with what was skipped. */
  pickAndImport(): Promise<Skipped[]>;
  recheckAccess(): Promise<void>;
}

interface PickingDeps extends Pick<Editing, 'notify'>, Importing {
  beforePicker(): Promise<void>;
}

export const createPicking = (
  { getState, setState }: EditorStore,
  services: Services,
  { notify, beforePicker, importPhotos }: PickingDeps,
): Picking => ({
  async pickAndImport() {
    if (getState().picking) return [];
    const room = importLimit(getState().workspace);
    // To the system picker, a limit of 0 would mean no limit.
    if (room === 0) {
      notify(t('importing.stripFull'));
      return [];
    }
    setState({ picking: true });
    try {
      const picked = await pickPhotos(services, room, beforePicker);
      setState({ accessDenied: !picked });
      // Not awaited: `picking` ends as soon as the placeholders have taken over from it.
      return importPhotos(picked ?? []);
    } finally {
      setState({ picking: false });
    }
  },

  async recheckAccess() {
    if (getState().accessDenied) setState({ accessDenied: !(await services.picker.hasAccess()) });
  },
});
