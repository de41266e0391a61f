import { layOut } from '@/collage/scene';
import { contentOf, isImporting } from '@/collage/workspace';
import { ignore } from '@/services/failure';
import type { Tiles } from '@/services/tiles';

import type { EditorState, EditorStore } from './state';

const IDLE_MS = 500;

/**
 * Cuts the export's tiles while the editor is idle, and stands back at the next edit or import.
 * A tile that fails here is tried again, and reported, by the export. Returns how to stop it.
 */
export function precutTiles(store: EditorStore, tiles: Tiles, longEdge: number): () => void {
  let cancel = ignore;

  function plan({ workspace, picking }: EditorState): void {
    cancel();
    if (picking || isImporting(workspace)) return;
    const control = new AbortController();
    const timer = setTimeout(() => {
      tiles.cut(layOut(contentOf(workspace), longEdge).pictures, control.signal).catch(ignore);
    }, IDLE_MS);
    cancel = () => {
      clearTimeout(timer);
      control.abort();
    };
  }

  plan(store.getState());
  const unsubscribe = store.subscribe((state, before) => {
    if (state.workspace !== before.workspace || state.picking !== before.picking) plan(state);
  });
  return () => {
    unsubscribe();
    cancel();
  };
}
