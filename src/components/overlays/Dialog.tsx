import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SHADOW, SPACE } from '@/constants/metrics';
import { themed } from '@/context/theme';
import { useMotion } from '@/hooks/useMotion';

import { cardSurface } from '../surfaces';
import { OverlayContext } from './Overlay';
import { Scrim } from './Scrim';
import { Title } from './Title';

const SPRING = {
  from: { transform: [{ scale: 0.94 }] },
  '70%': { transform: [{ scale: 1.01 }] },
  to: { transform: [{ scale: 1 }] },
};

interface Props {
  title: string;
  children: ReactNode;
  /** Held in view beneath what scrolls. */
  buttons: ReactNode;
  /** A field inside takes the focus itself. */
  hasField?: boolean;
  /** For one that appears by itself, perhaps under a tap that was meant for the screen. */
  persistent?: boolean;
}

export function Dialog({ title, children, buttons, hasField, persistent }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { dismiss } = use(OverlayContext);
  const spring = useMotion(SPRING);
  return (
    <Scrim persistent={persistent}>
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismiss}
          style={[
            styles.dialog,
            { marginTop: top + SPACE.sm, marginBottom: bottom + SPACE.sm },
            spring,
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            <Title centred takesFocus={!hasField}>
              {title}
            </Title>
            {children}
          </ScrollView>
          <View style={buttons ? styles.buttons : styles.foot}>{buttons}</View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Scrim>
  );
}

const useStyles = themed((colors) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  dialog: {
    ...cardSurface(colors),
    width: '100%',
    maxWidth: 328,
    flexShrink: 1,
    borderRadius: RADIUS.xl,
    boxShadow: SHADOW.floating,
  },
  body: { padding: 20, paddingBottom: 0, gap: SPACE.sm },
  foot: { height: SPACE.lg },
  buttons: { padding: 20, paddingBottom: SPACE.md, gap: SPACE.sm },
}));
