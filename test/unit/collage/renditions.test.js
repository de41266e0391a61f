import {
  limitDecodeEdge,
  previewSize,
  thumbSize,
  tileDecodeEdge,
  tileRegion,
  uprightSize,
} from '@/collage/renditions';

const size = (width, height) => ({ width, height });

test.each([
  [size(4000, 3000), size(1440, 1080), size(267, 200)],
  [size(12000, 1000), size(6000, 500), size(1732, 144)],
  [size(68, 68), size(68, 68), size(68, 68)],
  [size(1, 30000), size(1, 8192), size(1, 8192)],
])('%j has the preview %j and the thumbnail %j', (photo, preview, thumb) => {
  expect([previewSize(photo), thumbSize(photo)]).toEqual([preview, thumb]);
});

test.each([
  ['right', size(4032, 3023), size(1440, 1080), size(4032, 3023)],
  ['turned', size(4032, 3024), size(1080, 1440), size(3024, 4032)],
  ['wrong', size(4000, 4000), size(1000, 500), size(4000, 2000)],
  ['silent', null, size(2160, 1620), size(2160, 1620)],
])(
  'proportions come from the decoded picture when the picker is %s',
  (_, reported, decoded, upright) => {
    expect(uprightSize(reported, decoded)).toEqual(upright);
  },
);

test.each([
  ['only as much as the tile needs', size(4000, 3000), size(2250, 3000), size(750, 1000), 1334],
  ['a 50 MP photo whole at 4×', size(8160, 6144), size(1536, 1536), size(4096, 4096), 8160],
  ['a 108 MP photo at a half', size(12000, 9000), size(2250, 2250), size(4096, 4096), 6000],
  ['a 200 MP photo at a half', size(16320, 12240), size(3060, 3060), size(4096, 4096), 8160],
  ['a 240 MP photo at a quarter', size(20000, 12000), size(3000, 3000), size(4096, 4096), 5000],
])('a tile decodes %s', (_, photo, region, rect, edge) => {
  expect(limitDecodeEdge(photo, tileDecodeEdge({ photo, region, rect }), 52e6)).toBe(edge);
});

test('a region within a pixel of its tile is cut without resampling', () => {
  const picture = {
    photo: size(4000, 3000),
    region: { x: 875, y: 0, ...size(2250, 3000) },
    rect: size(750, 1000),
  };
  expect(tileRegion(picture, size(1334, 1001))).toEqual({ x: 292, y: 0, ...size(750, 1000) });
});
