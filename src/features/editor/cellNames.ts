import { gridOf } from '@/collage/grid';
import { cellAreas } from '@/collage/layout';
import type { Layout } from '@/collage/model';
import { stripOf } from '@/collage/workspace';
import { t } from '@/i18n';
import { shownCollage, type EditorState } from '@/stores/editor/state';

const SIDE = 1000;

/** Which edge of the canvas a cell touches along one axis. One that touches both needs no word. */
function sideOf(start: number, length: number): ('start' | 'middle' | 'end')[] {
  if (start === 0) return length === SIDE ? [] : ['start'];
  return [start + length === SIDE ? 'end' : 'middle'];
}

/** "row 2, column 1" for each cell of a grid, and "middle left" in any other layout. */
function placesIn(layout: Layout): string[] {
  const cols = gridOf(layout)?.cols;
  return cellAreas(layout, { x: 0, y: 0, width: SIDE, height: SIDE }).map(
    ({ x, y, width, height }, index) =>
      cols
        ? t('cell.inGrid', { row: Math.floor(index / cols) + 1, col: (index % cols) + 1 })
        : [
            ...sideOf(y, height).map((side) => t(`cell.down.${side}`)),
            ...sideOf(x, width).map((side) => t(`cell.across.${side}`)),
          ].join(' '),
  );
}

/** What a screen reader says of each cell on the canvas. */
export function cellNames(state: Pick<EditorState, 'workspace' | 'preview' | 'uris'>): string[] {
  const { layout, cells } = shownCollage(state);
  const strip = stripOf(state.workspace).map(({ id }) => id);
  const describe = (photoId: string): string =>
    state.uris[photoId] === null
      ? t('cell.missing')
      : t('cell.photo', { photo: strip.indexOf(photoId) + 1 });
  return placesIn(layout).map((place, index) => {
    const placement = cells[index];
    return t('cell.name', {
      cell: index + 1,
      place,
      holds: placement ? describe(placement.photoId) : t('cell.empty'),
    });
  });
}
