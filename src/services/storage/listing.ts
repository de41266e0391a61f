import { isProject, type ParsedRecord } from '@/collage/record';

import { isStale, type Pair } from './records';
import type { Recovery, DraftListing } from './types';

const timeOf = ({ updatedAt }: ParsedRecord): number => (updatedAt ? Date.parse(updatedAt) : 0);
const newestFirst = (a: ParsedRecord, b: ParsedRecord): number => timeOf(b) - timeOf(a);

function draftOf({ draft, recovery }: Pair): ParsedRecord[] {
  if (!recovery || isProject(recovery)) return draft ? [draft] : [];
  // A lone recovery record that cannot be opened is listed as a draft, so that it can be deleted.
  if (!draft) return [recovery];
  if (recovery.problem === 'damaged') return [draft];
  // Editing the draft would overwrite work that a newer version, or a later read, could open.
  return [{ ...recovery, name: draft.name, updatedAt: draft.updatedAt }];
}

function recoveryOf(pair: Pair): Recovery[] {
  const { draft, recovery } = pair;
  if (!isProject(recovery) || isStale(pair)) return [];
  if (isProject(draft)) return [{ project: { ...recovery, name: draft.name }, saved: draft }];
  // Saving it must not replace a draft that a newer version, or a later read, could open.
  return !draft || draft.problem === 'damaged' ? [{ project: recovery, saved: null }] : [];
}

export const listingOf = (pairs: Pair[]): DraftListing => ({
  drafts: pairs.flatMap(draftOf).sort(newestFirst),
  recoveries: pairs.flatMap(recoveryOf).sort((a, b) => newestFirst(a.project, b.project)),
});
