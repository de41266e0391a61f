import { exportName, nameProblem, uniqueName } from '@/collage/names';
import { captionOf } from '@/features/drafts/labels';

const FAMILY = '👨‍👩‍👧';

test.each([
  [' Trip ', [], 'Trip'],
  ['trip', ['TRIP '], 'trip (2)'],
  ['Trip', ['Trip', 'Trip (2)'], 'Trip (3)'],
  ['Trip (2)', ['Trip (2)'], 'Trip (3)'],
  ['Rome (2026)', ['Rome (2026)'], 'Rome (2026) (2)'],
  ['Room (101)', ['Room (101)', 'Room'], 'Room (101) (2)'],
  ['Room (1)', ['Room (1)'], 'Room (1) (2)'],
  ['Trip (12)', ['Trip (11)', 'Trip (12)'], 'Trip (13)'],
  ['x'.repeat(40), ['x'.repeat(40)], `${'x'.repeat(36)} (2)`],
  [FAMILY.repeat(40), [FAMILY.repeat(40)], `${FAMILY.repeat(36)} (2)`],
])('the name %j among %j becomes %j', (wanted, others, name) => {
  expect(uniqueName(wanted, others)).toBe(name);
});

test('a name has 1 to 40 characters once trimmed', () => {
  expect(['  ', 'a', ` ${FAMILY.repeat(40)} `, 'a'.repeat(41)].map(nameProblem)).toEqual([
    'empty',
    null,
    null,
    'long',
  ]);
});

test.each(['\u200b', '\u200d \u2060', '\u3164', '\u2800\ufe0f', '\u{e0020}\u202e'])(
  'the invisible name %j is empty',
  (name) => {
    expect([nameProblem(name), nameProblem(`${name}a`)]).toEqual(['empty', null]);
  },
);

test('an export is named in local time, and takes the next free second', () => {
  const time = new Date(2026, 11, 31, 23, 59, 59);
  expect(exportName(time, new Set())).toBe('grid_20261231_235959.jpg');
  expect(exportName(time, new Set(['grid_20261231_235959.jpg']))).toBe('grid_20270101_000000.jpg');
});

const DAY = 24 * 60;

test.each([
  [-5, 'Just now'],
  [2, '2 min ago'],
  [60, '1 hour ago'],
  [23 * 60, '23 hours ago'],
  [30 * 60, 'Yesterday'],
  [40 * 60, '2 days ago'],
  [8 * DAY, 'Last week'],
  [15 * DAY, '2 weeks ago'],
  [31 * DAY, 'Last month'],
  [364 * DAY, '11 months ago'],
  [800 * DAY, '2 years ago'],
])('%i minutes before noon is "%s"', (minutes, caption) => {
  const noon = new Date(2027, 0, 7, 12);
  expect(captionOf({ updatedAt: new Date(noon - minutes * 60_000).toISOString() }, noon)).toBe(
    caption,
  );
});
