import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { filledCells } from '@/collage/edits';
import type { Collage } from '@/collage/model';
import { IconButton } from '@/components/IconButton';
import { LayoutGlyph } from '@/components/LayoutGlyph';
import { SPACE } from '@/constants/metrics';
import { useRuntime } from '@/context/runtime';
import { useSession } from '@/context/session';
import { usePalette } from '@/context/theme';
import { t } from '@/i18n';

import { useCellNames } from '../../hooks/useCellNames';

/** Steps round the filled cells, beside a small map of where the current one is. */
export function CellStepper({ collage, cell }: { collage: Collage; cell: number }): ReactElement {
  const { accent, fill } = usePalette();
  const { system } = useRuntime();
  const { touchCell } = useSession();
  const nameOf = useCellNames();
  const filled = filledCells(collage);

  const step = (by: number): void => {
    const next = filled.at((filled.indexOf(cell) + by) % filled.length) ?? cell;
    touchCell(next);
    system.announce(nameOf(next));
  };
  const alone = filled.length < 2;

  return (
    <View style={styles.row}>
      <IconButton
        round
        icon="chevron-left"
        label={t('adjust.previous')}
        disabled={alone}
        onPress={() => step(-1)}
      />
      <LayoutGlyph
        layout={collage.layout}
        size={{ width: 36, height: 36 }}
        gap={2}
        radius={2}
        colors={collage.cells.map((_, index) => (index === cell ? accent : fill))}
      />
      <IconButton
        round
        icon="chevron-right"
        label={t('adjust.next')}
        disabled={alone}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
