import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { filledCells } from '@/collage/edits';
import { collageOf } from '@/collage/workspace';
import { IconButton } from '@/components/IconButton';
import { SPACE } from '@/constants/metrics';
import { useRuntime } from '@/context/runtime';
import { useEditor, useSession } from '@/context/session';
import { t } from '@/i18n';

import { cellNames } from '../../cellNames';

/** Steps round the filled cells. */
export function CellStepper({ cell }: { cell: number }): ReactElement {
  const { system } = useRuntime();
  const { store, chooseCell } = useSession();
  const filled = filledCells(useEditor(({ workspace }) => collageOf(workspace)));
  const others = [
    ...filled.filter((other) => other > cell),
    ...filled.filter((other) => other < cell),
  ];

  const button = (way: 'previous' | 'next', to?: number): ReactElement => (
    <IconButton
      round
      repeatable
      icon={way === 'next' ? 'chevron-right' : 'chevron-left'}
      label={t(`adjust.${way}`)}
      disabled={to === undefined}
      onPress={() => {
        chooseCell(to ?? cell);
        system.announce(cellNames(store.getState())[to ?? cell] ?? '');
      }}
    />
  );

  return (
    <View style={styles.row}>
      {button('previous', others.at(-1))}
      {button('next', others[0])}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
});
