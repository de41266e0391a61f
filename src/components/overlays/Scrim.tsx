import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { themed } from '@/context/theme';
import { useBack } from '@/hooks/useBack';
import { useMotion } from '@/hooks/useMotion';
import { ignore } from '@/services/failure';
import { guardDoubleTap } from '@/stores/doubleTap';
import { overlayStore } from '@/stores/overlays';
import { hideToasts, isError } from '@/stores/toast';

import { OverlayContext } from './Overlay';

const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };
const FADE_OUT = { from: { opacity: 1 }, to: { opacity: 0 } };

const countScrims = (by: number): void =>
  overlayStore.setState(({ scrims }) => ({ scrims: scrims + by }));

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** A tap on the scrim does not close it. */
  persistent?: boolean;
}

/** What sheets and dialogs share: the dimmed screen, the fade, and closing by a tap outside and by Back. */
export function Scrim({ children, style, persistent }: Props): ReactElement | null {
  const styles = useStyles();
  const { closing, dismiss = ignore } = use(OverlayContext);
  const fade = useMotion(closing ? FADE_OUT : FADE_IN);
  useBack(!closing, dismiss);

  useEffect(() => {
    if (closing) return;
    hideToasts((toast) => !isError(toast));
    countScrims(1);
    return () => countScrims(-1);
  }, [closing]);

  if (closing && !fade) return null;
  return (
    <Animated.View
      aria-hidden={closing}
      style={[StyleSheet.absoluteFill, closing && styles.closing, style, fade]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={persistent ? undefined : (event) => guardDoubleTap(event, dismiss)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {children}
    </Animated.View>
  );
}

const useStyles = themed((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  closing: { pointerEvents: 'none' },
}));
