import { decodeRecord, encodeRecord } from '@/collage/record';
import { layOut } from '@/collage/scene';

import v1 from '../../fixtures/draft-v1.json';
import v2 from '../../fixtures/draft-v2.json';
import drawnByV1 from '../../fixtures/geometry-v1.json';

const open = (record) => decodeRecord(record.id, JSON.stringify(record));
const AS_PICKED = { quarterTurns: 0, flipped: false, showWhole: false };

test('a version 1 record opens whole, and survives being written as version 2', () => {
  const { version, rows, cols, aspect, fit, spacingPx, assignments, ...about } = v1;
  const [a, b] = v1.photos.map(({ id }) => id);
  const row = { direction: 'row', weights: [1, 1], parts: ['cell', 'cell'] };
  expect(open(v1)).toEqual({
    ...about,
    collage: {
      layout: { direction: 'column', weights: [1, 1], parts: [row, row] },
      aspect: '4:5',
      fit: 'crop',
      style: { background: 'auto', spacingPx: 7, marginPercent: 0, cornerPercent: 0 },
      cells: [
        { photoId: a, framing: { x: 0.4, y: 0, zoom: 1.5 }, ...AS_PICKED },
        null,
        null,
        { photoId: b, framing: { x: 0.5, y: 0.5, zoom: 1 }, ...AS_PICKED },
      ],
    },
  });
  expect(decodeRecord(v1.id, encodeRecord(open(v1)))).toEqual(open(v1));
});

test('version 1 work that was never saved opens too', () => {
  expect(open({ ...v1, name: null, revision: 0 })).toEqual({
    ...open(v1),
    name: null,
    revision: 0,
  });
});

test('version 1 records are drawn as that version drew them, to the pixel', () => {
  expect(drawnByV1).toHaveLength(30);
  for (const { changes, longEdge, cells, pictures } of drawnByV1) {
    const scene = layOut(open({ ...v1, ...changes }), longEdge);
    expect(scene.cells.map(({ x, y, width, height }) => [x, y, width, height])).toEqual(cells);
    expect(scene.pictures).toMatchObject(pictures);
  }
});

test('a version 2 record opens whole, and is written back the same', () => {
  expect(open(v2).collage.cells).toMatchObject([
    { quarterTurns: 1, flipped: true, showWhole: false },
    null,
    { quarterTurns: 0, flipped: false, showWhole: true },
  ]);
  expect(JSON.parse(encodeRecord(open(v2)))).toEqual(v2);
});

const row = (weights, parts = weights.map(() => 'cell')) => ({ direction: 'row', weights, parts });
const nest = (depth) => (depth === 0 ? 'cell' : row([1, depth], ['cell', nest(depth - 1)]));

test('six splits may lie inside one another', () => {
  expect(open({ ...v2, layout: nest(6) }).collage.cells).toHaveLength(7);
});

test.each([
  ['a layout that is too deep', { ...v2, layout: nest(7) }],
  ['a layout a thousand deep', { ...v2, layout: nest(1000) }],
  ['13 cells', { ...v2, layout: row([1, 1], [nest(5), nest(5)].with(0, row(Array(7).fill(1)))) }],
  ['a hundred thousand cells', { ...v2, layout: row(Array(1e5).fill(1)) }],
  ['an empty split', { ...v2, layout: row([]) }],
  ['fewer weights than parts', { ...v2, layout: row([1, 1], ['cell', 'cell', 'cell']) }],
  ...[0, -1, 0.5, null, '1', 1e300, 100].map((weight) => [
    `a weight of ${JSON.stringify(weight)} beside two of 1`,
    { ...v2, layout: row([1, 1, weight]) },
  ]),
  ['a margin of 11%', { ...v2, style: { ...v2.style, marginPercent: 11 } }],
  ['version 1 with a spacing that only version 2 allows', { ...v1, spacingPx: 25 }],
  ['version 1 with an aspect that only version 2 has', { ...v1, aspect: 'a4' }],
])('%s is damaged, and keeps its name', (_, record) => {
  expect(open(record)).toMatchObject({ problem: 'damaged', name: record.name });
});
