import type { IconName } from '@/components/Icon';
import { t } from '@/i18n';
import type { Session } from '@/stores/editor/session';

interface Tool {
  icon: IconName;
  label: string;
  run(session: Session): unknown;
}

export const TOOLS: readonly Tool[] = [
  { icon: 'grid', label: t('editor.tools.layout'), run: (session) => session.openPanel('layout') },
  { icon: 'droplet', label: t('editor.tools.style'), run: (session) => session.openPanel('style') },
  { icon: 'move', label: t('editor.tools.adjust'), run: (session) => session.openPanel('adjust') },
  { icon: 'zap', label: t('editor.tools.autoPlace'), run: (session) => session.autoPlace() },
];
