import { t } from '@/i18n';
import type { LibraryState } from '@/stores/library';
import { withProgress } from '@/stores/progress';

/** The answer offered wherever a damaged draft has a whole unsaved copy. */
export const REPAIR = { value: 'repair', label: t('draft.repair'), kind: 'primary' } as const;

export const repairDraft = (library: LibraryState, id: string): Promise<unknown> =>
  withProgress({ title: t('draft.repairing') }, () => library.repair(id));
