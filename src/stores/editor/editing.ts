import {
  autoPlace,
  clear,
  filledCells,
  place,
  swap,
  unplacedPhotos,
  type Edit,
} from '@/collage/edits';
import {
  applyEdit,
  collageOf,
  contentOf,
  isImporting,
  redo,
  removePhoto,
  stripOf,
  undo,
  type Workspace,
} from '@/collage/workspace';
import { t } from '@/i18n';
import type { System } from '@/services/types';

import { importsDone, type EditorStore } from './state';
import type { Notice } from './viewState';

/** What the editor's taps and gestures mean. */
export interface Editing {
  edit(edit: Edit): void;
  select(photoId: string): void;
  removePhoto(photoId: string): void;
  touchCell(cell: number): void;
  tapCell(cell: number): void;
  clearCell(cell: number): void;
  swapCells(from: number, to: number): void;
  autoPlace(): Promise<void>;
  undo(): void;
  redo(): void;
  notify(text: string, action?: Notice['action']): void;
  markMissing(cell: number): void;
}

export function createEditing(store: EditorStore, system: System): Editing {
  const { getState, setState } = store;

  function notify(text: string, action?: Notice['action']): void {
    setState({ notice: { text, action } });
    system.announce(text);
  }

  /** Returns whether anything changed. A notice's Undo would now undo something else, so it goes. */
  function change(step: (workspace: Workspace) => Workspace): boolean {
    const { workspace: before, selectedPhotoId: selected } = getState();
    const workspace = step(before);
    if (workspace === before) return false;
    const selectedPhotoId = stripOf(workspace).some(({ id }) => id === selected) ? selected : null;
    setState({ workspace, selectedPhotoId, notice: null });
    return true;
  }

  const edit = (what: Edit): boolean => change((workspace) => applyEdit(workspace, what));
  /** Adjust opens on the filled cell that was touched last. */
  function touchCell(touchedCell: number): void {
    if (collageOf(getState().workspace).cells[touchedCell]) setState({ touchedCell });
  }

  return {
    edit,
    notify,
    touchCell,

    select: (id) =>
      setState(({ selectedPhotoId }) => ({
        selectedPhotoId: selectedPhotoId === id ? null : id,
        notice: null,
      })),

    markMissing(cell) {
      const { preview, workspace, uris } = getState();
      const id = (preview ?? collageOf(workspace)).cells[cell]?.photoId;
      if (id) setState({ uris: { ...uris, [id]: null } });
    },

    removePhoto(id) {
      if (change((workspace) => removePhoto(workspace, id))) notify(t('done.removed'), 'undo');
    },

    tapCell(cell) {
      touchCell(cell);
      const { selectedPhotoId, workspace, uris } = getState();
      if (!selectedPhotoId) return notify(t('hint.pickFirst'));
      if (!uris[selectedPhotoId]) return notify(t('hint.photoGone'));
      if (!edit(place(cell, selectedPhotoId))) return;
      touchCell(cell);
      const photo = stripOf(workspace).findIndex(({ id }) => id === selectedPhotoId) + 1;
      system.announce(t('done.placed', { photo, cell: cell + 1 }));
    },

    clearCell(cell) {
      if (!edit(clear(cell))) return;
      system.pulse();
      notify(t('done.cleared', { cell: cell + 1 }), 'undo');
    },

    swapCells(from, to) {
      if (edit(swap(from, to))) system.announce(t('done.swapped', { from: from + 1, to: to + 1 }));
      touchCell(to);
    },

    async autoPlace() {
      // Imports finish in any order, and the cells must follow the strip's.
      if (isImporting(getState().workspace)) {
        notify(t('hint.placingSoon'));
        await importsDone(store);
      }
      const { workspace, uris } = getState();
      const { collage, photos } = contentOf(workspace);
      const usable = { collage, photos: photos.filter(({ id }) => uris[id]) };
      if (usable.photos.length === 0) return notify(t('hint.noPhotos'));
      if (unplacedPhotos(usable).length === 0) return notify(t('hint.allPlaced'));
      if (!edit(() => autoPlace(usable))) return notify(t('hint.noEmptyCell'));
      const count =
        filledCells(collageOf(getState().workspace)).length - filledCells(collage).length;
      system.announce(t('done.autoPlaced', { count }));
    },

    undo() {
      if (change(undo)) system.announce(t('done.undone'));
    },

    redo() {
      if (change(redo)) system.announce(t('done.redone'));
    },
  };
}
