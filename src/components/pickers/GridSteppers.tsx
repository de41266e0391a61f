import type { ReactElement } from 'react';
import { View } from 'react-native';

import { gridLabel, isValidGrid } from '@/collage/grid';
import type { Grid } from '@/collage/model';
import { SPACE } from '@/constants/metrics';
import { useRuntime } from '@/context/runtime';
import { themed } from '@/context/theme';
import { t } from '@/i18n';

import type { ChoiceProps } from '../choices/Choice';
import { EvenRow } from '../EvenRow';
import { IconButton } from '../IconButton';
import { cardSurface } from '../surfaces';
import { Text } from '../Text';

const AXES = ['rows', 'cols'] as const;

export function GridSteppers({ value: { rows, cols }, onChange }: ChoiceProps<Grid>): ReactElement {
  const styles = useStyles();
  const { system } = useRuntime();
  const grid = { rows, cols };

  const stepButton = (axis: keyof Grid, by: 1 | -1): ReactElement => {
    const next = { ...grid, [axis]: grid[axis] + by };
    return (
      <IconButton
        round
        repeatable
        icon={by > 0 ? 'plus' : 'minus'}
        label={t(`setup.${axis}.${by > 0 ? 'more' : 'fewer'}`)}
        disabled={!isValidGrid(next)}
        onPress={() => {
          onChange(next);
          system.announce(gridLabel(next));
        }}
      />
    );
  };

  return (
    <View style={styles.card}>
      <EvenRow gap={0}>
        {AXES.map((axis) => (
          <View
            key={axis}
            role="group"
            aria-label={t(`setup.${axis}.title`)}
            style={styles.stepper}
          >
            <Text variant="caption" tone="muted">
              {t(`setup.${axis}.title`)}
            </Text>
            <View style={styles.controls}>
              {stepButton(axis, -1)}
              <Text variant="heading" centred style={styles.count}>
                {grid[axis]}
              </Text>
              {stepButton(axis, 1)}
            </View>
          </View>
        ))}
      </EvenRow>
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: cardSurface(colors),
  stepper: { alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: 42 },
}));
