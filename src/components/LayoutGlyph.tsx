import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Grid, Size } from '@/collage/model';
import { ART } from '@/constants/palettes';

const { sage, mist, apricot, rose } = ART;
const MIXED = [sage, mist, apricot, rose, apricot, sage, mist, sage, rose, apricot, rose, mist];

interface Props {
  grid: Grid;
  size: Size;
  gap: number;
  radius: number;
  /** Taken in turn, row by row. */
  colors?: readonly string[];
}

/** A grid of rounded tiles: the mark, the templates, and every small picture of a layout. */
export function LayoutGlyph({
  grid: { rows, cols },
  size,
  gap,
  radius,
  colors = MIXED,
}: Props): ReactElement {
  return (
    <View style={[size, { gap }]}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {Array.from({ length: cols }, (_, col) => (
            <View
              key={col}
              style={[
                styles.tile,
                {
                  borderRadius: radius,
                  backgroundColor: colors[(row * cols + col) % colors.length],
                },
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  tile: { flex: 1 },
});
