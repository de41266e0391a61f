import { isProject, type ParsedRecord } from '@/collage/record';
import { Button } from '@/components/Button';
import { confirm } from '@/components/overlays/ask';
import { askName } from '@/components/overlays/askName';
import { Sheet } from '@/components/overlays/Sheet';
import { Row, RowGroup } from '@/components/Row';
import { t } from '@/i18n';
import type { LibraryState } from '@/stores/library';
import { showOverlay } from '@/stores/overlays';
import { showFailure, showToast } from '@/stores/toast';

import { nameOf } from '../labels';

/** Resolves with what to report, or with null if the user thought better of it. */
type Option = (library: LibraryState, draft: ParsedRecord) => Promise<string | null>;

const rename: Option = async (library, draft) => {
  const wanted = await askName({
    title: t('draft.renameTitle'),
    suggestion: nameOf(draft),
    action: t('draft.rename'),
  });
  return wanted
    ? t('draft.renamed', { name: nameOf(await library.rename(draft.id, wanted)) })
    : null;
};

const duplicate: Option = async (library, draft) => {
  showToast({ kind: 'info', text: t('draft.duplicating') });
  return t('draft.duplicated', { name: nameOf(await library.duplicate(draft.id)) });
};

const remove: Option = async (library, draft) => {
  const question = {
    title: t('draft.deleteTitle'),
    body: t('draft.deleteBody', { name: nameOf(draft) }),
  };
  if (!(await confirm(question, t('common.delete')))) return null;
  await library.remove(draft.id);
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
