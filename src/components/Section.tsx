import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/metrics';

import { Text } from './Text';

interface Props {
  title: string;
  /** Quiet words after the title. */
  detail?: string;
  /** At the far end of the title's line. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, detail, aside, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="label" tone="muted">
          {title}
        </Text>
        {detail && (
          <Text variant="note" tone="muted">
            {detail}
          </Text>
        )}
        {aside && <View style={styles.aside}>{aside}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  aside: { marginLeft: 'auto' },
});
