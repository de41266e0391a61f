import type { Project } from '@/collage/model';
import type { ParsedRecord } from '@/collage/record';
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

export interface StoredProject {
  draft: ParsedRecord | null;
  recovery: Recovery | null;
  /** Why the draft's unsaved work cannot be opened, if an update or a later read might open it. */
  recoveryProblem: 'newer' | 'unreadable' | null;
}

export type ReportProgress = (done: number, total: number) => void;

/** Everything the app keeps. A call that fails rejects with a `Failure` and leaves each draft as it was. */
export interface Storage {
  loadSettings(): Promise<Settings>;
  saveSettings(changes: Partial<Settings>): Promise<void>;

  list(): Promise<DraftListing>;
  find(id: string): Promise<StoredProject>;
  /**
   * Writes one record and copies no photo. A name that is taken gets a suffix. Resolves with null
   * if `signal` aborts before the write begins.
   */
  save(project: Project, name: string, signal?: AbortSignal): Promise<Project | null>;
  rename(id: string, name: string): Promise<Project>;
  duplicate(id: string, report?: ReportProgress): Promise<Project>;
  remove(id: string): Promise<void>;
  removeAll(report?: ReportProgress): Promise<void>;

  keepRecovery(project: Project): Promise<void>;
  dropRecovery(id: string): Promise<void>;

  /** Shields an open project from tidying. The returned function lets go, and tidies it. */
  hold(id: string): () => Promise<void>;
  /** Removes the files that nothing refers to. It never fails. */
  tidy(): Promise<void>;
}
