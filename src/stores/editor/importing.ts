import { createAutoLayout, type AutoLayout } from '@/collage/autoLayout';
import { UNKNOWN_SIZE } from '@/collage/fitting';
import type { Photo } from '@/collage/model';
import { layOut, type Picture } from '@/collage/scene';
import {
  collageOf,
  fillSlot,
  importLimit,
  purgeSlot,
  reserveSlots,
  rewriteCollage,
  type Workspace,
} from '@/collage/workspace';
import { t } from '@/i18n';
import { asFailure, type Failure } from '@/services/failure';
import { importPhoto } from '@/services/importPhoto';
import type { Tiles } from '@/services/tiles';
import type { PickedPhoto } from '@/services/types';

import type { Runtime } from '../runtime';
import type { Editing } from './editing';
import type { EditorStore } from './state';
import { withWorkspace } from './withWorkspace';

export interface Skipped {
  name: string;
  failure: Failure;
}

export interface Importing {
  /**
   * Puts photos in the strip, and resolves with those that could not be. With `autoLayout` they
   * also take over the canvas, in the layout that fits them best.
   */
  importPhotos(picked: PickedPhoto[], options?: { autoLayout: boolean }): Promise<Skipped[]>;
}

interface ImportDeps
  extends Pick<Runtime, 'files' | 'decodeQueue' | 'system'>, Pick<Editing, 'notify'> {
  tiles: Tiles;
  longEdge: number;
  closed: AbortSignal;
}

export function createImporting(store: EditorStore, deps: ImportDeps): Importing {
  const { files, decodeQueue, system, notify, tiles, longEdge, closed } = deps;
  const { getState, setState } = store;

  const pictureOf = (photo: Photo): Picture | undefined =>
    layOut({ collage: collageOf(getState().workspace), photos: [photo] }, longEdge).pictures[0];

  async function importOne(
    picked: PickedPhoto,
    id: string,
    autoLayout?: AutoLayout,
  ): Promise<Failure | null> {
    const refitted = (photo: Photo | null): Workspace =>
      autoLayout
        ? rewriteCollage(getState().workspace, autoLayout.update(id, photo))
        : getState().workspace;
    try {
      const job = {
        picked,
        id,
        folder: getState().info.id,
        signal: closed,
        tile: { tiles, pictureOf },
      };
      const { photo, uris } = await importPhoto(files, decodeQueue, job);
      const before = getState();
      const workspace = fillSlot(refitted(photo), photo);
      setState({ ...withWorkspace(before, workspace), uris: { ...before.uris, [id]: uris } });
      if (workspace.slots.length < before.workspace.slots.length)
        notify(t('importing.removalFinal'));
      return null;
    } catch (error) {
      // Once the editor has closed, nobody would see the new layout.
      const workspace = closed.aborted ? getState().workspace : refitted(null);
      setState(withWorkspace(getState(), purgeSlot(workspace, id)));
      return asFailure(error);
    }
  }

  return {
    async importPhotos(all, options) {
      if (all.length === 0) return [];
      const state = getState();
      const jobs = all
        .slice(0, importLimit(state.workspace))
        .map((picked) => ({ picked, id: system.newId() }));
      const reserved = reserveSlots(
        state.workspace,
        jobs.map(({ id }) => id),
      );
      const autoLayout = options?.autoLayout
        ? createAutoLayout(
            new Map(jobs.map(({ id, picked }) => [id, picked.size ?? UNKNOWN_SIZE])),
            collageOf(reserved),
          )
        : undefined;
      setState({
        workspace: autoLayout ? rewriteCollage(reserved, autoLayout.start) : reserved,
        scrollTarget: jobs[0] ? { photoId: jobs[0].id } : null,
        notice: null,
      });
      if (jobs.length < all.length) {
        const why = t(importLimit(reserved) === 0 ? 'importing.stripFull' : 'importing.capped');
        notify(`${t('importing.leftOut', { count: all.length - jobs.length })} ${why}`);
      }

      const results = await Promise.all(
        jobs.map(async ({ picked, id }, index): Promise<Skipped[]> => {
          const failure = await importOne(picked, id, autoLayout);
          const name = picked.name ?? t('importing.unnamedFile', { photo: index + 1 });
          return failure ? [{ name, failure }] : [];
        }),
      );
      if (closed.aborted) return [];
      const skipped = results.flat();
      const count = jobs.length - skipped.length;
      if (count > 0) system.announce(t('done.added', { count }));
      return skipped;
    },
  };
}
