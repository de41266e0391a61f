import { t } from '@/i18n';
import type { Storage } from '@/services/storage';

import { showFailure } from '../toast';
import { currentProject, isDirty, type EditorStore } from './state';

/** Counted from the first change, not the last, so that steady editing cannot put it off. */
const WRITE_DELAY_MS = 300;

/** Keeps a project's recovery record in step with the editor. */
interface RecoveryKeeper {
  /** Follows the editor until the returned function is called. */
  watch(): () => void;
  /** Writes now what would have been written in a moment. */
  flush(): Promise<void>;
  /** Writes now. While the picker is open there is always a record, so a pick finds its project. */
  write(): Promise<void>;
  /** Removes the record and writes no more. */
  abandon(): Promise<void>;
}

export function createRecoveryKeeper(store: EditorStore, storage: Storage): RecoveryKeeper {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let abandoned = false;
  let failing = false;

  async function write(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (abandoned) return;
    const state = store.getState();
    const dirty = isDirty(state);
    try {
      if (dirty || state.picking) await storage.keepRecovery(currentProject(state));
      else await storage.dropRecovery(state.project.id);
      failing = false;
    } catch (error) {
      // Said once, and only when there is work at stake.
      if (dirty && !failing) showFailure(error, t('saving.recoveryFailed'));
      failing = dirty;
    }
  }

  return {
    watch: () =>
      store.subscribe((state, before) => {
        if (state.workspace === before.workspace && state.saved === before.saved) return;
        timer ??= setTimeout(() => void write(), WRITE_DELAY_MS);
      }),

    async flush() {
      if (timer !== undefined || failing) await write();
    },

    write,

    abandon() {
      abandoned = true;
      return storage.dropRecovery(store.getState().project.id);
    },
  };
}
