import { nat, sample, tuple } from 'fast-check';

import {
  autoPlace,
  blankCollage,
  changeFit,
  changeLayout,
  changeStyle,
  clear,
  flip,
  place,
  reframe,
  rotate,
  swap,
  toggleShowWhole,
} from '@/collage/edits';
import { GRID_PRESETS, gridLayout } from '@/collage/grid';
import { countCells } from '@/collage/layout';
import { FITS } from '@/collage/model';
import {
  applyEdit,
  collageOf,
  contentOf,
  fillSlot,
  importLimit,
  openWorkspace,
  redo,
  removePhoto,
  reserveSlots,
  purgeSlot,
  stripOf,
  undo,
} from '@/collage/workspace';

const photo = (id) => ({ id, width: 4000, height: 3000 });
const ids = (count, prefix = 'p') => Array.from({ length: count }, (_, index) => prefix + index);
const start = (count) =>
  openWorkspace({
    collage: blankCollage(
      { layout: gridLayout({ rows: 2, cols: 3 }), aspect: '1:1', fit: 'crop' },
      12,
    ),
    photos: ids(count).map(photo),
  });
const edited = (workspace, ...edits) => edits.reduce((w, edit) => applyEdit(w, edit), workspace);
const cellsOf = (workspace) => collageOf(workspace).cells.map((cell) => cell?.photoId ?? null);
const imported = (workspace, id) => fillSlot(reserveSlots(workspace, [id]), photo(id));

test('an edit that changes nothing is no step, and keeps the redo stack', () => {
  const workspace = undo(edited(start(2), place(0, 'p0'), place(1, 'p1')));
  const noRoomToMove = reframe(0, { x: 0.5, y: 0.9, zoom: 1 });
  const idle = [
    place(0, 'p0'),
    place(1, 'nobody'),
    clear(3),
    swap(2, 3),
    swap(0, 99),
    changeFit('crop'),
    noRoomToMove,
  ];
  expect(edited(workspace, ...idle)).toBe(workspace);
  expect(edited(workspace, clear(0)).history.future).toEqual([]);
});

test('a run of edits under one key is one step, and none if it ends where it began', () => {
  const zoom = (w, by, key = 'zoom') => applyEdit(w, reframe(0, { x: 0.5, y: 0.5, zoom: by }), key);
  const placed = edited(start(1), place(0, 'p0'));
  const run = zoom(zoom(zoom(placed, 2), 3), 4);
  expect(contentOf(undo(run))).toEqual(contentOf(placed));
  expect(zoom(run, 1).history).toMatchObject({ past: placed.history.past, future: [] });
  expect(zoom(run, 2, 'other').history.past).toHaveLength(3);
  expect(zoom(redo(undo(run)), 2).history.past).toHaveLength(3);
});

test('fifty steps are kept, and the oldest dropped', () => {
  let workspace = edited(start(36), ...ids(60).map((_, step) => place(0, `p${step % 36}`)));
  for (let step = 0; step < 60; step += 1) workspace = undo(workspace);
  expect(workspace.history.future).toHaveLength(50);
  expect(cellsOf(workspace)[0]).toBe('p9');
});

test('Auto-place fills the empty cells with the unplaced photos, in order, as one step', () => {
  const workspace = edited(start(4), place(1, 'p2'), autoPlace);
  expect(cellsOf(workspace)).toEqual(['p0', 'p2', 'p1', 'p3', null, null]);
  expect(workspace.history.past).toHaveLength(2);
});

test('a layout change keeps cells by index, and Undo brings back those it dropped', () => {
  const to = (rows, cols) => changeLayout(gridLayout({ rows, cols }));
  const full = edited(start(6), autoPlace);
  expect(cellsOf(edited(full, to(3, 2)))).toEqual(ids(6));
  expect(cellsOf(edited(full, to(1, 2)))).toEqual(ids(2));
  expect(contentOf(undo(edited(full, to(1, 2))))).toEqual(contentOf(full));
});

test('Undo never takes away a later import', () => {
  expect(stripOf(undo(imported(edited(start(1), autoPlace), 'new'))).map(({ id }) => id)).toEqual([
    'p0',
    'new',
  ]);
});

test("an import that needs a removed photo's place makes the oldest removal final", () => {
  const removed = ['p0', 'p1'].reduce(removePhoto, edited(start(36), place(0, 'p0')));
  expect(importLimit(removed)).toBe(2);
  const undone = undo(imported(removed, 'new'));
  expect(stripOf(undone).map(({ id }) => id)).toEqual([...ids(36).slice(1), 'new']);
  expect(undone.history.past).toEqual([]);
});

test('an import that fails makes no removal final', () => {
  const removed = removePhoto(start(36), 'p0');
  expect(purgeSlot(reserveSlots(removed, ['bad']), 'bad')).toEqual(removed);
});

test('10,000 random edits keep every promise', () => {
  const among = (list, number) => list[number % list.length];
  const pending = (w, a) =>
    among(
      w.slots.filter((slot) => !slot.photo),
      a,
    )?.id;
  const moves = [
    (w, a, b) => applyEdit(w, place(a % 12, among(w.slots, b)?.id)),
    (w, a) => applyEdit(w, clear(a % 12)),
    (w, a, b) => applyEdit(w, swap(a % 12, b % 12)),
    (w, a) => applyEdit(w, changeFit(among(FITS, a))),
    (w, a, b) => applyEdit(w, changeLayout(gridLayout(among(GRID_PRESETS, a + b)))),
    (w, a) => applyEdit(w, changeStyle({ spacingPx: a % 121 })),
    (w, a, b) => applyEdit(w, among([rotate, flip, toggleShowWhole], b)(a % 12), `cell ${a % 2}`),
    (w, a, b) =>
      applyEdit(w, reframe(a % 12, { x: (a % 11) / 10, y: (b % 11) / 10, zoom: 1 + (b % 4) })),
    (w) => applyEdit(w, autoPlace),
    (w, a) => removePhoto(w, among(w.slots, a)?.id),
    (w, a, b, step) => reserveSlots(w, ids(a % 15, `${step}-`)),
    (w, a) => fillSlot(w, photo(pending(w, a))),
    (w, a) => purgeSlot(w, pending(w, a)),
    undo,
    undo,
    redo,
  ];

  let workspace = start(30);
  let stepsWithFullStrip = 0;
  sample(tuple(nat(), nat(), nat()), { seed: 36, numRuns: 10_000, unbiased: true }).forEach(
    ([move, a, b], step) => {
      workspace = among(moves, move)(workspace, a, b, step);
      const content = contentOf(workspace);
      const { layout, cells } = content.collage;
      expect(cells).toHaveLength(countCells(layout));
      expect(
        cells.filter((cell) => cell && !content.photos.some(({ id }) => id === cell.photoId)),
      ).toEqual([]);
      expect(stripOf(workspace).length).toBeLessThanOrEqual(36);
      if (stripOf(workspace).length === 36) stepsWithFullStrip += 1;
      if (workspace.history.past.length === 0) return;
      expect(contentOf(undo(workspace))).not.toEqual(content);
      expect(contentOf(redo(undo(workspace)))).toEqual(content);
    },
  );
  expect(stepsWithFullStrip).toBeGreaterThan(1000);
});
