import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { COLUMN_WIDTH, SHADOW, SPACE } from '@/constants/metrics';
import { useRuntime } from '@/context/runtime';
import { themed } from '@/context/theme';
import { useMotion } from '@/hooks/useMotion';
import { hideToast, isError, type Toast } from '@/stores/toast';

import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const ICONS: Record<Toast['kind'], IconName> = {
  success: 'check-circle',
  info: 'info',
  error: 'alert-circle',
};
const DROP = {
  from: { opacity: 0, transform: [{ translateY: -12 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { system } = useRuntime();
  const drop = useMotion(DROP);

  useEffect(() => {
    system.announce([toast.text, toast.detail].filter(Boolean).join('. '));
    const timer = setTimeout(() => hideToast(toast), toast.action || isError(toast) ? 6000 : 2500);
    return () => clearTimeout(timer);
  }, [system, toast]);

  return (
    <View style={styles.lane}>
      <Animated.View style={[styles.toast, drop]}>
        <View style={styles.message}>
          <Icon name={ICONS[toast.kind]} size={18} tone="onInverse" />
          <View style={styles.words}>
            <Text variant="small" weight="medium" tone="onInverse">
              {toast.text}
            </Text>
            {toast.detail && (
              <Text variant="note" weight="regular" tone="onInverse">
                {toast.detail}
              </Text>
            )}
          </View>
        </View>
        {toast.action && (
          <Button
            small
            kind="plain"
            tone="accentOnInverse"
            label={toast.action.label}
            onPress={toast.action.run}
          />
        )}
      </Animated.View>
    </View>
  );
}

// Only its button takes a tap; the rest lets taps through to the screen.
const useStyles = themed((colors) => ({
  lane: {
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: COLUMN_WIDTH,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 18,
    paddingRight: SPACE.sm,
    borderRadius: 24,
    backgroundColor: colors.inverse,
    boxShadow: SHADOW.floating,
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    pointerEvents: 'none',
  },
  words: { flexShrink: 1, paddingRight: 12, paddingVertical: SPACE.sm },
}));
