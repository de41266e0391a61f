import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { flip, rotate, toggleShowWhole, type Edit } from '@/collage/edits';
import { collageOf } from '@/collage/workspace';
import { EvenRow } from '@/components/EvenRow';
import { SPACE } from '@/constants/metrics';
import { useRuntime } from '@/context/runtime';
import { useEditor, useSession } from '@/context/session';
import { t } from '@/i18n';

import { ToolButton } from '../ToolButton';

/** Each of the five takes a little under a fifth, which leaves "Show whole" the rest. */
const ACROSS = 5.4;

export function PlacementTools({ cell }: { cell: number }): ReactElement {
  const session = useSession();
  const { system } = useRuntime();
  const { cells, fit } = useEditor(({ workspace }) => collageOf(workspace));
  const swapping = useEditor((state) => state.swapping);
  const placement = cells[cell];
  const whole = fit === 'crop' && !!placement?.showWhole;
  const edit = (what: Edit, said: string): void =>
    void (session.edit(what) && system.announce(said));

  return (
    <EvenRow across={ACROSS} gap={0} style={styles.row}>
      <ToolButton
        repeatable
        icon="rotate-90-degrees-cw"
        label={t('adjust.rotate')}
        disabled={!placement}
        onPress={() => edit(rotate(cell), t('done.rotated'))}
      />
      <ToolButton
        repeatable
        icon="flip"
        label={t('adjust.flip')}
        disabled={!placement}
        onPress={() => edit(flip(cell), t('done.flipped'))}
      />
      <ToolButton
        repeatable
        icon="minimize"
        label={t('adjust.showWhole')}
        highlighted={whole}
        aria-selected={whole}
        disabled={!placement || fit !== 'crop'}
        onPress={() => session.edit(toggleShowWhole(cell))}
      />
      <ToolButton
        icon="repeat"
        label={t('adjust.swap')}
        highlighted={swapping}
        aria-selected={swapping}
        disabled={cells.length < 2}
        onPress={session.toggleSwapping}
      />
      <ToolButton
        icon="x"
        label={t('adjust.clear')}
        disabled={!placement}
        onPress={() => session.clearCell(cell)}
      />
    </EvenRow>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACE.sm, paddingTop: SPACE.xs },
});
