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

const temporaryProblem = (record: ParsedRecord): StoredProject['recoveryProblem'] =>
  isProject(record) || record.problem === 'damaged' ? null : record.problem;

export function storedProjectOf(pair: Pair): StoredProject {
  const { draft, recovery } = pair;
  return {
    draft: draftOf(pair),
    recovery: recoveryOf(pair)[0] ?? null,
    recoveryProblem: draft && recovery && (temporaryProblem(recovery) ?? temporaryProblem(draft)),
  };
}

export const listingOf = (pairs: Pair[]): DraftListing => ({
  drafts: pairs.flatMap((pair) => draftOf(pair) ?? []).sort(newestFirst),
  recoveries: pairs.flatMap(recoveryOf).sort((a, b) => newestFirst(a.project, b.project)),
});
