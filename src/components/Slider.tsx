import NativeSlider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { SPACE, TOUCH } from '@/constants/metrics';
import { usePalette } from '@/context/theme';

import { Adjustable, type AdjustableProps } from './Adjustable';
import { Text } from './Text';

/** By this distance a touch has shown whether it slides the thumb or scrolls the page. */
const SLOP = 8;

interface Props extends AdjustableProps {
  /** Shown before the track. */
  title?: string;
  /** While the thumb is held. `onChange` follows when it is let go. */
  onSlide(value: number): void;
}

interface Touch {
  x: number;
  y: number;
  startValue: number;
  intent?: 'slide' | 'scroll';
}

/** A slider with its value beside it. A touch that scrolls the page leaves the value as it was. */
export function Slider({ title, onSlide, ...range }: Props): ReactElement {
  const { value, valueText, min, max, disabled, onChange } = range;
  const colors = usePalette();
  const touch = useRef<Touch>(null);
  const held = useRef(false);
  // The thumb keeps a position of its own, and only mounting it again puts it back.
  const [resets, setResets] = useState(0);

  function onTouchMove({ nativeEvent: { touches } }: GestureResponderEvent): void {
    const [start, finger] = [touch.current, touches[0]];
    if (!start || start.intent || !finger) return;
    const [across, down] = [Math.abs(finger.pageX - start.x), Math.abs(finger.pageY - start.y)];
    if (Math.max(across, down) < SLOP) return;
    start.intent = down > across ? 'scroll' : 'slide';
    if (start.intent === 'scroll') onChange(start.startValue);
  }

  function onSlidingComplete(next: number): void {
    if (touch.current?.intent === 'scroll') setResets(resets + 1);
    else onChange(next);
    touch.current = null;
    held.current = false;
  }

  return (
    <View aria-disabled={disabled} style={[styles.row, disabled && styles.disabled]}>
      {title && (
        <Text aria-hidden variant="small" weight="medium" style={styles.title}>
          {title}
        </Text>
      )}
      <Adjustable
        {...range}
        onTouchStart={({ nativeEvent: { touches } }) => {
          const [finger] = touches;
          touch.current = finger ? { x: finger.pageX, y: finger.pageY, startValue: value } : null;
        }}
        onTouchMove={onTouchMove}
        style={styles.control}
      >
        <View aria-hidden style={styles.track}>
          <NativeSlider
            key={resets}
            tapToSeek
            step={1}
            value={value}
            minimumValue={min}
            maximumValue={max}
            disabled={disabled}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={`${colors.outline}55`}
            thumbTintColor={colors.accent}
            style={styles.slider}
            onSlidingStart={() => void (held.current = true)}
            onValueChange={(next) =>
              held.current && touch.current?.intent !== 'scroll' && onSlide(next)
            }
            onSlidingComplete={onSlidingComplete}
          />
        </View>
        <Text variant="small" weight="medium" tone="accent" style={styles.value}>
          {valueText}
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
  slider: { height: TOUCH, flexBasis: TOUCH },
  value: { minWidth: 48, flexShrink: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
