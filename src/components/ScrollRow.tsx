import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/metrics';

/** A row that scrolls sideways, running out to the edges of its page or panel to show that it does. */
export function ScrollRow({ gap, style, ...row }: ViewProps & { gap: number }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.content}
    >
      <View {...row} style={[styles.row, { gap }, style]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -SPACE.md, marginVertical: -SPACE.xs },
  content: { flexGrow: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  row: { flexGrow: 1, flexDirection: 'row' },
});
