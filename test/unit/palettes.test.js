import { PALETTES } from '@/constants/palettes';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const GROUNDS = ['background', 'surface', 'stage', 'canvas'];
const NEEDS = [
  [4.5, ['text', 'muted', 'accent', 'danger'], [...GROUNDS, 'fill', 'tint', 'dangerTint']],
  [4.5, ['text'], ['raised']],
  [4.5, ['onAccent'], ['accent']],
  [4.5, ['onInverse', 'accentOnInverse'], ['inverse']],
  [3, ['outline'], GROUNDS],
];

test.each(Object.entries(PALETTES))('%s has 4.5:1 for text and 3:1 for outlines', (_, colors) => {
  const contrast = (ink, ground) =>
    Math.exp(Math.abs(Math.log(luminance(colors[ink]) / luminance(colors[ground]))));
  const weak = NEEDS.flatMap(([least, inks, grounds]) =>
    inks.flatMap((ink) =>
      grounds
        .filter((ground) => !(contrast(ink, ground) >= least))
        .map((ground) => `${ink} on ${ground}`),
    ),
  );
  expect(weak).toEqual([]);
});
