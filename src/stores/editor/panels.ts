import { filledCells } from '@/collage/edits';
import { collageOf } from '@/collage/workspace';
import { t } from '@/i18n';

import type { Editing } from './editing';
import type { EditorState, EditorStore } from './state';
import type { PanelName } from './viewState';

/** The editor's panels, which take the place of the strip and leave the canvas in view. */
export interface Panels {
  openPanel(panel: PanelName): void;
  /** Drops what was previewed and not committed. */
  closePanel(): void;
  chooseCell(cell: number): void;
  toggleSwapping(): void;
}

/** The ringed cell, or else the selected photo's, or else the one used last. */
function cellToAdjust({
  workspace,
  chosenCell,
  selectedPhotoId,
  lastCell,
}: EditorState): number | undefined {
  const collage = collageOf(workspace);
  const filled = filledCells(collage);
  const selected = filled.filter((cell) => collage.cells[cell]?.photoId === selectedPhotoId);
  const candidates = selected.length > 0 ? selected : filled;
  return (
    filled.find((cell) => cell === chosenCell) ??
    candidates.find((cell) => cell === lastCell) ??
    candidates[0]
  );
}

export const createPanels = ({ getState, setState }: EditorStore, editing: Editing): Panels => ({
  openPanel(panel) {
    const chosenCell = panel === 'adjust' ? cellToAdjust(getState()) : null;
    if (chosenCell === undefined) editing.notify(t('hint.nothingToAdjust'));
    else setState({ panel, chosenCell, notice: null, preview: null });
  },

  closePanel: () =>
    setState(({ chosenCell, lastCell }) => ({
      panel: null,
      preview: null,
      swapping: false,
      chosenCell: null,
      lastCell: chosenCell ?? lastCell,
    })),

  chooseCell: (chosenCell) => setState({ chosenCell, swapping: false }),
  toggleSwapping: () => setState(({ swapping }) => ({ swapping: !swapping })),
});
