import { isProject, type Reading } from '@/collage/record';

import { isStale, type Pair } from './records';
import type { Recovery, Shelf } from './types';

const timeOf = ({ updatedAt }: Reading): number => (updatedAt ? Date.parse(updatedAt) : 0);
const newestFirst = (a: Reading, b: Reading): number => timeOf(b) - timeOf(a);

function draftOf({ draft, recovery }: Pair): Reading[] {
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

export const shelfOf = (pairs: Pair[]): Shelf => ({
  drafts: pairs.flatMap(draftOf).sort(newestFirst),
  recoveries: pairs.flatMap(recoveryOf).sort((a, b) => newestFirst(a.project, b.project)),
});
