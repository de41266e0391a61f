import type { Collage } from '@/collage/model';

/** A short message that takes the hint's place for a moment. */
export interface Notice {
  text: string;
  /** The button beside it. */
  action?: 'undo' | 'adjust' | 'addPhotos';
}

export type PanelName = 'layout' | 'style' | 'adjust';

/** What the editor shows beside the project itself. None of it is stored or undone. */
export interface ViewState {
  selectedPhotoId: string | null;
  /** The ringed cell, which Adjust works on. */
  chosenCell: number | null;
  /** The cell that a photo was last put in or adjusted in. */
  lastCell: number;
  notice: Notice | null;
  panel: PanelName | null;
  /** In Adjust, the next cell tapped is swapped with the chosen one. */
  swapping: boolean;
  /** Shown in the collage's place until it is committed or cancelled. */
  preview: Collage | null;
  /** The thumbnail to bring into view. Each request is a new object. */
  scrollTarget: { photoId: string } | null;
}

export const INITIAL_VIEW_STATE: ViewState = {
  selectedPhotoId: null,
  chosenCell: null,
  lastCell: 0,
  notice: null,
  panel: null,
  swapping: false,
  preview: null,
  scrollTarget: null,
};

/** Layout and Style end in Apply or Cancel, and until then nothing else can be used. */
export const isPreviewPanel = ({ panel }: ViewState): boolean =>
  panel === 'layout' || panel === 'style';
