import {
  autoPlace,
  blankCollage,
  changeLayout,
  clear,
  reframe,
  rotate,
  swap,
} from '@/collage/edits';
import {
  changeAspect,
  closeGaps,
  makeRoom,
  placementsToFit,
  suggestionsFor,
} from '@/collage/fitting';
import { gridLayout } from '@/collage/grid';

import { upTo } from '../../support/arbitraries';

const after = (count, grid, ...edits) =>
  edits.reduce((content, edit) => ({ ...content, collage: edit(content) }), {
    collage: blankCollage({ layout: gridLayout(grid), aspect: '1:1', fit: 'crop' }, 12),
    photos: upTo(count).map((id) => ({ id, width: 2000, height: 1000 })),
  });
const idsIn = (cells) => cells.map((cell) => cell?.photoId);
const NINE = { rows: 3, cols: 3 };
const TWO = { rows: 1, cols: 2 };

test('Close the gaps keeps the order, and framing follows its photo', () => {
  const framing = { x: 0, y: 0.5, zoom: 2 };
  const { cells } = after(6, NINE, autoPlace, reframe(4, framing), clear(1), closeGaps).collage;
  expect(idsIn(cells)).toEqual([1, 3, 4, 5, 6]);
  expect(cells[3].framing).toEqual(framing);
});

test('Make room places every photo, unless there are more than twelve', () => {
  expect(idsIn(after(12, TWO, autoPlace, makeRoom).collage.cells)).toEqual(upTo(12));
  expect(idsIn(after(13, TWO, autoPlace, makeRoom).collage.cells)).toEqual([1, 2]);
});

test("suggestions are for the placed photos, or the strip's first twelve", () => {
  expect(idsIn(placementsToFit(after(20, TWO)))).toEqual(upTo(12));
  expect(idsIn(placementsToFit(after(20, TWO, autoPlace)))).toEqual([1, 2]);
  expect(suggestionsFor(after(0, TWO), '1:1')).toEqual([]);
});

test('they go by the turned shape of each photo', () => {
  const directionAfter = (...edits) =>
    after(2, TWO, autoPlace, ...edits, closeGaps).collage.layout.direction;
  expect([directionAfter(), directionAfter(rotate(0), rotate(1))]).toEqual(['column', 'row']);
});

test('a suggested layout is still known for one after a swap and a turn', () => {
  const tall = after(7, NINE, autoPlace, closeGaps, rotate(0), swap(0, 3), changeAspect('9:16'));
  expect(tall.collage.layout).toEqual(suggestionsFor(tall, '9:16')[0].layout);
});

test('a suggested layout follows the aspect, and a grid or a layout of the user’s own stays', () => {
  const wide = after(7, NINE, autoPlace, closeGaps, changeAspect('16:9'));
  expect(wide.collage.layout).toEqual(suggestionsFor(wide, '16:9')[0].layout);
  const own = { direction: 'row', weights: [7, 2], parts: ['cell', 'cell'] };
  for (const layout of [own, gridLayout({ rows: 2, cols: 1 })])
    expect(
      after(2, TWO, autoPlace, changeLayout(layout), changeAspect('16:9')).collage,
    ).toMatchObject({ layout, aspect: '16:9' });
});
