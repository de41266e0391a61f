import equal from 'fast-deep-equal';

import { CENTRED, rounded } from './framing';
import { countCells } from './layout';
import type {
  Collage,
  Content,
  Fit,
  Framing,
  Layout,
  Photo,
  Placement,
  Preset,
  Rect,
  Style,
} from './model';
import { mirrored, rotated, UPRIGHT } from './orientation';
import { layOut } from './scene';
import { DEFAULT_STYLE } from './style';

/** One undo step. It is handed the collage and the strip, and returns the changed collage. */
export type Edit = (content: Content) => Collage;

export const blankCollage = (
  { layout, aspect, fit, style }: Preset,
  spacingPx: number,
): Collage => ({
  layout,
  aspect,
  fit,
  style: { ...DEFAULT_STYLE, spacingPx, ...style },
  cells: Array<null>(countCells(layout)).fill(null),
});

export const newPlacement = (photoId: string): Placement => ({
  photoId,
  framing: CENTRED,
  ...UPRIGHT,
  showWhole: false,
});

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
      ? withCell(collage, cell, newPlacement(photoId))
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

export const changeStyle =
  (changes: Partial<Style>): Edit =>
  ({ collage }) => ({ ...collage, style: { ...collage.style, ...changes } });

/** Fills the layout's cells in order, from the collage's own unless given others, and drops the rest. */
export const changeLayout =
  (layout: Layout, from?: Collage['cells']): Edit =>
  ({ collage }) => {
    const kept = from ?? collage.cells;
    const cells = Array.from({ length: countCells(layout) }, (_, index) => kept[index] ?? null);
    return { ...collage, layout, cells };
  };

export const autoPlace: Edit = (content) => {
  const waiting = unplacedPhotos(content).map(({ id }) => newPlacement(id));
  const cells = content.collage.cells.map((placement) => placement ?? waiting.shift() ?? null);
  return { ...content.collage, cells };
};

const changePlacement =
  (cell: number, change: (placement: Placement) => Placement): Edit =>
  ({ collage }) => {
    const placement = collage.cells[cell];
    if (!placement) return collage;
    const next = change(placement);
    return withCell(collage, cell, { ...next, framing: rounded(next.framing) });
  };

export const rotate = (cell: number): Edit => changePlacement(cell, rotated);

export const flip = (cell: number): Edit => changePlacement(cell, mirrored);

export const toggleShowWhole = (cell: number): Edit =>
  changePlacement(cell, (placement) => ({ ...placement, showWhole: !placement.showWhole }));

const FINEST_LONG_EDGE = 4096;

/** A framing that shows the same part of the photo as before is no change. */
export const reframe =
  (cell: number, framing: Framing): Edit =>
  (content) => {
    const next = changePlacement(cell, (placement) => ({ ...placement, framing }))(content);
    const regions = (collage: Collage): Rect[] =>
      layOut({ ...content, collage }, FINEST_LONG_EDGE).pictures.map(({ region }) => region);
    return equal(regions(next), regions(content.collage)) ? content.collage : next;
  };
