import { importingIds } from '@/collage/workspace';
import { t } from '@/i18n';
import type { Storage } from '@/services/storage';

import { isError, showFailure, toastStore } from '../toast';
import { currentProject, isDirty, type EditorStore } from './state';

/** Counted from the first change, not the last, so that steady editing cannot put it off. */
const WRITE_DELAY_MS = 300;
const RETRY_DELAY_MS = 3000;

/** Keeps a project's recovery record in step with the editor, trying again until a write succeeds. */
interface RecoveryKeeper {
  /** Writes now what would have been written in a moment. */
  flush(): Promise<void>;
  /** Writes now. While the picker is open there is always a record, which says so. */
  write(): Promise<void>;
  /** Flushes, and writes no more. */
  stop(): Promise<void>;
  /** Removes the record, and writes no more. */
  abandon(): Promise<void>;
}

export function createRecoveryKeeper(store: EditorStore, storage: Storage): RecoveryKeeper {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  let warned = false;

  function schedule(delay: number): void {
    if (!stopped) timer ??= setTimeout(() => void write(), delay);
  }

  async function write(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (stopped) return;
    const state = store.getState();
    const { picking, workspace, info } = state;
    const dirty = isDirty(state);
    const imports = importingIds(workspace).length;
    const pending = picking || imports > 0 ? { picking, imports } : undefined;
    try {
      if (dirty || pending) await storage.keepRecovery({ ...currentProject(state), pending });
      else await storage.dropRecovery(info.id);
      warned = false;
    } catch (error) {
      // Said once, while there is work at stake, and not over an error that is still being read.
      if (dirty && !warned && !stopped && !toastStore.getState().toasts.some(isError)) {
        showFailure(error, t('saving.recoveryFailed'));
        warned = true;
      }
      schedule(RETRY_DELAY_MS);
    }
  }

  async function flush(): Promise<void> {
    if (timer !== undefined) await write();
  }

  store.subscribe(({ workspace, saved, picking }, before) => {
    if (workspace !== before.workspace || saved !== before.saved || picking !== before.picking)
      schedule(WRITE_DELAY_MS);
  });

  return {
    flush,
    write,

    stop() {
      const flushed = flush();
      stopped = true;
      return flushed;
    },

    abandon() {
      stopped = true;
      return storage.dropRecovery(store.getState().info.id);
    },
  };
}
