import { timesPlaced, unplacedPhotos } from '@/collage/edits';
import { closeGaps, makeRoom } from '@/collage/fitting';
import { MAX_CELLS } from '@/collage/model';
import { importingIds, isImporting, stripOf } from '@/collage/workspace';
import { t } from '@/i18n';
import type { Session } from '@/stores/editor/session';
import { isFillingCells, usableContent, type EditorState } from '@/stores/editor/state';

import { addPhotos } from './flows/addPhotos';

export const HINT_ACTIONS = {
  undo: (session) => session.undo(),
  adjust: (session) => session.openPanel('adjust'),
  addPhotos,
  cancelSave: (session) => session.cancelSave(),
  closeGaps: (session) => session.edit(closeGaps) && session.notify(t('done.gapsClosed'), 'undo'),
  makeRoom: (session) =>
    session.edit(() => makeRoom(usableContent(session.store.getState()))) &&
    session.notify(t('done.roomMade'), 'undo'),
} satisfies Record<string, (session: Session) => unknown>;

interface Hint {
  text: string;
  action?: keyof typeof HINT_ACTIONS;
}

/** What is waiting for the imports, and how many are left. */
function waitingHint(state: EditorState): Hint | null {
  const count = importingIds(state.workspace).length;
  if (count === 0) return null;
  if (state.saving) return { text: t('hint.savingSoon', { count }), action: 'cancelSave' };
  if (state.autoPlacePending) return { text: t('hint.placingSoon') };
  const nothingToPlace = isFillingCells(state) || count === stripOf(state.workspace).length;
  return nothingToPlace ? { text: t('hint.importing') } : null;
}

function nextStep(state: EditorState): Hint {
  const { uris, selectedPhotoId, chosenCell, workspace } = state;
  const content = usableContent(state);
  const { cells } = content.collage;
  if (content.photos.length === 0) return { text: t('hint.addPhotos') };
  if (cells.some((cell) => cell && uris[cell.photoId] === null)) return { text: t('hint.missing') };
  if (selectedPhotoId && timesPlaced(content.collage, selectedPhotoId) === 0)
    return { text: t('hint.place') };
  if (chosenCell !== null)
    return { text: t('hint.chosen', { cell: chosenCell + 1 }), action: 'adjust' };

  const empty = cells.filter((cell) => !cell).length;
  const unplaced = unplacedPhotos(content).length;
  const howToPlace = t(selectedPhotoId ? 'hint.place' : 'hint.choose');
  if (isImporting(workspace)) return { text: howToPlace };
  if (unplaced === 0 && empty > 0)
    return { text: t('hint.emptyCells', { count: empty }), action: 'closeGaps' };
  if (unplaced > empty && cells.length - empty + unplaced <= MAX_CELLS)
    return {
      text: empty > 0 ? howToPlace : t('hint.leftOver', { count: unplaced }),
      action: 'makeRoom',
    };

  return { text: empty > 0 ? howToPlace : t('hint.full') };
}

/** What just happened, or else what is being waited for, or else what to do next. */
export const hintOf = (state: EditorState): Hint =>
  state.notice ?? waitingHint(state) ?? nextStep(state);
