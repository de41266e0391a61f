import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/metrics';

import { Panel, type PanelProps } from './Panel';
import { Scrim } from './Scrim';

/** A panel over a dimmed screen. */
export function Sheet(props: PanelProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Scrim style={[styles.scrim, { paddingTop: top + SPACE.sm }]}>
      <Panel {...props} />
    </Scrim>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end' },
});
