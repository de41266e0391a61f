import { use, useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { ignore } from '@/services/failure';
import { guardDoubleTap } from '@/stores/doubleTap';

import { FocusReturnContext } from './overlays/Coverable';

export interface PressProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>;
  /** It stays in place when tapped, and each quick tap counts, as on Undo or a stepper. */
  repeatable?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

/** What every control is made of: a button unless told otherwise, which shows that it is pressed. */
export function Press({
  style,
  repeatable,
  onPress,
  onLongPress,
  disabled,
  ...rest
}: PressProps): ReactElement {
  const control = useRef<View>(null);
  const longPressed = useRef(false);
  const remember = use(FocusReturnContext);
  const run = (action = onPress): void => {
    remember(control);
    action();
  };
  return (
    <Pressable
      ref={control}
      role="button"
      {...rest}
      disabled={disabled}
      onPress={(event) => (repeatable ? run() : guardDoubleTap(event, run))}
      onLongPress={
        onLongPress &&
        (() => {
          longPressed.current = true;
          run(onLongPress);
        })
      }
      onPressOut={(event) => {
        // The finger lifts over whatever the long-press has opened.
        if (longPressed.current) guardDoubleTap(event, ignore);
        longPressed.current = false;
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
