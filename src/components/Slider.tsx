import NativeSlider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/collage/rect';
import { SPACE, TOUCH } from '@/constants/metrics';
import { usePalette } from '@/context/theme';
import { useSize } from '@/hooks/useSize';

import { Adjustable, type AdjustableProps } from './Adjustable';
import { Text } from './Text';

/** By this distance a touch has shown whether it slides the thumb or scrolls the page. */
const SLOP = 6;
const THUMB_RADIUS = 12;

interface Props extends Omit<AdjustableProps, 'valueText'> {
  /** Shown before the track. */
  title?: string;
  format(value: number): string;
  /** While the thumb is held. `onChange` follows when it is let go. */
  onSlide?(value: number): void;
}

/**
 * A slider with its value beside it. The platform's slider only draws: Android's takes touches on
 * less than half of the row's height.
 */
export function Slider({ title, format, onSlide, ...range }: Props): ReactElement {
  const { min, max, disabled, onChange } = range;
  const colors = usePalette();
  const [track, onLayout] = useSize();
  const [sliding, setSliding] = useState<number | null>(null);
  const value = sliding ?? range.value;

  function valueAt({ x }: { x: number }): number {
    const share = (x - THUMB_RADIUS) / ((track?.width ?? Infinity) - 2 * THUMB_RADIUS);
    return Math.round(min + clamp(share, 0, 1) * (max - min));
  }

  const slide = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate((event) => {
      setSliding(valueAt(event));
      if (valueAt(event) !== value) onSlide?.(valueAt(event));
    })
    .onEnd((event) => {
      setSliding(null);
      onChange(valueAt(event));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDistance(SLOP)
    .onStart((event) => onChange(valueAt(event)));

  return (
    <View aria-disabled={disabled} style={[styles.row, disabled && styles.disabled]}>
      {title && (
        <Text aria-hidden variant="small" weight="medium" style={styles.title}>
          {title}
        </Text>
      )}
      <Adjustable {...range} value={value} valueText={format(value)} style={styles.control}>
        <GestureDetector gesture={Gesture.Race(slide, tap)} touchAction="pan-y">
          <View collapsable={false} onLayout={onLayout} style={styles.track}>
            <View aria-hidden style={styles.drawing}>
              <NativeSlider
                step={1}
                value={value}
                minimumValue={min}
                maximumValue={max}
                minimumTrackTintColor={colors.accent}
                maximumTrackTintColor={`${colors.outline}55`}
                thumbTintColor={colors.accent}
              />
            </View>
          </View>
        </GestureDetector>
        <Text variant="small" weight="medium" tone="accent" style={styles.value}>
          {format(value)}
        </Text>
      </Adjustable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  disabled: { opacity: 0.38 },
  title: { minWidth: 62 },
  control: {
    flexGrow: 1,
    minWidth: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  track: { flex: 1 },
  drawing: { height: TOUCH, justifyContent: 'center', pointerEvents: 'none' },
  value: { minWidth: 48, flexShrink: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
