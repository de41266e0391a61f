import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { useRuntime } from '@/context/runtime';

import { Text } from '../Text';

interface Props {
  children: string;
  centred?: boolean;
  takesFocus?: boolean;
}

/** An overlay's heading, where the focus lands when the overlay opens or its subject changes. */
export function Title({ children, centred, takesFocus = true }: Props): ReactElement {
  const { system } = useRuntime();
  const heading = useRef<View>(null);
  useEffect(() => {
    if (takesFocus && heading.current) system.focus(heading.current);
  }, [system, takesFocus, children]);
  return (
    <View ref={heading} accessible role="heading" tabIndex={-1}>
      <Text variant="heading" centred={centred}>
        {children}
      </Text>
    </View>
  );
}
