import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { FADE_MS } from '@/constants/metrics';
import { themed } from '@/context/theme';

interface Props {
  label: string;
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, style]}
    >
      <Animated.View
        style={[
          styles.bar,
          {
            transform: [{ scaleX: fraction }],
            transitionProperty: 'transform',
            transitionDuration: FADE_MS,
          },
        ]}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: { height: 8, overflow: 'hidden', backgroundColor: colors.hairline },
  bar: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
}));
