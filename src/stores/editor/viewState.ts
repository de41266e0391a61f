import type { Collage } from '@/collage/model';

/** A short message that takes the hint's place for a moment. */
export interface Notice {
  text: string;
  /** The button beside it. */
  action?: 'undo' | 'adjust' | 'addPhotos';
}

/** What the editor shows beside the project itself. None of it is stored or undone. */
export interface ViewState {
  selectedPhotoId: string | null;
  touchedCell: number;
  notice: Notice | null;
  /** Shown in the collage's place until it is committed or cancelled. */
  preview: Collage | null;
  sheetTop: number | null;
}

export const INITIAL_VIEW_STATE: ViewState = {
  selectedPhotoId: null,
  touchedCell: 0,
  notice: null,
  preview: null,
  sheetTop: null,
};
