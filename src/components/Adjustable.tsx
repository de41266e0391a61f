import type { ReactElement } from 'react';
import { View, type NativeSyntheticEvent, type ViewProps } from 'react-native';

import { clamp } from '@/collage/rect';

// React Native's Flow types have this prop, and its TypeScript ones lack it.
declare module 'react-native' {
  interface ViewProps {
    onKeyDown?(event: NativeSyntheticEvent<{ key: string }>): void;
  }
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Values are whole numbers, which is all that the platforms' accessibility ranges hold. */
export interface AdjustableProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  /** For one key press or one swipe of a screen reader. */
  step?: number;
  disabled?: boolean;
  onChange(value: number): void;
}

interface Props extends AdjustableProps, ViewProps {
  /** Its value grows down the screen. */
  vertical?: boolean;
}

/** Lets a screen reader and a keyboard move whatever is dragged inside it. */
export function Adjustable({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  disabled,
  vertical,
  onChange,
  ...view
}: Props): ReactElement {
  const up = vertical ? -1 : 1;
  const keySteps: Record<string, number> = {
    ArrowLeft: -1,
    ArrowRight: 1,
    ArrowUp: up,
    ArrowDown: -up,
    Home: -Infinity,
    End: Infinity,
  };
  const move = (steps: number): void => {
    if (!disabled) onChange(clamp(value + steps * step, min, max));
  };
  return (
    <View
      {...view}
      accessible
      // `role="slider"` would give VoiceOver no adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      tabIndex={disabled ? -1 : 0}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        move(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onKeyDown={(event) => {
        const steps = keySteps[event.nativeEvent.key];
        if (!steps) return;
        event.preventDefault();
        move(steps);
      }}
    />
  );
}
