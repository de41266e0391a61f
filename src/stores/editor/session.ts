import type { StoreApi } from 'zustand';

import { contentOf, isImporting } from '@/collage/workspace';
import { t } from '@/i18n';
import { ignore } from '@/services/failure';
import { createTiles } from '@/services/tiles';

import type { Runtime } from '../runtime';
import { until } from '../until';
import { createEditing, type Editing } from './editing';
import { createExportStore, type ExportState } from './exporting';
import { createImporting, type Importing } from './importing';
import { createPanels, type Panels } from './panels';
import { createPicking, type Picking } from './picking';
import { createPlacing, type Placing } from './placing';
import { precutTiles } from './precutTiles';
import { createRecoveryKeeper } from './recovery';
import { createSaving, type Saving } from './saving';
import { createEditorStore, type EditorStore, type SessionInit } from './state';

export type SessionDeps = Omit<Runtime, 'library' | 'sessions'>;

/** One open project: its state, and everything that can be done to it. */
export interface Session extends Editing, Placing, Panels, Picking, Importing, Saving {
  projectId: string;
  store: EditorStore;
  exporting: StoreApi<ExportState>;
  /** The export's long edge, in whose pixels the preview is laid out too. */
  longEdge: number;
  /** Aborts when the session closes. */
  closed: AbortSignal;
  /** For a preview that will not draw: makes it again, or else marks the photo missing. */
  restorePhoto(photoId: string): Promise<void>;
  /** Drops the unsaved work, and with it a Save that has not begun to write. */
  discard(): Promise<void>;
  /** Writes unsaved work to the recovery record without waiting. */
  flush(): Promise<void>;
  /** Stops all work and keeps what is unsaved. From this call on, no further record is queued. */
  close(): Promise<void>;
}

export function createSession(deps: SessionDeps, init: SessionInit): Session {
  const { storage, system, files, photoFiles, decodeQueue, exporter, settings } = deps;
  const { id: projectId, pending } = init.project;
  const longEdge = settings.getState().settings.exportLongEdge;
  const closing = new AbortController();
  const closed = closing.signal;

  const store = createEditorStore(init);
  const tiles = createTiles(files, decodeQueue, projectId);
  const recovery = createRecoveryKeeper(store, storage);
  const editing = createEditing(store, system);
  const { notify } = editing;
  const saving = createSaving(store, storage);
  const importing = createImporting(store, { ...deps, notify, tiles, longEdge, closed });
  const picking = createPicking(store, deps, {
    ...importing,
    notify,
    beforePicker: recovery.write,
  });
  const exporting = createExportStore(exporter, tiles);
  const restored = new Set<string>();

  const release = storage.hold(projectId);
  const stops = [
    precutTiles(store, tiles, longEdge),
    exporting.getState().cancel,
    system.onAppState(
      (active) => void (active ? picking.recheckAccess() : recovery.flush()).catch(ignore),
    ),
  ];

  if (pending?.imports) notify(t('importing.interrupted', { count: pending.imports }), 'addPhotos');
  else if (pending?.picking) notify(t('importing.pickLost'), 'addPhotos');
  // That has now been said, and must not be said at every launch.
  if (pending) void recovery.write();

  return {
    ...editing,
    ...saving,
    ...picking,
    ...createPlacing(store, system, editing, closed),
    ...createPanels(store, editing),
    ...importing,
    projectId,
    store,
    exporting,
    longEdge,
    closed,
    flush: recovery.flush,

    async restorePhoto(id) {
      const { workspace, uris } = store.getState();
      const photo = contentOf(workspace).photos.find((each) => each.id === id);
      if (!photo || !uris[id]) return;
      store.setState({ uris: { ...uris, [id]: null } });
      if (restored.has(id)) return;
      restored.add(id);
      const made = await photoFiles.restore(projectId, photo);
      store.setState((state) => ({ uris: { ...state.uris, [id]: made } }));
    },

    async discard() {
      await Promise.all([saving.cancelSave(), recovery.abandon()]);
    },

    async close() {
      const recorded = [saving.cancelSave(), recovery.stop()];
      closing.abort();
      for (const stop of stops) stop();
      // Files still being written would outlive a tidy that ran before them.
      await Promise.all([
        ...recorded,
        until(store, ({ workspace }) => !isImporting(workspace)),
        tiles.settled(),
        until(exporting, ({ unfinished }) => unfinished === 0),
      ]);
      await release();
    },
  };
}
