import type { IconName } from '@/components/Icon';
import { t } from '@/i18n';
import type { Session } from '@/stores/editor/session';

import { openAdjust, openLayout } from '../flows/sheets';

interface Tool {
  icon: IconName;
  label: string;
  run(session: Session): unknown;
}

export const TOOLS: readonly Tool[] = [
  { icon: 'grid', label: t('editor.tools.layout'), run: openLayout },
  { icon: 'move', label: t('editor.tools.adjust'), run: openAdjust },
  { icon: 'zap', label: t('editor.tools.autoPlace'), run: (session) => session.autoPlace() },
];
