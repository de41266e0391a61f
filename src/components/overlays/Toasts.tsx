import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACE } from '@/constants/metrics';
import { overlayStore } from '@/stores/overlays';
import { toastStore } from '@/stores/toast';

import { ToastView } from './ToastView';

const BELOW_BAR = 72;

/** They keep clear of the top bar's buttons, unless an overlay has put those out of use anyway. */
export function Toasts(): ReactElement | null {
  const { toasts } = useStore(toastStore);
  const overBar = useStore(overlayStore, ({ scrims }) => scrims > 0);
  const { top } = useSafeAreaInsets();
  if (toasts.length === 0) return null;
  return (
    <View testID="toast" style={[styles.stack, { top: top + (overBar ? SPACE.sm : BELOW_BAR) }]}>
      {toasts.map((toast) => (
        <ToastView key={toast.kind} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
