import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime';
import { isCovered, overlayStore } from '@/stores/overlays';

import { lastPressed } from '../Press';
import { OverlayContext } from './Layer';
import { ToastView } from './ToastView';

/**
 * Draws sheets, dialogs and the toast over the screens. They are plain views, because on iOS the
 * picker and the share sheet fail to appear over a Modal that is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { system } = useRuntime();
  const state = useStore(overlayStore);
  const covered = isCovered(state);
  const present = state.overlays.length > 0;
  const opener = useRef(lastPressed());

  // One overlay may lead to another, so the opener is noted only when the first one appears.
  useEffect(() => {
    if (present) opener.current = lastPressed();
  }, [present]);

  useEffect(() => {
    const control = opener.current.current;
    if (!covered && control) system.focus(control);
  }, [covered, system]);

  return (
    <>
      <View style={styles.screens} aria-hidden={covered} inert={covered} collapsable={false}>
        {children}
      </View>
      {state.overlays.map((overlay) => (
        <OverlayContext key={overlay.id} value={overlay}>
          {overlay.content}
        </OverlayContext>
      ))}
      <ToastView overBar={covered} />
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
