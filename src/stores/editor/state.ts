import { createStore, type StoreApi } from 'zustand';

import type { Project } from '@/collage/model';
import { sameContent } from '@/collage/project';
import { contentOf, isImporting, openWorkspace, type Workspace } from '@/collage/workspace';

import { until } from '../until';
import type { SessionInit } from './sessionInit';
import { INITIAL_VIEW_STATE, type ViewState } from './viewState';

export interface EditorState extends Omit<SessionInit, 'picked'>, ViewState {
  workspace: Workspace;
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
    ...INITIAL_VIEW_STATE,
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
