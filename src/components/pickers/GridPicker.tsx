import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_PRESETS, isPresetGrid, sameGrid } from '@/collage/grid';
import type { Grid } from '@/collage/model';
import { SPACE } from '@/constants/metrics';
import { t } from '@/i18n';

import { Chip, CHIP_GAP } from '../choices/Chip';
import type { ChoiceProps } from '../choices/Choice';
import { EvenRow } from '../EvenRow';
import { Icon } from '../Icon';
import { ScrollIntoView } from '../ScrollColumn';
import { GridChip } from './GridChip';
import { GridSteppers } from './GridSteppers';

export function GridPicker({ value, onChange }: ChoiceProps<Grid>): ReactElement {
  const [asked, setAsked] = useState(false);
  const custom = asked || !isPresetGrid(value);
  const choose = (isCustom: boolean) => (grid: Grid) => {
    setAsked(isCustom);
    onChange(grid);
  };
  return (
    <View style={styles.picker}>
      <EvenRow role="radiogroup" aria-label={t('setup.grid')} across={5} gap={CHIP_GAP}>
        {GRID_PRESETS.map((grid, index) => (
          <GridChip
            key={index}
            grid={grid}
            chosen={!custom && sameGrid(grid, value)}
            onChoose={choose(false)}
          />
        ))}
        <Chip
          title={t('setup.custom')}
          chosen={custom}
          repeatable={false}
          glyph={(color) => <Icon name="sliders" color={color} />}
          onPress={() => setAsked(true)}
        />
      </EvenRow>
      {custom && (
        <ScrollIntoView enabled={asked}>
          <GridSteppers value={value} onChange={choose(true)} />
        </ScrollIntoView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.sm },
});
