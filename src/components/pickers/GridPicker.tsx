import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_PRESETS, gridLabel, gridLayout, sameGrid } from '@/collage/grid';
import type { Grid } from '@/collage/model';
import { SPACE } from '@/constants/metrics';
import { t } from '@/i18n';

import { Chip, CHIP_GAP, GLYPH_BOX } from '../choices/Chip';
import type { ChoiceProps } from '../choices/Choice';
import { EvenRow } from '../EvenRow';
import { Icon } from '../Icon';
import { LayoutGlyph } from '../LayoutGlyph';
import { GridSteppers } from './GridSteppers';

const nameOf = (grid: Grid): string =>
  t('setup.gridName', {
    grid: gridLabel(grid),
    rows: t('setup.rowCount', { count: grid.rows }),
    cols: t('setup.colCount', { count: grid.cols }),
  });

export function GridPicker({ value, onChange }: ChoiceProps<Grid>): ReactElement {
  const [custom, setCustom] = useState(
    () => !GRID_PRESETS.some((preset) => sameGrid(preset, value)),
  );
  return (
    <View style={styles.picker}>
      <EvenRow role="radiogroup" aria-label={t('setup.grid')} across={5} gap={CHIP_GAP}>
        {GRID_PRESETS.map((preset) => (
          <Chip
            key={gridLabel(preset)}
            title={gridLabel(preset)}
            name={nameOf(preset)}
            chosen={!custom && sameGrid(preset, value)}
            glyph={(color) => (
              <LayoutGlyph
                layout={gridLayout(preset)}
                size={GLYPH_BOX}
                gap={2}
                radius={2}
                colors={[color]}
              />
            )}
            onPress={() => {
              setCustom(false);
              onChange(preset);
            }}
          />
        ))}
        <Chip
          title={t('setup.custom')}
          chosen={custom}
          glyph={(color) => <Icon name="sliders" color={color} />}
          onPress={() => setCustom(true)}
        />
      </EvenRow>
      {custom && <GridSteppers value={value} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.sm },
});
