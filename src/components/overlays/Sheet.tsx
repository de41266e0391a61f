import { use, useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { COLUMN_WIDTH, RADIUS, SHADOW, SPACE } from '@/constants/metrics';
import { themed } from '@/context/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useMotion } from '@/hooks/useMotion';

import { Text } from '../Text';
import { Layer, OverlayContext } from './Layer';
import { Title } from './Title';

const LOWERED = { transform: [{ translateY: 96 }] };
const RAISED = { transform: [{ translateY: 0 }] };
const RISE = { from: LOWERED, to: RAISED };
const SINK = { from: RAISED, to: LOWERED };
const CLOSING_DISTANCE = 72;
const CLOSING_SPEED = 900;

interface Props {
  title: string;
  subtitle?: string;
  /** Beside the title. */
  aside?: ReactNode;
  children: ReactNode;
  /** Held in view beneath what scrolls. */
  footer?: ReactNode;
  /** Given this, the sheet leaves the top of the screen in view, and says where its own top is. */
  onTop?(y: number): void;
}

export function Sheet({ title, subtitle, aside, children, footer, onTop }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const { closing, dismiss } = use(OverlayContext);
  const slide = useMotion(closing ? SINK : RISE);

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
          if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED) scheduleOnRN(dismiss);
          else pulled.set(withSpring(0));
        }),
    [dismiss, pulled],
  );

  return (
    <Layer clear={!!onTop} style={[styles.layer, { paddingTop: top + SPACE.sm }]}>
      <Animated.View
        style={[styles.frame, onTop && styles.low, slide]}
        onLayout={({ nativeEvent }) => onTop?.(nativeEvent.layout.y)}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismiss}
          style={[styles.sheet, { paddingBottom }, following]}
        >
          <GestureDetector gesture={pull}>
            <View style={styles.grip}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <View style={styles.titles}>
                  <Title>{title}</Title>
                  {subtitle && (
                    <Text variant="small" tone="muted">
                      {subtitle}
                    </Text>
                  )}
                </View>
                {aside}
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            persistentScrollbar
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </Layer>
  );
}

const useStyles = themed((colors) => ({
  layer: { justifyContent: 'flex-end', alignItems: 'center' },
  frame: { width: '100%', maxWidth: COLUMN_WIDTH, flexShrink: 1 },
  low: { maxHeight: '68%' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    boxShadow: `0 0 0 1px ${colors.hairline}, ${SHADOW.floating}`,
  },
  grip: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, paddingBottom: 12, gap: SPACE.sm },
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
  body: { paddingHorizontal: SPACE.md, gap: 12 },
  footer: { paddingHorizontal: SPACE.md, paddingTop: 12 },
}));
