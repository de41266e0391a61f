import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Layout, Size } from '@/collage/model';
import { scalePixels, scaleRect } from '@/collage/rect';
import { frameFor, placeCells } from '@/collage/scene';
import { ART } from '@/constants/palettes';

import { absoluteRect } from './collage/absoluteRect';

const { sage, mist, apricot, rose } = ART;
const MIXED = [sage, mist, apricot, rose, apricot, sage, mist, sage, rose, apricot, rose, mist];
/** Cells are placed in hundredths of a point, so that equal ones look equal at any size. */
const FINENESS = 100;

interface Props {
  layout: Layout;
  size: Size;
  gap: number;
  radius: number;
  /** Taken in turn, cell by cell. */
  colors?: readonly string[];
}

/** A layout as rounded blocks of colour: the logo, the templates, and the grids' chips. */
export function LayoutGlyph({ layout, size, gap, radius, colors = MIXED }: Props): ReactElement {
  const spacing = Math.round(gap * FINENESS);
  const { cells } = placeCells(layout, frameFor(scalePixels(size, FINENESS), 0, spacing), spacing);
  return (
    <View style={size}>
      {cells.map((cell, index) => (
        <View
          key={index}
          style={{
            ...absoluteRect(scaleRect(cell, 1 / FINENESS)),
            borderRadius: radius,
            backgroundColor: colors[index % colors.length],
          }}
        />
      ))}
    </View>
  );
}
