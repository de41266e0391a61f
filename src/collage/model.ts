/** The aspects that the quiz and Settings offer. */
export const BASIC_ASPECTS = ['1:1', '4:5', '3:4', '9:16', '16:9'] as const;
const PAPERS = ['4x6', '6x4', '5x7', '7x5', 'a4', 'a4-wide', 'letter', 'letter-wide'] as const;
export const ASPECTS = [...BASIC_ASPECTS, '4:3', ...PAPERS] as const;
export const FITS = ['crop', 'fit', 'fill'] as const;
export const BACKGROUNDS = [
  'auto',
  'white',
  'black',
  'sand',
  'sage',
  'blush',
  'sky',
  'slate',
] as const;

export const MAX_CELLS = 12;
export const MAX_PER_IMPORT = 12;
export const MAX_IN_STRIP = 36;

export type BasicAspect = (typeof BASIC_ASPECTS)[number];
export type Paper = (typeof PAPERS)[number];
export type Aspect = (typeof ASPECTS)[number];
export type Fit = (typeof FITS)[number];
export type Background = (typeof BACKGROUNDS)[number];

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export interface Grid {
  rows: number;
  cols: number;
}

/** Two or more parts, side by side in a row or stacked in a column. */
export interface Split {
  direction: 'row' | 'column';
  /** Whole numbers, one for each part, in proportion to its length. */
  weights: readonly number[];
  parts: readonly Layout[];
}

/** Cells are numbered depth first, which in a grid is row by row. */
export type Layout = 'cell' | Split;

export interface Style {
  background: Background;
  /** In export pixels. */
  spacingPx: number;
  /** Of the canvas's short edge, as is the corners' radius. */
  marginPercent: number;
  cornerPercent: number;
}

/** What the quiz, Settings and New Collage choose. */
export interface Setup<A extends Aspect = Aspect> extends Grid {
  aspect: A;
  fit: Fit;
}

/** The point of a photo as seen (0–1 on each axis) to keep in the middle of its cell, and the zoom on it. */
export interface Framing extends Point {
  zoom: number;
}

/** The photo is turned clockwise first, then mirrored left to right. */
export interface Orientation {
  quarterTurns: number;
  flipped: boolean;
}

export interface Placement extends Orientation {
  photoId: string;
  framing: Framing;
  /** Letterboxed although the collage is in Crop. */
  showWhole: boolean;
}

export interface Collage {
  layout: Layout;
  aspect: Aspect;
  fit: Fit;
  style: Style;
  /** One for each cell of the layout. */
  cells: readonly (Placement | null)[];
}

/** What a new collage starts from. Style that it leaves out is the default. */
export interface Preset extends Pick<Collage, 'layout' | 'aspect' | 'fit'> {
  style?: Partial<Style>;
}

/** An imported photo. Its size is the upright one. */
export interface Photo extends Size {
  id: string;
  /** Where the picker had it. Recorded, never read again. */
  sourceUri: string;
  /** The private copy's name inside the project's folder. */
  copyName: string;
  /** Whether it may have transparent pixels, which everything cut from it must then keep. */
  alpha: boolean;
}

/** All that Save writes and Discard drops. */
export interface Content {
  collage: Collage;
  photos: readonly Photo[];
}

export interface Project extends Content {
  id: string;
  /** Null until the first Save. */
  name: string | null;
  /** How many times it has been saved. */
  revision: number;
  createdAt: string;
  updatedAt: string;
  /** In unsaved work only: whether the picker was open, and how many photos were still importing. */
  pending?: { picking: boolean; imports: number };
}
