import type { Orientation, Placement, Rect, Size } from './model';

export const UPRIGHT: Orientation = { quarterTurns: 0, flipped: false };

export function turnedSize({ width, height }: Size, { quarterTurns }: Orientation): Size {
  'worklet';
  return quarterTurns % 2 ? { width: height, height: width } : { width, height };
}

/** A quarter turn clockwise as seen, around the point that is framed. */
export function rotated(placement: Placement): Placement {
  const { quarterTurns, flipped, framing } = placement;
  return {
    ...placement,
    // Behind a mirror, the photo has to turn the other way.
    quarterTurns: (quarterTurns + (flipped ? 3 : 1)) % 4,
    framing: { ...framing, x: 1 - framing.y, y: framing.x },
  };
}

/** Mirrored left to right as seen. */
export const mirrored = (placement: Placement): Placement => ({
  ...placement,
  flipped: !placement.flipped,
  framing: { ...placement.framing, x: 1 - placement.framing.x },
});

/** Where a region of a turned and flipped photo lies in the upright one. */
export function uprightRegion(region: Rect, photo: Size, orientation: Orientation): Rect {
  const { quarterTurns, flipped } = orientation;
  const fromRight = turnedSize(photo, orientation).width - region.x - region.width;
  if (flipped)
    return uprightRegion({ ...region, x: fromRight }, photo, { quarterTurns, flipped: false });
  if (quarterTurns === 0) return region;
  const turnedBack = { x: region.y, y: fromRight, width: region.height, height: region.width };
  return uprightRegion(turnedBack, photo, { quarterTurns: quarterTurns - 1, flipped });
}
