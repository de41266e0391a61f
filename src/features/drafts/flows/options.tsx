import { isProject, type ParsedRecord } from '@/collage/record';
import { Button } from '@/components/Button';
import { ask } from '@/components/overlays/ask';
import { askName } from '@/components/overlays/askName';
import { Sheet } from '@/components/overlays/Sheet';
import { Row, RowGroup } from '@/components/Row';
import { t } from '@/i18n';
import type { LibraryState } from '@/stores/library';
import { showOverlay } from '@/stores/overlays';
import { withProgress } from '@/stores/progress';
import { showFailure, showToast } from '@/stores/toast';

import { nameOf } from '../labels';
import { REPAIR, repairDraft } from './repairDraft';

/** Resolves with what to report, or with null if the user thought better of it. */
type Option = (library: LibraryState, draft: ParsedRecord) => Promise<string | null>;

const rename: Option = async (library, draft) => {
  const wanted = await askName({
    title: t('draft.renameTitle'),
    suggestion: nameOf(draft),
    action: t('draft.rename'),
  });
  if (!wanted) return null;
  const renamed = await withProgress({ title: t('draft.renaming') }, () =>
    library.rename(draft.id, wanted),
  );
  return t('draft.renamed', { name: nameOf(renamed) });
};

const duplicate: Option = async (library, draft) => {
  const copy = await withProgress({ title: t('draft.duplicating') }, (report) =>
    library.duplicate(draft.id, report),
  );
  return t('draft.duplicated', { name: nameOf(copy) });
};

const remove: Option = async (library, draft) => {
  const { recovery, recoveryProblem } = await withProgress({ title: null }, () =>
    library.find(draft.id),
  );
  const repairable = recovery && !isProject(draft);
  const body = [
    t('draft.deleteBody', { name: nameOf(draft) }),
    (recovery || recoveryProblem) && t(repairable ? 'draft.repairOrDelete' : 'draft.deleteUnsaved'),
  ];
  const answer = await ask(
    { title: t('draft.deleteTitle'), body: body.filter(Boolean).join(' ') },
    [
      ...(repairable ? [REPAIR] : []),
      { value: 'delete', label: t('common.delete'), kind: 'danger' },
    ],
  );
  if (!answer) return null;
  if (answer === 'repair') return repairDraft(library, draft.id).then(() => t('draft.repaired'));
  await withProgress({ title: t('draft.deleting') }, () => library.remove(draft.id));
  return t('draft.deleted');
};

export async function offerOptions(library: LibraryState, draft: ParsedRecord): Promise<void> {
  const option = await showOverlay<Option>((close) => (
    <Sheet
      title={nameOf(draft)}
      footer={<Button label={t('common.cancel')} kind="plain" onPress={close} />}
    >
      <RowGroup>
        {isProject(draft) && (
          <Row icon="edit-2" title={t('draft.rename')} onPress={() => close(rename)} />
        )}
        {isProject(draft) && (
          <Row icon="copy" title={t('draft.duplicate')} onPress={() => close(duplicate)} />
        )}
        <Row danger icon="trash-2" title={t('common.delete')} onPress={() => close(remove)} />
      </RowGroup>
    </Sheet>
  ));
  const text = await option?.(library, draft).catch(showFailure);
  if (text) showToast({ kind: 'success', text });
}
