import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 40;

/** Characters as people count them: an emoji is one, however many code points it has. */
export const nameLength = (name: string): number => countGraphemes(name.trim());

export function nameProblem(name: string): 'empty' | 'long' | null {
  const length = nameLength(name);
  if (length === 0) return 'empty';
  return length > MAX_NAME_LENGTH ? 'long' : null;
}

const comparable = (name: string): string => name.trim().toLowerCase();

/** The name itself if it is free, otherwise with the first free suffix of " (2)", " (3)"… */
export function uniqueName(wanted: string, others: readonly string[]): string {
  const taken = new Set(others.map(comparable));
  let name = wanted.trim();
  // A year, as in "Rome (2026)", is part of the name and not a suffix of ours.
  const stem = [...splitGraphemes(name.replace(/ \(\d{1,3}\)$/, ''))];
  for (let copy = 2; taken.has(comparable(name)); copy += 1) {
    const suffix = ` (${copy})`;
    const kept = stem.slice(0, MAX_NAME_LENGTH - suffix.length);
    name = kept.join('').trimEnd() + suffix;
  }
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
