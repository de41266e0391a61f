import type { Edit } from '@/collage/edits';
import { applyEdit, redo, removePhoto, undo, type Workspace } from '@/collage/workspace';
import { t } from '@/i18n';
import type { System } from '@/services/types';

import { shownCollage, shownContent, type EditorStore } from './state';
import type { Notice } from './viewState';
import { withWorkspace } from './withWorkspace';

/** Changes to the open project, and their history. */
export interface Editing {
  /** Returns whether it changed anything. Edits in a row under one `mergeKey` are one undo step. */
  edit(edit: Edit, mergeKey?: string): boolean;
  /** Shows an edit, on top of any already previewed, without making it. */
  preview(edit: Edit): void;
  /** Makes all that is previewed one undo step. */
  commitPreview(): void;
  cancelPreview(): void;
  removePhoto(photoId: string): void;
  undo(): void;
  redo(): void;
  notify(text: string, action?: Notice['action']): void;
}

export function createEditing(store: EditorStore, system: System): Editing {
  const { getState, setState } = store;

  const notify: Editing['notify'] = (text, action) => {
    setState({ notice: { text, action } });
    system.announce(text);
  };

  function change(step: (workspace: Workspace) => Workspace): boolean {
    const state = getState();
    const workspace = step(state.workspace);
    if (workspace === state.workspace) return false;
    // A notice's Undo would now undo something else, and a ring might mark another photo.
    const chosenCell = state.panel === 'adjust' ? state.chosenCell : null;
    setState({ ...withWorkspace({ ...state, chosenCell }, workspace), notice: null });
    return true;
  }

  const edit: Editing['edit'] = (what, mergeKey) =>
    change((workspace) => applyEdit(workspace, what, mergeKey));
  const cancelPreview = (): void => setState({ preview: null });

  return {
    edit,
    notify,
    cancelPreview,

    preview: (what) => setState((state) => ({ preview: what(shownContent(state)) })),

    commitPreview() {
      const collage = shownCollage(getState());
      cancelPreview();
      edit(() => collage);
    },

    removePhoto(id) {
      if (change((workspace) => removePhoto(workspace, id))) notify(t('done.removed'), 'undo');
    },

    undo() {
      if (change(undo)) system.announce(t('done.undone'));
    },

    redo() {
      if (change(redo)) system.announce(t('done.redone'));
    },
  };
}
