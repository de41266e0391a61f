import { createStore, type StoreApi } from 'zustand';

import type { Layout, Project } from '@/collage/model';
import { sameContent } from '@/collage/project';
import { contentOf, isImporting, openWorkspace, type Workspace } from '@/collage/workspace';

import { until } from '../until';
import type { SessionInit } from './sessionInit';

/** A short message that takes the hint's place for a moment. */
interface Notice {
  text: string;
  undoable?: boolean;
}

export interface EditorState extends Omit<SessionInit, 'picked'> {
  workspace: Workspace;
  selectedPhotoId: string | null;
  touchedCell: number;
  notice: Notice | null;
  /** The layout sheet's choice, shown on the canvas until it is applied or cancelled. */
  trialLayout: Layout | null;
  /** Where on the screen the layout sheet begins, while it is open. */
  sheetTop: number | null;
  picking: boolean;
  accessDenied: boolean;
}

export type EditorStore = StoreApi<EditorState>;

export const createEditorStore = ({ project, saved, uris }: SessionInit): EditorStore =>
  createStore<EditorState>(() => ({
    project,
    saved,
    uris,
    workspace: openWorkspace(project),
    selectedPhotoId: null,
    touchedCell: 0,
    notice: null,
    trialLayout: null,
    sheetTop: null,
    picking: false,
    accessDenied: false,
  }));

export const currentProject = ({ project, workspace }: EditorState): Project => ({
  ...project,
  ...contentOf(workspace),
});

export const isDirty = ({ saved, workspace }: EditorState): boolean =>
  !saved || isImporting(workspace) || !sameContent(contentOf(workspace), saved);

/** Resolves once no placeholder is left in the strip. */
export const importsDone = (store: EditorStore): Promise<void> =>
  until(store, ({ workspace }) => !isImporting(workspace));
