import { blankCollage } from '@/collage/edits';
import type { Preset } from '@/collage/model';
import { newProject } from '@/collage/project';

import { hideToasts } from '../toast';
import { createSession, type Session, type SessionDeps } from './session';
import type { SessionInit } from './state';

/** Owns the one open project. A session lasts from `open` to `close`, however its screen is mounted. */
export interface Sessions {
  current(): Session | null;
  /** Throws unless that project is the open one. */
  get(projectId: string): Session;
  open(init: SessionInit): Session;
  openNew(preset: Preset): Session;
  /** Keeps unsaved work. Resolves when the work still under way has stopped and been tidied. */
  close(): Promise<void>;
}

export function createSessions(deps: SessionDeps): Sessions {
  const { system, settings } = deps;
  let current: Session | null = null;

  async function close(): Promise<void> {
    const closing = current;
    current = null;
    await closing?.close();
  }

  function open(init: SessionInit): Session {
    void close();
    // They were about another draft.
    hideToasts();
    return (current = createSession(deps, init));
  }

  return {
    current: () => current,
    get(projectId) {
      if (current?.projectId !== projectId) throw new Error(`Project ${projectId} is not open`);
      return current;
    },
    open,
    close,
    openNew(preset) {
      const collage = blankCollage(preset, settings.getState().settings.spacingPx);
      const project = newProject(system.newId(), system.now(), collage);
      return open({ project, saved: project, uris: {} });
    },
  };
}
