import type { Photo, Project } from '@/collage/model';
import type { ParsedRecord } from '@/collage/record';
import type { Renditions } from '@/collage/renditions';
import type { Settings } from '@/collage/settings';

export interface Recovery {
  project: Project;
  /** The draft that it is a change to, if there is one. */
  saved: Project | null;
}

export interface DraftListing {
  /** Newest first, those that cannot be opened included. */
  drafts: ParsedRecord[];
  /** Unsaved work, newest first. */
  recoveries: Recovery[];
}

/** Everything the app keeps. A call that fails rejects with a `Failure` and leaves the earlier state. */
export interface Storage {
  loadSettings(): Promise<Settings>;
  saveSettings(changes: Partial<Settings>): Promise<void>;

  list(): Promise<DraftListing>;
  /** The listing of one project. */
  find(id: string): Promise<DraftListing>;
  /** Writes one record and copies no photo. A name that is taken gets a suffix. */
  save(project: Project, name: string): Promise<Project>;
  rename(id: string, name: string): Promise<Project>;
  duplicate(id: string): Promise<Project>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;

  keepRecovery(project: Project): Promise<void>;
  dropRecovery(id: string): Promise<void>;

  /** Where a photo's files are, or null if any is missing. */
  locatePhoto(projectId: string, photo: Photo): Promise<Renditions | null>;
  locateThumb(projectId: string, photo: Photo): Promise<string | null>;

  /** Shields an open project from tidying. The returned function lets go, and tidies it. */
  hold(id: string): () => Promise<void>;
  /** Removes the files that nothing refers to. It never fails. */
  tidy(): Promise<void>;
}
