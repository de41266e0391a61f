import { canvasSize } from './aspects';
import { cropWindow } from './framing';
import { cellAreas, thinnestOf } from './layout';
import type { Content, Fit, Framing, Layout, Orientation, Photo, Rect, Size } from './model';
import { turnedSize, UPRIGHT, uprightRegion } from './orientation';
import {
  inset,
  scalePixels,
  scaleRect,
  scaleToFit,
  shortEdgeOf,
  snapInside,
  wholeOf,
} from './rect';
import { BACKGROUND_COLORS } from './style';

/** One region of a photo drawn over one rectangle of the canvas. */
export interface Picture extends Orientation {
  cell: number;
  photo: Photo;
  /** How this cell is fitted, which Show whole can make differ from the collage's mode. */
  fit: Fit;
  framing: Framing;
  /** In the pixels of the photo as seen, turned and flipped. */
  region: Rect;
  rect: Rect;
}

/** A collage ready to draw. The editor, its touches, Home and the export all work from this. */
export interface Scene {
  size: Size;
  background: string;
  layout: Layout;
  /** The canvas inside its margin. */
  frame: Rect;
  spacing: number;
  radius: number;
  /** Each cell with its half of the gaps around it. */
  areas: Rect[];
  cells: Rect[];
  pictures: Picture[];
}

/** The widest gap that leaves every cell half of its area's width and height. */
export const spacingLimit = (areas: readonly Rect[]): number => Math.floor(thinnestOf(areas) / 2);

export const radiusIn = (rect: Size, radius: number): number =>
  Math.min(radius, shortEdgeOf(rect) / 2);

type Cells = Pick<Scene, 'layout' | 'frame' | 'spacing' | 'areas' | 'cells'>;

/** Every gap is exactly the spacing, the border half of it, and spacing 0 leaves no seam. */
export function placeCells(layout: Layout, frame: Rect, spacing: number): Cells {
  const areas = cellAreas(layout, frame);
  const cells = areas.map((area) => inset(area, Math.floor(spacing / 2), Math.ceil(spacing / 2)));
  return { layout, frame, spacing, areas, cells };
}

/** The frame in which cells with this spacing come to exactly `border` from a canvas's edges. */
export const frameFor = (size: Size, border: number, spacing: number): Rect =>
  inset(wholeOf(size), border - Math.floor(spacing / 2), border - Math.ceil(spacing / 2));

function rectIn(cell: Rect, fit: Fit, region: Size): Rect {
  if (fit !== 'fit') return cell;
  const size = scalePixels(region, scaleToFit(region, cell));
  const x = cell.x + Math.floor((cell.width - size.width) / 2);
  const y = cell.y + Math.floor((cell.height - size.height) / 2);
  return { x, y, ...size };
}

/** A collage in whole export pixels. `auto` is the colour that the Auto background stands for. */
export function layOut(
  { collage, photos }: Content,
  longEdge: number,
  auto = BACKGROUND_COLORS.white,
): Scene {
  const { layout, style } = collage;
  const size = canvasSize(collage.aspect, longEdge);
  const pixels = (percent: number): number => Math.round((shortEdgeOf(size) * percent) / 100);
  const frame = inset(wholeOf(size), pixels(style.marginPercent));
  const spacing = Math.min(style.spacingPx, spacingLimit(cellAreas(layout, frame)));
  const placed = placeCells(layout, frame, spacing);

  const pictures = placed.cells.flatMap((bounds, cell): Picture[] => {
    const placement = collage.cells[cell];
    const photo = photos.find(({ id }) => id === placement?.photoId);
    if (!placement || !photo) return [];
    const { framing, quarterTurns, flipped, showWhole } = placement;
    const fit = collage.fit === 'crop' && showWhole ? 'fit' : collage.fit;
    const seen = turnedSize(photo, placement);
    const region =
      fit === 'crop'
        ? snapInside(scaleRect(cropWindow(seen, bounds, framing), seen.width, seen.height), seen)
        : wholeOf(seen);
    return [
      {
        cell,
        photo,
        quarterTurns,
        flipped,
        fit,
        framing,
        region,
        rect: rectIn(bounds, fit, region),
      },
    ];
  });

  const background = style.background === 'auto' ? auto : BACKGROUND_COLORS[style.background];
  return { ...placed, size, background, radius: pixels(style.cornerPercent), pictures };
}

/** The scene in the whole pixels of a smaller canvas. Its gaps stay equal, and none is rounded away. */
export function resizeScene(scene: Scene, scale: number): Scene {
  const visible = (length: number): number => length && Math.max(1, Math.round(length * scale));
  const size = scalePixels(scene.size, scale);
  const spacing = visible(scene.spacing);
  const frame = frameFor(size, visible(scene.frame.x + scene.spacing / 2), spacing);
  const placed = placeCells(scene.layout, frame, spacing);
  const pictures = scene.pictures.map((picture) => ({
    ...picture,
    rect: rectIn(placed.cells[picture.cell] ?? frame, picture.fit, picture.region),
  }));
  return { ...scene, ...placed, size, radius: scene.radius * scale, pictures };
}

/** The scene in points, each of its pixels on one of the screen's. */
export function toPoints(scene: Scene, pixelRatio: number): Scene {
  const convert = (rect: Rect): Rect => scaleRect(rect, 1 / pixelRatio);
  return {
    ...scene,
    size: { width: scene.size.width / pixelRatio, height: scene.size.height / pixelRatio },
    frame: convert(scene.frame),
    spacing: scene.spacing / pixelRatio,
    radius: scene.radius / pixelRatio,
    areas: scene.areas.map(convert),
    cells: scene.cells.map(convert),
    pictures: scene.pictures.map((picture) => ({ ...picture, rect: convert(picture.rect) })),
  };
}

/** The picture before it is turned and flipped, which is how it is cut from its photo. */
export const uprightPicture = (picture: Picture): Picture => ({
  ...picture,
  ...UPRIGHT,
  region: uprightRegion(picture.region, picture.photo, picture),
  rect: { ...picture.rect, ...turnedSize(picture.rect, picture) },
});

export const enlargementOf = ({ rect, region }: Picture): number =>
  Math.max(rect.width / region.width, rect.height / region.height);

export const pictureIn = ({ pictures }: Scene, cell: number | null): Picture | undefined =>
  pictures.find((picture) => picture.cell === cell);
