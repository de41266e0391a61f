import { canCutWhileEditing } from '@/collage/renditions';
import { layOut } from '@/collage/scene';
import { contentOf, isImporting } from '@/collage/workspace';
import { ignore } from '@/services/failure';
import type { Tiles } from '@/services/tiles';

import type { EditorState, EditorStore } from './state';

const IDLE_MS = 500;

const isBusy = ({ workspace, picking, preview }: EditorState): boolean =>
  picking || !!preview || isImporting(workspace);

/**
 * Cuts the export's tiles when the editor falls idle after a change, and stands back at the next.
 * Merely opening a draft cuts none, and a tile that needs a large decode is left to the export, as
 * is one that fails here. Returns how to stop it.
 */
export function precutTiles(store: EditorStore, tiles: Tiles, longEdge: number): () => void {
  const opened = store.getState().workspace;
  let cancel = ignore;

  function plan(state: EditorState): void {
    cancel();
    if (isBusy(state) || state.workspace === opened) return;
    const control = new AbortController();
    const timer = setTimeout(() => {
      const { pictures } = layOut(contentOf(state.workspace), longEdge);
      tiles.cut(pictures.filter(canCutWhileEditing), control.signal).catch(ignore);
    }, IDLE_MS);
    cancel = () => {
      clearTimeout(timer);
      control.abort();
    };
  }

  const unsubscribe = store.subscribe((state, before) => {
    if (state.workspace !== before.workspace || isBusy(state) !== isBusy(before)) plan(state);
  });
  return () => {
    unsubscribe();
    cancel();
  };
}
