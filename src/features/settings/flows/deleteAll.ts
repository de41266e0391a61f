import { confirm } from '@/components/overlays/ask';
import { t } from '@/i18n';
import { withProgress } from '@/stores/progress';
import type { Runtime } from '@/stores/runtime';
import { showFailure, showToast } from '@/stores/toast';

export async function deleteAllDrafts({ library }: Runtime): Promise<void> {
  const { drafts, recoveries, failed, removeAll } = library.getState();
  if (failed) return void showToast({ kind: 'error', text: t('home.loadFailed') });
  const count = drafts.length;
  if (count + recoveries.length === 0)
    return void showToast({ kind: 'info', text: t('settings.nothingToDelete') });

  const title = count > 0 ? t('settings.deleteAllTitle', { count }) : t('recovery.discardTitle');
  if (!(await confirm({ title, body: t('settings.deleteAllBody') }, t('common.delete')))) return;
  await withProgress({ title: t('settings.deletingAll') }, removeAll).then(
    () => showToast({ kind: 'success', text: t('settings.deletedAll') }),
    showFailure,
  );
}
