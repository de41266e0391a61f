export const ASPECTS = ['1:1', '4:5', '3:4', '9:16', '16:9'] as const;
export const FITS = ['crop', 'fit', 'fill'] as const;

export const MAX_CELLS = 12;
export const MAX_SPACING = 24;
export const MAX_PER_IMPORT = 12;
export const MAX_IN_STRIP = 36;

export type Aspect = (typeof ASPECTS)[number];
export type Fit = (typeof FITS)[number];

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export interface Grid {
  rows: number;
  cols: number;
}

export interface Shape extends Grid {
  aspect: Aspect;
}

/** What a template, New Collage or the defaults decide about a collage. */
export interface Setup extends Shape {
  fit: Fit;
}

export interface Layout extends Shape {
  spacingPx: number;
}

/** The point of a photo to keep in the middle of its cell (0–1 on each axis), and the zoom on it. */
export interface Framing {
  x: number;
  y: number;
  zoom: number;
}

export interface Placement {
  photoId: string;
  framing: Framing;
}

export interface Collage extends Layout, Setup {
  /** Row-major, always rows × cols long. */
  cells: readonly (Placement | null)[];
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
}
