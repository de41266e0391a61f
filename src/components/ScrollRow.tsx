import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/metrics';

/** This much of what comes before the starting part stays in view. */
const LEAD = 200;

interface Props extends ViewProps {
  gap: number;
  /** How far along the row, 0–1, the part to show first is. */
  startAt?: number;
}

/** A row that scrolls sideways, running out to the edges of its page or panel to show that it does. */
export function ScrollRow({ gap, startAt = 0, style, ...row }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const started = useRef(false);
  function start(width: number): void {
    if (!started.current && startAt > 0)
      scroller.current?.scrollTo({ x: Math.max(0, width * startAt - LEAD), animated: false });
    started.current = true;
  }
  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={start}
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
