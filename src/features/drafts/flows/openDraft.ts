import { isProject } from '@/collage/record';
import { ask, confirm } from '@/components/overlays/ask';
import { t } from '@/i18n';
import type { StoredProject } from '@/services/storage';
import { opened } from '@/services/storage/records';
import type { LibraryState } from '@/stores/library';
import { withProgress } from '@/stores/progress';

import { nameOf } from '../labels';
import { REPAIR, repairDraft } from './repairDraft';

type Version = Parameters<LibraryState['open']>[1];

const whileOpening = <T>(work: () => Promise<T>): Promise<T> =>
  withProgress({ title: t('home.opening') }, work);

/** Asks only when there is unsaved work beside the draft. */
async function chooseVersion({
  draft,
  recovery,
  recoveryProblem,
}: StoredProject): Promise<Version | 'repair' | undefined> {
  if (recovery && !isProject(draft))
    return ask({ title: t('failure.damaged'), body: t('draft.repairBody') }, [REPAIR]);
  const title = t('recovery.whichTitle');
  const name = nameOf(opened(draft));
  if (recoveryProblem) {
    const body = t(`recovery.${recoveryProblem}`, { name });
    return (await confirm({ title, body }, t('recovery.openAsSaved'))) && 'saved';
  }
  if (!recovery) return 'saved';
  return ask({ title, body: t('recovery.whichBody', { name }) }, [
    { value: 'unsaved', label: t('recovery.keepChanges'), kind: 'primary' },
    { value: 'saved', label: t('recovery.openSaved'), kind: 'danger' },
  ]);
}

/** Each resolves with whether the project's session has started. */
export type Opener = (library: LibraryState, id: string) => Promise<boolean>;

export const resumeWork: Opener = (library, id) =>
  whileOpening(() => library.open(id, 'unsaved')).then(() => true);

export const openDraft: Opener = async (library, id) => {
  const choice = await chooseVersion(await whileOpening(() => library.find(id)));
  if (!choice) return false;
  if (choice === 'repair') await repairDraft(library, id);
  await whileOpening(() => library.open(id, choice === 'unsaved' ? 'unsaved' : 'saved'));
  return true;
};
