import { ageOf } from '@/collage/age';
import { isProject, type ParsedRecord } from '@/collage/record';
import { t } from '@/i18n';

export const nameOf = ({ name }: ParsedRecord): string => name ?? t('draft.unnamed');

/** How long ago it was changed, or why it cannot be opened. */
export function captionOf(draft: ParsedRecord, now: Date): string {
  if (!isProject(draft)) return t(`draft.problem.${draft.problem}`);
  const { unit, count } = ageOf(new Date(draft.updatedAt), now);
  return t(`age.${unit}`, { count });
}
