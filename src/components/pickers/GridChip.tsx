import { memo, type ReactElement } from 'react';

import { GRID_PRESETS, gridLabel, gridLayout } from '@/collage/grid';
import type { Grid } from '@/collage/model';
import { t } from '@/i18n';

import { Chip, GLYPH_BOX } from '../choices/Chip';
import { LayoutGlyph } from '../LayoutGlyph';

const NAMES = new Map(
  GRID_PRESETS.map((grid) => [
    grid,
    t('setup.gridName', {
      grid: gridLabel(grid),
      rows: t('setup.rowCount', { count: grid.rows }),
      cols: t('setup.colCount', { count: grid.cols }),
    }),
  ]),
);

interface Props {
  /** One of `GRID_PRESETS`. */
  grid: Grid;
  chosen: boolean;
  scrolling?: boolean;
  onChoose(grid: Grid): void;
}

export const GridChip = memo(function GridChip({ grid, onChoose, ...chip }: Props): ReactElement {
  return (
    <Chip
      title={gridLabel(grid)}
      name={NAMES.get(grid)}
      {...chip}
      glyph={(color) => (
        <LayoutGlyph
          layout={gridLayout(grid)}
          size={GLYPH_BOX}
          gap={2}
          radius={2}
          colors={[color]}
        />
      )}
      onPress={() => onChoose(grid)}
    />
  );
});
