import { blankCollage } from '@/collage/edits';
import type { Content, Preset, Project } from '@/collage/model';
import { newProject } from '@/collage/project';
import type { Renditions } from '@/collage/renditions';
import type { PickedPhoto } from '@/services/types';

import type { Runtime } from '../runtime';

/** What an editor starts from. */
export interface SessionInit {
  project: Project;
  /** What unsaved changes are measured against. Null for recovered work that was never saved. */
  saved: Content | null;
  /** Each photo's files by its id; null if they are missing. */
  uris: Record<string, Renditions | null>;
  /** Photos to import straight away. */
  picked?: PickedPhoto[];
}

export function openNew({ system, settings }: Runtime, preset: Preset): SessionInit {
  const collage = blankCollage(preset, settings.getState().settings.spacingPx);
  const project = newProject(system.newId(), system.now(), collage);
  return { project, saved: project, uris: {} };
}

export async function openStored(
  { storage }: Runtime,
  project: Project,
  saved: Content | null,
): Promise<SessionInit> {
  const located = await Promise.all(
    project.photos.map(
      async (photo) => [photo.id, await storage.locatePhoto(project.id, photo)] as const,
    ),
  );
  return { project, saved, uris: Object.fromEntries(located) };
}
