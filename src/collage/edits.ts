import equal from 'fast-deep-equal';

import { CENTRED, rounded } from './framing';
import { layOut } from './geometry';
import { cellCount } from './grid';
import type {
  Collage,
  Content,
  Fit,
  Framing,
  Layout,
  Photo,
  Placement,
  Rect,
  Setup,
} from './model';

/** One undo step. It is handed the collage and the strip, and returns the changed collage. */
export type Edit = (content: Content) => Collage;

export function blankCollage({ rows, cols, aspect, fit }: Setup, spacingPx: number): Collage {
  return { rows, cols, aspect, fit, spacingPx, cells: Array<null>(rows * cols).fill(null) };
}

export const filledCells = ({ cells }: Collage): number[] =>
  cells.flatMap((placement, index) => (placement ? [index] : []));

export const timesPlaced = ({ cells }: Collage, photoId: string): number =>
  cells.filter((placement) => placement?.photoId === photoId).length;

export const unplacedPhotos = ({ collage, photos }: Content): Photo[] =>
  photos.filter(({ id }) => timesPlaced(collage, id) === 0);

export const withoutPhoto = (collage: Collage, photoId: string): Collage => ({
  ...collage,
  cells: collage.cells.map((placement) => (placement?.photoId === photoId ? null : placement)),
});

const withCell = (collage: Collage, cell: number, placement: Placement | null): Collage => ({
  ...collage,
  cells: collage.cells.map((current, index) => (index === cell ? placement : current)),
});

/** Placing a photo where it already is keeps its framing. */
export const place =
  (cell: number, photoId: string): Edit =>
  ({ collage, photos }) =>
    collage.cells[cell]?.photoId !== photoId && photos.some(({ id }) => id === photoId)
      ? withCell(collage, cell, { photoId, framing: CENTRED })
      : collage;

export const clear =
  (cell: number): Edit =>
  ({ collage }) =>
    withCell(collage, cell, null);

export const swap =
  (a: number, b: number): Edit =>
  ({ collage }) => {
    const [first, second] = [collage.cells[a], collage.cells[b]];
    if (first === undefined || second === undefined) return collage;
    return withCell(withCell(collage, a, second), b, first);
  };

export const changeFit =
  (fit: Fit): Edit =>
  ({ collage }) => ({ ...collage, fit });

/** Keeps cells by row-major index and drops those past the end. */
export const changeLayout =
  ({ rows, cols, aspect, spacingPx }: Layout): Edit =>
  ({ collage }) => {
    const length = cellCount({ rows, cols });
    const cells = Array.from({ length }, (_, index) => collage.cells[index] ?? null);
    return { ...collage, rows, cols, aspect, spacingPx, cells };
  };

export const autoPlace: Edit = (content) => {
  const waiting = unplacedPhotos(content).map(({ id }) => ({ photoId: id, framing: CENTRED }));
  const cells = content.collage.cells.map((placement) => placement ?? waiting.shift() ?? null);
  return { ...content.collage, cells };
};

const FINEST_LONG_EDGE = 4096;

/** A framing that shows the same part of the photo as before is no change. */
export const reframe =
  (cell: number, framing: Framing): Edit =>
  ({ collage, photos }) => {
    const placement = collage.cells[cell];
    if (!placement) return collage;
    const next = withCell(collage, cell, { ...placement, framing: rounded(framing) });
    const regions = (of: Collage): Rect[] =>
      layOut({ collage: of, photos }, FINEST_LONG_EDGE).pictures.map(({ region }) => region);
    return equal(regions(next), regions(collage)) ? collage : next;
  };
