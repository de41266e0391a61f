import { useRef, type ReactElement, type RefObject } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface PressProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  onLongPress?(): void;
}

let pressedLast: RefObject<View | null> = { current: null };

/** The control that was used last, to which an overlay hands the focus back. */
export const lastPressed = (): RefObject<View | null> => pressedLast;

function remember(control: RefObject<View | null>): void {
  pressedLast = control;
}

/** What every control is made of: a button unless told otherwise, which shows that it is pressed. */
export function Press({
  style,
  onPress,
  onLongPress,
  disabled,
  ...rest
}: PressProps): ReactElement {
  const control = useRef<View>(null);
  const run = (action: () => void): void => {
    remember(control);
    action();
  };
  return (
    <Pressable
      ref={control}
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => run(onPress)}
      onLongPress={onLongPress && (() => run(onLongPress))}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
