import equal from 'fast-deep-equal';

import type { Collage, Content, Project } from './model';

export function newProject(id: string, now: Date, collage: Collage): Project {
  const time = now.toISOString();
  return { id, name: null, revision: 0, createdAt: time, updatedAt: time, collage, photos: [] };
}

export const sameContent = (a: Content, b: Content): boolean =>
  equal(a.collage, b.collage) && equal(a.photos, b.photos);

/** Whether dropping `unsaved` would lose anything worth offering back. */
export const holdsWork = (unsaved: Project, saved: Content | null): boolean =>
  !!unsaved.pending?.imports || (saved ? !sameContent(unsaved, saved) : unsaved.photos.length > 0);
