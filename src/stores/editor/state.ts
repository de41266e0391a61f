import { createStore, type StoreApi } from 'zustand';

import { timesPlaced, withoutPhoto } from '@/collage/edits';
import type { Collage, Content, Project } from '@/collage/model';
import { sameContent } from '@/collage/project';
import {
  collageOf,
  contentOf,
  importingIds,
  isImporting,
  openWorkspace,
  type Workspace,
} from '@/collage/workspace';
import type { PhotoUris } from '@/services/storage/photoFiles';

import { INITIAL_VIEW_STATE, type ViewState } from './viewState';

/** What an editor starts from. */
export interface SessionInit {
  project: Project;
  /** What unsaved changes are measured against. Null for recovered work that was never saved. */
  saved: Content | null;
  uris: PhotoUris;
}

type ProjectInfo = Omit<Project, keyof Content | 'pending'>;

export interface EditorState extends Omit<SessionInit, 'project'>, ViewState {
  info: ProjectInfo;
  workspace: Workspace;
  picking: boolean;
  accessDenied: boolean;
  /** Auto-place was tapped, and waits for the imports. */
  autoPlacePending: boolean;
  saving: boolean;
  /** The name that the latest Save asked for, whether or not it landed. */
  wantedName: string | null;
  /** The collage as it was last saved to the gallery. */
  exported: Collage | null;
}

export type EditorStore = StoreApi<EditorState>;

export const infoOf = ({ collage, photos, pending, ...info }: Project): ProjectInfo => info;

export const createEditorStore = ({ project, saved, uris }: SessionInit): EditorStore =>
  createStore<EditorState>(() => ({
    ...INITIAL_VIEW_STATE,
    info: infoOf(project),
    saved,
    uris,
    workspace: openWorkspace(project),
    picking: false,
    accessDenied: false,
    autoPlacePending: false,
    saving: false,
    wantedName: null,
    exported: null,
  }));

/** The project as it can be stored now, which leaves out the photos that are still importing. */
export function currentProject({ info, workspace }: EditorState): Project {
  const { collage, photos } = contentOf(workspace);
  return { ...info, photos, collage: importingIds(workspace).reduce(withoutPhoto, collage) };
}

/** The collage on the canvas. */
export const shownCollage = ({
  preview,
  workspace,
}: Pick<EditorState, 'preview' | 'workspace'>): Collage => preview ?? collageOf(workspace);

export const shownContent = (state: Pick<EditorState, 'preview' | 'workspace'>): Content => ({
  ...contentOf(state.workspace),
  collage: shownCollage(state),
});

/** The collage, with the photos that can be placed in it. */
export function usableContent({
  workspace,
  uris,
}: Pick<EditorState, 'workspace' | 'uris'>): Content {
  const { collage, photos } = contentOf(workspace);
  return { collage, photos: photos.filter(({ id }) => uris[id] || timesPlaced(collage, id) > 0) };
}

export const isDirty = ({ saved, workspace }: EditorState): boolean =>
  !saved || isImporting(workspace) || !sameContent(contentOf(workspace), saved);

/** iOS closes its picker before it has handed the photos over, so the editor is in use meanwhile. */
export const isAddingPhotos = ({ picking, workspace, autoPlacePending }: EditorState): boolean =>
  picking || isImporting(workspace) || autoPlacePending;

/** Whether leaving now would lose something. */
export const hasWorkAtStake = (state: EditorState): boolean =>
  state.saving || isAddingPhotos(state) || isDirty(state);

/** Whether cells are still to be filled by photos that are importing. */
export const isFillingCells = ({ workspace, autoPlacePending }: EditorState): boolean =>
  autoPlacePending ||
  importingIds(workspace).some((id) => timesPlaced(collageOf(workspace), id) > 0);
