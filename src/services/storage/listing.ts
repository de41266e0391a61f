import { isProject, type ParsedRecord } from '@/collage/record';

import { isStale, type Pair } from './records';
import type { Recovery, DraftListing, StoredProject } from './types';

const timeOf = ({ updatedAt }: ParsedRecord): number => (updatedAt ? Date.parse(updatedAt) : 0);
const newestFirst = (a: ParsedRecord, b: ParsedRecord): number => timeOf(b) - timeOf(a);

/** A lone recovery record that cannot be opened is listed as a draft, so that it can be deleted. */
const draftOf = ({ draft, recovery }: Pair): ParsedRecord | null =>
  draft ?? (isProject(recovery) ? null : recovery);

function recoveryOf(pair: Pair): Recovery[] {
  const { draft, recovery } = pair;
  if (!isProject(recovery) || isStale(pair)) return [];
  if (isProject(draft)) return [{ project: { ...recovery, name: draft.name }, saved: draft }];
  // Saving it must not replace a draft that a newer version, or a later read, could open.
  return !draft || draft.problem === 'damaged' ? [{ project: recovery, saved: null }] : [];
}

export const storedProjectOf = (pair: Pair): StoredProject => ({
  draft: draftOf(pair),
  recovery: recoveryOf(pair)[0] ?? null,
  recoveryProblem:
    pair.draft && pair.recovery && !isProject(pair.recovery) && pair.recovery.problem !== 'damaged'
      ? pair.recovery.problem
      : null,
});

export const listingOf = (pairs: Pair[]): DraftListing => ({
  drafts: pairs.flatMap((pair) => draftOf(pair) ?? []).sort(newestFirst),
  recoveries: pairs.flatMap(recoveryOf).sort((a, b) => newestFirst(a.project, b.project)),
});
