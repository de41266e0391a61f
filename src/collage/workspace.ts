import { withoutPhoto, type Edit } from './edits';
import { record, rewrite, startHistory, stepBack, stepForward, type History } from './history';
import { MAX_IN_STRIP, MAX_PER_IMPORT, type Collage, type Content, type Photo } from './model';

/** A place in the strip. Its photo is null while it is importing. */
export interface Slot {
  id: string;
  photo: Photo | null;
}

interface Snapshot {
  collage: Collage;
  /** Photos taken out of the strip, oldest removal first. */
  removed: readonly string[];
}

/**
 * A collage being edited. Imports live outside the history, so Undo never takes one away; a
 * removed photo keeps its slot, hidden, so Undo can bring it back.
 */
export interface Workspace {
  slots: readonly Slot[];
  history: History<Snapshot>;
}

export const openWorkspace = ({ collage, photos }: Content): Workspace => ({
  slots: photos.map((photo) => ({ id: photo.id, photo })),
  history: startHistory<Snapshot>({ collage, removed: [] }),
});

export const collageOf = ({ history }: Workspace): Collage => history.present.collage;

export const stripOf = ({ slots, history }: Workspace): Slot[] =>
  slots.filter(({ id }) => !history.present.removed.includes(id));

export const contentOf = (workspace: Workspace): Content => ({
  collage: collageOf(workspace),
  photos: stripOf(workspace).flatMap(({ photo }) => photo ?? []),
});

export const importingIds = ({ slots }: Workspace): string[] =>
  slots.flatMap(({ id, photo }) => (photo ? [] : id));

export const isImporting = (workspace: Workspace): boolean => importingIds(workspace).length > 0;

/** How many photos the next import may take. */
export const importLimit = (workspace: Workspace): number =>
  Math.min(MAX_PER_IMPORT, MAX_IN_STRIP - stripOf(workspace).length);

const withHistory = (workspace: Workspace, history: History<Snapshot>): Workspace =>
  history === workspace.history ? workspace : { ...workspace, history };

export function applyEdit(workspace: Workspace, edit: Edit, mergeKey?: string): Workspace {
  const { history } = workspace;
  const collage = edit(contentOf(workspace));
  return withHistory(workspace, record(history, { ...history.present, collage }, mergeKey));
}

export function removePhoto(workspace: Workspace, id: string): Workspace {
  if (!contentOf(workspace).photos.some((photo) => photo.id === id)) return workspace;
  const { collage, removed } = workspace.history.present;
  const next = { collage: withoutPhoto(collage, id), removed: [...removed, id] };
  return withHistory(workspace, record(workspace.history, next));
}

/** Changes the collage in every step of the history, and so is no step itself. */
export const rewriteCollage = (
  workspace: Workspace,
  change: (collage: Collage) => Collage,
): Workspace =>
  withHistory(
    workspace,
    rewrite(workspace.history, (snapshot) => ({ ...snapshot, collage: change(snapshot.collage) })),
  );

/** Takes a slot away for good: out of the strip and out of both stacks. */
export const purgeSlot = ({ slots, history }: Workspace, id: string): Workspace => ({
  slots: slots.filter((slot) => slot.id !== id),
  history: rewrite(history, ({ collage, removed }) => ({
    collage: withoutPhoto(collage, id),
    removed: removed.filter((other) => other !== id),
  })),
});

/** Makes the oldest removals final until `wanted` slots fit in the strip. */
const finalizeRemovals = (workspace: Workspace, wanted: number): Workspace =>
  workspace.history.present.removed
    .slice(0, Math.max(0, wanted - MAX_IN_STRIP))
    .reduce(purgeSlot, workspace);

export function undo(workspace: Workspace): Workspace {
  const next = withHistory(workspace, stepBack(workspace.history));
  // Only placeholders can have taken the place of the photo that this step would bring back.
  return stripOf(next).length > MAX_IN_STRIP
    ? undo(finalizeRemovals(workspace, workspace.slots.length))
    : next;
}

export const redo = (workspace: Workspace): Workspace =>
  withHistory(workspace, stepForward(workspace.history));

/** Adds placeholders, which fix the order of picking whatever order the imports finish in. */
export function reserveSlots(workspace: Workspace, ids: readonly string[]): Workspace {
  const added = ids.slice(0, importLimit(workspace)).map((id) => ({ id, photo: null }));
  return { ...workspace, slots: [...workspace.slots, ...added] };
}

/** Room is made here, not on reserving, so an import that fails costs no undo step. */
export function fillSlot(workspace: Workspace, photo: Photo): Workspace {
  const slots = workspace.slots.map((slot) => (slot.id === photo.id ? { ...slot, photo } : slot));
  return finalizeRemovals({ ...workspace, slots }, slots.filter((slot) => slot.photo).length);
}
