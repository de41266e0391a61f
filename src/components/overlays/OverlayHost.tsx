import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { overlayStore } from '@/stores/overlays';
import { progressStore } from '@/stores/progress';

import { Coverable } from './Coverable';
import { DoubleTapShield } from './DoubleTapShield';
import { Overlay } from './Overlay';
import { ProgressDialog } from './ProgressDialog';
import { Toasts } from './Toasts';

/**
 * Draws dialogs, progress and toasts over the screens. They are plain views, because on iOS the
 * picker and the share sheet fail to appear over a Modal that is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlays = useStore(overlayStore, (state) => state.overlays);
  const waiting = useStore(progressStore, ({ slow }) => slow);
  const front = overlays.find(({ open }) => open);
  return (
    <>
      <Coverable covered={waiting || !!front} style={styles.screens}>
        {children}
      </Coverable>
      <ProgressDialog />
      {overlays.map(({ id, content, dismiss }) => (
        <Overlay key={id} visible={id === front?.id} onDismiss={dismiss}>
          {content}
        </Overlay>
      ))}
      <Toasts />
      <DoubleTapShield />
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
