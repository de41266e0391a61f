import type { Project } from '@/collage/model';
import type { Storage } from '@/services/storage';

import { until } from '../until';
import { currentProject, infoOf, isAddingPhotos, type EditorStore } from './state';

export interface Saving {
  /**
   * Waits for the imports, then writes the draft. Resolves with null if it is cancelled, or if
   * another Save is running.
   */
  save(name: string): Promise<Project | null>;
  /** Resolves once no Save is running, with whether one was stopped before it wrote. */
  cancelSave(): Promise<boolean>;
}

export function createSaving(store: EditorStore, storage: Storage): Saving {
  const { getState, setState } = store;
  let running: { controller: AbortController; outcome: Promise<Project | null> } | null = null;

  async function run(name: string, signal: AbortSignal): Promise<Project | null> {
    setState({ saving: true, wantedName: name, notice: null });
    try {
      await until(store, (state) => !isAddingPhotos(state), signal);
      const saved = signal.aborted
        ? null
        : await storage.save(currentProject(getState()), name, signal);
      if (saved) setState({ info: infoOf(saved), saved });
      return saved;
    } finally {
      running = null;
      setState({ saving: false });
    }
  }

  return {
    async save(name) {
      if (running) return null;
      const controller = new AbortController();
      running = { controller, outcome: run(name, controller.signal) };
      return running.outcome;
    },

    async cancelSave() {
      running?.controller.abort();
      return (await running?.outcome.catch(() => undefined)) === null;
    },
  };
}
