import equal from 'fast-deep-equal';

import { canvasSize } from './aspects';
import { changeLayout, newPlacement, timesPlaced, unplacedPhotos, type Edit } from './edits';
import { equalGridOf } from './grid';
import {
  MAX_CELLS,
  type Aspect,
  type Collage,
  type Content,
  type Layout,
  type Photo,
  type Placement,
  type Size,
} from './model';
import { turnedSize } from './orientation';
import { bestLayout, suggestLayouts, type Suggestion } from './suggestions';

/** What a photo is taken for until its size is known. */
export const UNKNOWN_SIZE: Size = { width: 1, height: 1 };

// Not the export's own size, so that a change in Settings changes no suggestion.
const canvasOf = (aspect: Aspect): Size => canvasSize(aspect, 3000);

const placementsOf = ({ cells }: Collage): Placement[] =>
  cells.flatMap((placement) => placement ?? []);

const seenSizes = (placements: Placement[], photos: readonly Photo[]): Size[] =>
  placements.map((placement) =>
    turnedSize(photos.find(({ id }) => id === placement.photoId) ?? UNKNOWN_SIZE, placement),
  );

export const layoutFor = (sizes: Size[], aspect: Aspect): Layout =>
  bestLayout(sizes, canvasOf(aspect));

/** What suggestions are made for: the placed photos, or the strip's first twelve if none is placed. */
export function placementsToFit({ collage, photos }: Content): Placement[] {
  const placed = placementsOf(collage);
  return placed.length > 0 ? placed : photos.slice(0, MAX_CELLS).map(({ id }) => newPlacement(id));
}

export function suggestionsFor(content: Content, aspect: Aspect): Suggestion[] {
  const sizes = seenSizes(placementsToFit(content), content.photos);
  return sizes.length > 0 ? suggestLayouts(sizes, canvasOf(aspect)) : [];
}

/** The suggestion that a collage's layout is, or was before its photos were swapped or turned. */
function suggestionInUse(content: Content): Suggestion | undefined {
  const { collage, photos } = content;
  const inUse = ({ layout }: Suggestion): boolean => equal(layout, collage.layout);
  const cells = photos
    .filter(({ id }) => timesPlaced(collage, id) > 0)
    .map(({ id }) => newPlacement(id));
  return (
    suggestionsFor(content, collage.aspect).find(inUse) ??
    suggestionsFor({ photos, collage: { ...collage, cells } }, collage.aspect).find(inUse)
  );
}

/** A suggested layout is fitted again to the new aspect. A grid, or one resized by hand, stays. */
export const changeAspect =
  (aspect: Aspect): Edit =>
  (content) => {
    const { collage } = content;
    const refits =
      aspect !== collage.aspect && !equalGridOf(collage.layout) && collage.cells.every(Boolean);
    const chosen = refits && suggestionInUse(content);
    if (!chosen) return { ...collage, aspect };
    const offered = suggestionsFor(content, aspect);
    const { layout } = offered.find(({ kind }) => kind === chosen.kind) ?? offered[0] ?? chosen;
    return { ...collage, aspect, layout };
  };

const fitTo = (placements: Placement[], content: Content): Collage =>
  placements.length === 0 || placements.length > MAX_CELLS
    ? content.collage
    : changeLayout(
        layoutFor(seenSizes(placements, content.photos), content.collage.aspect),
        placements,
      )(content);

export const closeGaps: Edit = (content) => fitTo(placementsOf(content.collage), content);

/** Places every photo, the unplaced ones last. */
export const makeRoom: Edit = (content) =>
  fitTo(
    [
      ...placementsOf(content.collage),
      ...unplacedPhotos(content).map(({ id }) => newPlacement(id)),
    ],
    content,
  );
