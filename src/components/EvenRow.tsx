import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/metrics';

interface Props extends ViewProps {
  /** How many share a line. All of them, unless told. */
  across?: number;
  gap?: number;
}

/**
 * Children of equal width side by side. When large type outgrows them, they wrap. Give it no border
 * or padding: Yoga takes the shares from the width of this row's parent.
 */
export function EvenRow({ across, gap = SPACE.sm, children, style, ...rest }: Props): ReactElement {
  const items = Children.toArray(children) as ReactElement[];
  // A hair under an even share, so that rounding never wraps the last one.
  const share = { minWidth: `${99.8 / (across ?? items.length)}%`, padding: gap / 2 } as const;
  return (
    <View {...rest} style={[styles.row, { margin: -gap / 2 }, style]}>
      {items.map((item) => (
        <View key={item.key} style={[styles.item, share]}>
          {item}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  item: { flexGrow: 1, maxWidth: '100%' },
});
