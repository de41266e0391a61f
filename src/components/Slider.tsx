import NativeSlider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { clamp } from '@/collage/rect';
import { TOUCH } from '@/constants/metrics';
import { usePalette } from '@/context/theme';

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

/** Values are whole numbers, which is all that the platforms' accessibility ranges hold. */
interface Props {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  keyStep?: number;
  /** While the thumb is held. */
  onSlide(value: number): void;
  /** When it is let go, or moved by a key or a screen reader. */
  onChange(value: number): void;
}

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  keyStep = 1,
  onSlide,
  onChange,
}: Props): ReactElement {
  const colors = usePalette();
  const held = useRef(false);
  return (
    <NativeSlider
      aria-label={label}
      // The native slider is no View, so it does not translate the aria- props.
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      tabIndex={0}
      tapToSeek
      step={1}
      value={value}
      minimumValue={min}
      maximumValue={max}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={`${colors.outline}55`}
      thumbTintColor={colors.accent}
      style={styles.slider}
      onSlidingStart={() => {
        held.current = true;
      }}
      onValueChange={(next) => (held.current ? onSlide : onChange)(next)}
      onSlidingComplete={(next) => {
        held.current = false;
        onChange(next);
      }}
      onKeyDown={(event) => {
        const steps = KEY_STEPS[event.key];
        if (!steps) return;
        event.preventDefault();
        onChange(clamp(value + steps * keyStep, min, max));
      }}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH },
});
