import {
  autoPlace,
  clear,
  filledCells,
  place,
  swap,
  timesPlaced,
  unplacedPhotos,
} from '@/collage/edits';
import type { Collage } from '@/collage/model';
import { collageOf, isImporting, stripOf } from '@/collage/workspace';
import { t } from '@/i18n';
import type { System } from '@/services/types';

import { until } from '../until';
import type { Editing } from './editing';
import { usableContent, type EditorStore } from './state';

/** What taps and gestures on the strip and the cells mean. */
export interface Placing {
  select(photoId: string): void;
  tapCell(cell: number): void;
  placePhoto(photoId: string, cell: number): void;
  clearCell(cell: number): void;
  swapCells(from: number, to: number): void;
  autoPlace(): Promise<void>;
}

export function createPlacing(
  store: EditorStore,
  system: System,
  { edit, notify }: Editing,
  closed: AbortSignal,
): Placing {
  const { getState, setState } = store;
  const collage = (): Collage => collageOf(getState().workspace);

  const placePhoto: Placing['placePhoto'] = (photoId, cell) => {
    const { workspace, uris } = getState();
    if (!uris[photoId]) return notify(t('hint.photoGone'));
    const replaced = collage().cells[cell];
    setState({ lastCell: cell });
    if (!edit(place(cell, photoId))) return;

    const strip = stripOf(workspace).map(({ id }) => id);
    const position = strip.indexOf(photoId);
    const next = strip.slice(position).find((id) => timesPlaced(collage(), id) === 0);
    if (next && !collage().cells.every(Boolean)) setState({ scrollTarget: { photoId: next } });
    if (replaced) notify(t('done.replaced', { cell: cell + 1 }), 'undo');
    else system.announce(t('done.placed', { photo: position + 1, cell: cell + 1 }));
  };

  const swapCells: Placing['swapCells'] = (from, to) => {
    if (edit(swap(from, to))) system.announce(t('done.swapped', { from: from + 1, to: to + 1 }));
    setState({ lastCell: to });
  };

  function fillEmptyCells(): void {
    const usable = usableContent(getState());
    if (usable.photos.length === 0) return notify(t('hint.noPhotos'), 'addPhotos');
    if (unplacedPhotos(usable).length === 0) return notify(t('hint.allPlaced'));
    if (!edit(() => autoPlace(usable))) return notify(t('hint.noEmptyCell'));
    const count = filledCells(collage()).length - filledCells(usable.collage).length;
    system.announce(t('done.autoPlaced', { count }));
  }

  return {
    placePhoto,
    swapCells,

    select: (id) =>
      setState(({ selectedPhotoId }) => ({
        selectedPhotoId: selectedPhotoId === id ? null : id,
        chosenCell: null,
        notice: null,
      })),

    tapCell(cell) {
      const { panel, swapping, chosenCell, selectedPhotoId, workspace } = getState();
      const filled = !!collage().cells[cell];
      if (panel === 'adjust') {
        if (swapping && chosenCell !== null) swapCells(chosenCell, cell);
        if (swapping || filled) setState({ chosenCell: cell, swapping: false });
      } else if (selectedPhotoId) {
        placePhoto(selectedPhotoId, cell);
      } else {
        setState({ chosenCell: filled ? cell : null });
        const otherwise = stripOf(workspace).length === 0 ? 'addPhotos' : undefined;
        notify(t('hint.pickFirst'), filled ? 'adjust' : otherwise);
      }
    },

    clearCell(cell) {
      if (edit(clear(cell))) notify(t('done.cleared', { cell: cell + 1 }), 'undo');
    },

    async autoPlace() {
      if (getState().autoPlacePending) return;
      // Imports finish in any order, and the cells must follow the strip's.
      if (isImporting(getState().workspace)) {
        setState({ autoPlacePending: true, notice: null });
        system.announce(t('hint.placingSoon'));
        await until(store, ({ workspace }) => !isImporting(workspace));
      }
      if (!closed.aborted) fillEmptyCells();
      setState({ autoPlacePending: false });
    },
  };
}
