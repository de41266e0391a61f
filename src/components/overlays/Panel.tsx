import { use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { COLUMN_WIDTH, RADIUS, SHADOW, SPACE } from '@/constants/metrics';
import type { Tone } from '@/constants/palettes';
import { themed } from '@/context/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useMotion } from '@/hooks/useMotion';

import { ScrollColumn } from '../ScrollColumn';
import { Text } from '../Text';
import { OverlayContext } from './Overlay';
import { Title } from './Title';

const LOWERED = { transform: [{ translateY: 96 }] };
const RAISED = { transform: [{ translateY: 0 }] };
const RISE = { from: LOWERED, to: RAISED };
const SINK = { from: RAISED, to: LOWERED };
const CLOSING_DISTANCE = 72;
const CLOSING_SPEED = 900;
/** Large type can make the header taller than this. The subtitle then scrolls with the rest. */
const MAX_HEADER_HEIGHT = 100;

export interface PanelProps {
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  /** Beside the title. */
  aside?: ReactNode;
  children: ReactNode;
  /** Held in view beneath what scrolls. */
  footer?: ReactNode;
  /** Packed tight, to leave a short phone its canvas. */
  dense?: boolean;
}

/** The card at the foot of the screen, which rises into place and closes when pulled down. */
export function Panel({
  title,
  subtitle,
  subtitleTone = 'muted',
  aside,
  children,
  footer,
  dense,
}: PanelProps): ReactElement {
  const styles = useStyles();
  const gap = dense ? SPACE.xs : 12;
  const paddingBottom = useBottomPadding();
  const { closing, dismiss } = use(OverlayContext);
  const slide = useMotion(closing ? SINK : RISE);
  const [scrolls, setScrolls] = useState(false);
  const [crowded, setCrowded] = useState(false);
  const caption = subtitle && (
    <Text variant="small" tone={subtitleTone}>
      {subtitle}
    </Text>
  );

  const pulled = useSharedValue(0);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, pulled.get()) }],
  }));
  const pull = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(8)
        .onUpdate(({ translationY }) => pulled.set(translationY))
        .onEnd(({ translationY, velocityY }) => {
          if (dismiss && (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED))
            scheduleOnRN(dismiss);
          else pulled.set(withSpring(0));
        }),
    [dismiss, pulled],
  );

  return (
    <Animated.View style={[styles.frame, slide]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[styles.panel, { paddingBottom }, following]}
      >
        <GestureDetector gesture={pull}>
          <View style={[styles.grip, { paddingBottom: gap }]}>
            <View style={styles.handle} />
            <View
              style={styles.header}
              onLayout={({ nativeEvent }) =>
                nativeEvent.layout.height > MAX_HEADER_HEIGHT && setCrowded(true)
              }
            >
              <View style={styles.titles}>
                <Title>{title}</Title>
                {!crowded && caption}
              </View>
              {aside}
            </View>
          </View>
        </GestureDetector>
        <ScrollColumn
          onScrollable={setScrolls}
          style={[styles.scroller, scrolls && styles.ruled]}
          contentContainerStyle={[styles.body, { gap }]}
        >
          {crowded && caption}
          {children}
        </ScrollColumn>
        {footer && <View style={[styles.body, { paddingTop: gap }]}>{footer}</View>}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = themed((colors) => ({
  frame: { width: '100%', maxWidth: COLUMN_WIDTH, flexShrink: 1, alignSelf: 'center' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    boxShadow: `0 0 0 1px ${colors.hairline}, ${SHADOW.floating}`,
  },
  grip: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  handle: {
    width: 40,
    height: 5,
    borderRadius: RADIUS.pill,
    alignSelf: 'center',
    backgroundColor: colors.hairline,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  titles: { flexShrink: 1 },
  scroller: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: 'transparent' },
  ruled: { borderColor: colors.hairline },
  body: { paddingHorizontal: SPACE.md },
}));
