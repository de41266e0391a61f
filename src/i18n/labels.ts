import { isPaper } from '@/collage/aspects';
import { gridLabel, gridOf } from '@/collage/grid';
import type { Aspect, Preset } from '@/collage/model';

import { t } from '.';

export const pixelsLabel = (value: number): string => t('common.pixels', { value });

export const aspectLabel = (aspect: Aspect): string =>
  isPaper(aspect) ? t(`paper.${aspect}`) : aspect;

/** "3×3 · 4:5" for a grid, and the aspect alone for any other layout. */
export function shapeLabel({ layout, aspect }: Pick<Preset, 'layout' | 'aspect'>): string {
  const grid = gridOf(layout);
  return grid ? `${gridLabel(grid)} · ${aspectLabel(aspect)}` : aspectLabel(aspect);
}
