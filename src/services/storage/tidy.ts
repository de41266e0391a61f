import type { Project } from '@/collage/model';
import { holdsWork } from '@/collage/project';
import { isProject } from '@/collage/record';
import { renditionNames } from '@/collage/renditions';

import type { Files } from '../types';
import { isStale, type Records } from './records';

export const fileNamesOf = ({ photos }: Project): string[] =>
  photos.flatMap((photo) => Object.values(renditionNames(photo)));

/** Removes what a project no longer needs. In any doubt about its records, it touches nothing. */
export async function tidyProject(records: Records, files: Files, id: string): Promise<void> {
  const pair = await records.read(id);
  const { draft, recovery } = pair;
  if ((draft && !isProject(draft)) || (recovery && !isProject(recovery))) return;

  const kept = draft ? [draft] : [];
  // A record with no work in it still says which project to reopen after an interrupted pick.
  if (recovery && !isStale(pair) && (holdsWork(recovery, draft) || recovery.pending?.picking))
    kept.push(recovery);
  else if (recovery) await records.erase('recovery', id);

  if (kept.length === 0) {
    // A key that is listed but reads as nothing is a failed read, not a deleted project.
    if (!(await records.ids()).includes(id)) await files.removeFolder(id);
    return;
  }
  const needed = new Set(kept.flatMap(fileNamesOf));
  for (const name of await files.list(id)) {
    if (!needed.has(name)) await files.remove(id, name);
  }
}
