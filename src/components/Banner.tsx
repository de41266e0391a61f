import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/metrics';
import { themed } from '@/context/theme';

import { Text } from './Text';

/** A line on a tinted ground that says what stands in the way, with the button that mends it. */
export function Banner({ text, children, style }: ViewProps & { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.banner, style]}>
      <Text variant="note" style={styles.words}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.tint,
  },
  words: {
    flexGrow: 1,
    flexBasis: 150,
    paddingLeft: 12,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
}));
