import type { Project } from '@/collage/model';
import { nameProblem, uniqueName } from '@/collage/names';
import { renditionNames } from '@/collage/renditions';
import { t } from '@/i18n';

import { diagnose } from '../disk';
import { ignore } from '../failure';
import type { Services } from '../types';
import { opened, type Records } from './records';
import { tidyProject } from './tidy';
import type { Storage } from './types';

type Drafts = Pick<Storage, 'save' | 'keepRecovery' | 'rename' | 'duplicate' | 'remove'>;

/**
 * Changes to drafts. Each takes effect at one write of one key: files come before it and
 * clean-up after it, so stopping anywhere leaves a draft wholly old or wholly new.
 */
export function createDrafts({ files, system }: Services, records: Records): Drafts {
  const revisions = new Map<string, number>();
  const open = async (id: string): Promise<Project> => opened((await records.read(id)).draft);

  async function freeName(wanted: string, ownId: string): Promise<string> {
    if (nameProblem(wanted)) throw new Error('Refused an invalid name');
    const pairs = await records.readAll();
    const others = pairs.flatMap(({ draft }) =>
      draft?.name && draft.id !== ownId ? draft.name : [],
    );
    return uniqueName(wanted, others);
  }

  async function commit(project: Project): Promise<Project> {
    const stamped = { ...project, updatedAt: system.now().toISOString() };
    await records.write('draft', stamped);
    return stamped;
  }

  return {
    async save({ pending, ...project }, wanted, signal) {
      const name = wanted === project.name ? wanted : await freeName(wanted, project.id);
      if (signal?.aborted) return null;
      const saved = await commit({ ...project, name, revision: project.revision + 1 });
      revisions.set(saved.id, saved.revision);
      await records.erase('recovery', project.id).catch(ignore);
      return saved;
    },

    keepRecovery(project) {
      // Work that was queued behind a Save is newer than that Save, though it does not know of it.
      const revision = Math.max(project.revision, revisions.get(project.id) ?? 0);
      return records.write('recovery', {
        ...project,
        revision,
        updatedAt: system.now().toISOString(),
      });
    },

    rename: async (id, name) => commit({ ...(await open(id)), name: await freeName(name, id) }),

    async duplicate(originalId, report) {
      const original = await open(originalId);
      const id = system.newId();
      const name = await freeName(original.name ?? t('draft.unnamed'), id);
      try {
        for (const [done, photo] of original.photos.entries()) {
          report?.(done, original.photos.length);
          for (const fileName of Object.values(renditionNames(photo))) {
            const uri = await files.locate(originalId, fileName);
            if (uri) await files.store(uri, id, fileName);
          }
        }
        return await commit({
          ...original,
          id,
          name,
          revision: 1,
          createdAt: system.now().toISOString(),
        });
      } catch (error) {
        // Diagnosed first, because the clean-up frees the space that shows a full disk.
        const failure = await diagnose(files, error);
        await tidyProject(records, files, id).catch(ignore);
        throw failure;
      }
    },

    async remove(id) {
      await records.erase('recovery', id);
      await records.erase('draft', id);
      await files.removeFolder(id).catch(ignore);
    },
  };
}
