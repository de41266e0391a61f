import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 40;

/** Characters as people count them: an emoji is one, however many code points it has. */
export const nameLength = (name: string): number => countGraphemes(name.trim());

/** Spaces, controls, joiners, direction marks, fillers, variation selectors and tags. */
const INVISIBLE =
  /^[\s\0-\x1f\x7f-\x9f\xad\u061c\u115f\u1160\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0\ufff0-\ufffb\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}\ufe00-\ufe0f\u17b4-\u17b5\u034f]*$/u;

export function nameProblem(name: string): 'empty' | 'long' | null {
  if (INVISIBLE.test(name)) return 'empty';
  return nameLength(name) > MAX_NAME_LENGTH ? 'long' : null;
}

/** "Trip (2)" is "Trip" and " (2)". */
export function splitSuffix(name: string): { stem: string; suffix: string; copy: number } {
  const [suffix = '', copy = 1] = / \(([1-9]\d{0,3})\)$/.exec(name) ?? [];
  return { stem: name.slice(0, name.length - suffix.length), suffix, copy: Number(copy) };
}

const comparable = (name: string): string => name.trim().toLowerCase();

function withSuffix(stem: string, copy: number): string {
  const suffix = ` (${copy})`;
  const kept = [...splitGraphemes(stem)].slice(0, MAX_NAME_LENGTH - suffix.length);
  return kept.join('').trimEnd() + suffix;
}

/** The name itself if it is free, otherwise with the next free suffix of " (2)", " (3)"… */
export function uniqueName(wanted: string, others: readonly string[]): string {
  const taken = new Set(others.map(comparable));
  let name = wanted.trim();
  const { stem, copy } = splitSuffix(name);
  // In "Room (101)" the number is part of the name, unless there is a "Room (100)" before it.
  const isCopy = (copy > 1 && copy < 10) || taken.has(comparable(withSuffix(stem, copy - 1)));
  const base = isCopy ? stem : name;
  for (let next = isCopy ? copy + 1 : 2; taken.has(comparable(name)); next += 1)
    name = withSuffix(base, next);
  return name;
}

/** `grid_yyyyMMdd_HHmmss.jpg` in local time, for the first second from `time` that is not taken. */
export function exportName(time: Date, taken: ReadonlySet<string>): string {
  const digits = (...parts: number[]): string =>
    parts.map((part) => String(part).padStart(2, '0')).join('');
  const day = digits(time.getFullYear(), time.getMonth() + 1, time.getDate());
  const name = `grid_${day}_${digits(time.getHours(), time.getMinutes(), time.getSeconds())}.jpg`;
  return taken.has(name) ? exportName(new Date(time.getTime() + 1000), taken) : name;
}
