import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { FADE_MS } from '@/constants/metrics';
import { useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { t } from '@/i18n';

export function ExportProgress(): ReactElement | null {
  const styles = useStyles();
  const status = useStore(useSession().exporting, (state) => state.status);
  if (!('progress' in status)) return null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('export.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(status.progress * 100)}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.bar,
          {
            transform: [{ scaleX: status.progress }],
            transitionProperty: 'transform',
            transitionDuration: FADE_MS,
          },
        ]}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 8,
    backgroundColor: colors.hairline,
  },
  bar: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
}));
