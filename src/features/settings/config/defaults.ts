import { gridLabel } from '@/collage/grid';
import type { Setup } from '@/collage/model';
import type { IconName } from '@/components/Icon';
import type { SetupPart } from '@/components/pickers/SetupPicker';
import { t } from '@/i18n';

export const DEFAULT_ROWS: Record<SetupPart, { icon: IconName; describe(setup: Setup): string }> = {
  grid: { icon: 'grid', describe: gridLabel },
  aspect: { icon: 'square', describe: ({ aspect }) => aspect },
  fit: { icon: 'crop', describe: ({ fit }) => t(`fit.${fit}.title`) },
};
