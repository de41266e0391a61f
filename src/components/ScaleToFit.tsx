import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Size } from '@/collage/model';
import { scaleToFit } from '@/collage/rect';
import { useSize } from '@/hooks/useSize';

interface Props extends Omit<ViewProps, 'children'> {
  size: Size;
  children(scale: number): ReactNode;
}

/** Centres something of a fixed shape in the room it is given, at the largest scale that fits. */
export function ScaleToFit({ size, children, ...rest }: Props): ReactElement {
  const [room, onLayout] = useSize();
  return (
    <View {...rest} onLayout={onLayout}>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        {room && children(scaleToFit(size, room))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
