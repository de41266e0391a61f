import type { StoreApi } from 'zustand';

import { createTiles } from '@/services/tiles';

import type { Runtime } from '../runtime';
import { until } from '../until';
import { createEditing, type Editing } from './editing';
import { createExportStore, type ExportState } from './exporting';
import { createImporting, type Importing } from './importing';
import { precutTiles } from './precutTiles';
import { createRecoveryKeeper } from './recovery';
import type { SessionInit } from './sessionInit';
import { createEditorStore, currentProject, importsDone, type EditorStore } from './state';

/** One open project: its state, and everything that can be done to it. */
export interface Session extends Editing, Importing {
  store: EditorStore;
  exporting: StoreApi<ExportState>;
  /** The export's long edge, in whose pixels the preview is laid out too. */
  longEdge: number;
  save(name: string): Promise<void>;
  discard(): Promise<void>;
  /** Writes unsaved work to the recovery record without waiting. */
  flush(): Promise<void>;
  /** Starts the background work. The returned function ends the session, keeping unsaved work. */
  open(): () => Promise<void>;
}

export function createSession(runtime: Runtime, init: SessionInit): Session {
  const { storage, system, files, decodeQueue, exporter, settings } = runtime;
  const longEdge = settings.getState().settings.exportLongEdge;
  const closing = new AbortController();

  const store = createEditorStore(init);
  const tiles = createTiles(files, decodeQueue, init.project.id);
  const recovery = createRecoveryKeeper(store, storage);
  const editing = createEditing(store, system);
  const exporting = createExportStore(exporter, tiles);
  const importing = createImporting(store, runtime, {
    notify: editing.notify,
    beforePicker: recovery.write,
    closed: closing.signal,
  });

  return {
    ...editing,
    ...importing,
    store,
    exporting,
    longEdge,
    discard: recovery.abandon,
    flush: recovery.flush,

    async save(name) {
      await importsDone(store);
      const project = await storage.save(currentProject(store.getState()), name);
      store.setState({ project, saved: project });
    },

    open() {
      const release = storage.hold(init.project.id);
      const stops = [
        recovery.watch(),
        precutTiles(store, tiles, longEdge),
        exporting.getState().cancel,
      ];
      return async () => {
        closing.abort();
        for (const stop of stops) stop();
        // Files still being written would outlive a tidy that ran before them.
        await Promise.all([
          recovery.flush(),
          importsDone(store),
          tiles.settled(),
          until(exporting, ({ unfinished }) => unfinished === 0),
        ]);
        // Android may unmount the app under an open picker, and that pick needs its record.
        await until(store, ({ picking }) => !picking);
        await release();
      };
    },
  };
}
