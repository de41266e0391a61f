import equal from 'fast-deep-equal';

import { collageOf, importingIds } from '@/collage/workspace';
import { ask } from '@/components/overlays/ask';
import { askName } from '@/components/overlays/askName';
import { t } from '@/i18n';
import type { Session } from '@/stores/editor/session';
import { hasWorkAtStake, type EditorState } from '@/stores/editor/state';
import { overlaysClosed } from '@/stores/overlays';
import { withProgress } from '@/stores/progress';
import { showFailure, showToast } from '@/stores/toast';

const suggestedName = (time: Date): string =>
  t('name.suggestion', {
    day: time.getDate(),
    month: t('name.months').split(' ')[time.getMonth()] ?? '',
  });

/** The draft's name, which the first Save asks for. */
async function draftName(session: Session): Promise<string | undefined> {
  const { info, wantedName } = session.store.getState();
  const suggestion = wantedName ?? suggestedName(new Date(info.createdAt));
  return info.name ?? askName({ title: t('name.title'), suggestion, action: t('common.save') });
}

/** Saves and says how it went. Resolves with whether the draft was written. */
async function saveAs(session: Session, name: string): Promise<boolean> {
  const saved = await session.save(name).catch(showFailure);
  if (!saved) return false;
  const detail = saved.name === name ? undefined : t('saving.suffixed', { name: saved.name ?? '' });
  showToast({ kind: 'success', text: t('saving.saved'), detail });
  return true;
}

export async function saveDraft(session: Session): Promise<void> {
  const name = await draftName(session);
  if (name) await saveAs(session, name);
}

/** Nothing else can be started meanwhile, so the editor never closes under it. */
const saveBeforeLeaving = (session: Session, name: string): Promise<boolean> =>
  withProgress({ title: t('saving.running'), onCancel: session.cancelSave }, async (report) => {
    const left = (): number => importingIds(session.store.getState().workspace).length;
    const total = left();
    const showImports = (): void => void (total > 0 && report(total - left(), total));
    showImports();
    return saveAs(session, name).finally(session.store.subscribe(showImports));
  });

function whatIsUnsaved({ info: { name }, exported, workspace }: EditorState): string {
  if (equal(exported, collageOf(workspace)))
    return t(name ? 'saving.leaveExportedChanges' : 'saving.leaveExported');
  return name ? t('saving.leaveNamed', { name }) : t('saving.leaveNew');
}

/** Asks what to do with unsaved changes. Resolves with whether the editor may close. */
export async function confirmLeave(session: Session): Promise<boolean> {
  // A Save that is still waiting must not land while the user considers Discard.
  const { saving, wantedName } = session.store.getState();
  const heldBack =
    saving && (await withProgress({ title: t('saving.running') }, session.cancelSave));
  const heldName = heldBack ? wantedName : null;
  if (!hasWorkAtStake(session.store.getState()) && !heldBack) return true;

  const answer = await ask(
    { title: t('saving.leaveTitle'), body: whatIsUnsaved(session.store.getState()) },
    [
      { value: 'save', label: t('saving.saveDraft'), kind: 'primary' },
      { value: 'discard', label: t('common.discard'), kind: 'danger' },
    ],
  );
  if (answer === 'discard') {
    // A record that cannot be removed is no reason to stay: Home offers it again.
    session.discard().catch(showFailure);
    return true;
  }
  if (answer !== 'save') {
    if (heldName) void saveAs(session, heldName);
    return false;
  }
  const name = heldName ?? (await draftName(session));
  const saved = !!name && (await saveBeforeLeaving(session, name));
  // The import may have something to say first.
  await overlaysClosed();
  return saved;
}
