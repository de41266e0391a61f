import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { themed } from '@/context/theme';
import { useBack } from '@/hooks/useBack';
import { useMotion } from '@/hooks/useMotion';
import { ignore } from '@/services/failure';
import type { Overlay } from '@/stores/overlays';

const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };
const FADE_OUT = { from: { opacity: 1 }, to: { opacity: 0 } };

const DOUBLE_TAP_MS = 300;

export const OverlayContext = createContext<Pick<Overlay, 'closing' | 'dismiss'>>({
  closing: false,
  dismiss: ignore,
});

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Leaves what is behind at full brightness. */
  clear?: boolean;
}

/** What sheets and dialogs share: the scrim, the fade, and closing by scrim and by Back. */
export function Layer({ children, style, clear }: Props): ReactElement | null {
  const styles = useStyles();
  const { closing, dismiss } = use(OverlayContext);
  const fade = useMotion(closing ? FADE_OUT : FADE_IN);
  useBack(!closing, dismiss);
  // The second half of a double tap must not answer or dismiss what the first half opened.
  const [shielded, setShielded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setShielded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  if (closing && !fade) return null;
  return (
    <Animated.View
      aria-hidden={closing}
      inert={closing}
      style={[StyleSheet.absoluteFill, closing && styles.closing, style, fade]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={dismiss}
        style={[StyleSheet.absoluteFill, !clear && styles.scrim]}
      />
      {children}
      {shielded && <View testID="shield" collapsable={false} style={StyleSheet.absoluteFill} />}
    </Animated.View>
  );
}

const useStyles = themed((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  closing: { pointerEvents: 'none' },
}));
