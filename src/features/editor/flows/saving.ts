import { ask } from '@/components/overlays/ask';
import { askName } from '@/components/overlays/askName';
import { t } from '@/i18n';
import type { Session } from '@/stores/editor/session';
import { showFailure, showToast } from '@/stores/toast';

const suggestedName = (time: Date): string =>
  t('name.suggestion', {
    day: time.getDate(),
    month: t('name.months').split(' ')[time.getMonth()] ?? '',
  });

/** Saves, asking for a name the first time. Resolves with whether the draft was written. */
export async function saveDraft(session: Session): Promise<boolean> {
  const { project } = session.store.getState();
  const name =
    project.name ??
    (await askName({
      title: t('name.title'),
      suggestion: suggestedName(new Date(project.createdAt)),
      action: t('common.save'),
    }));
  if (!name) return false;
  try {
    await session.save(name);
    showToast({ kind: 'success', text: t('saving.saved') });
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}

/** Asks what to do with unsaved changes. Resolves with whether the editor may close. */
export async function confirmLeave(session: Session): Promise<boolean> {
  const { name } = session.store.getState().project;
  const body = name ? t('saving.leaveNamed', { name }) : t('saving.leaveNew');
  const answer = await ask({ title: t('saving.leaveTitle'), body }, [
    { value: 'save', label: t('saving.saveDraft'), kind: 'primary' },
    { value: 'discard', label: t('common.discard'), kind: 'danger' },
  ]);
  if (answer === 'save') return saveDraft(session);
  // A record that cannot be removed is no reason to stay: Home offers it again.
  if (answer === 'discard') await session.discard().catch(showFailure);
  return answer === 'discard';
}
