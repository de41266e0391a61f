import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Layout, Rect, Size } from '@/collage/model';
import { scalePixels, scaleRect } from '@/collage/rect';
import { frameFor, placeCells } from '@/collage/scene';
import { ART } from '@/constants/palettes';

import { absoluteRect } from './collage/absoluteRect';

const { sage, mist, apricot, rose } = ART;
const MIXED = [sage, mist, apricot, rose, apricot, sage, mist, sage, rose, apricot, rose, mist];
/** Cells are placed in hundredths of a point, so that equal ones look equal at any size. */
const FINENESS = 100;

interface BlockProps {
  radius: number;
  /** Taken in turn, cell by cell. */
  colors?: readonly string[];
}

/** Blocks of colour in the place of photos. */
export function ColorBlocks({
  cells,
  radius,
  colors = MIXED,
}: BlockProps & { cells: Rect[] }): ReactElement[] {
  return cells.map((cell, index) => (
    <View
      key={index}
      style={{
        ...absoluteRect(cell),
        borderRadius: radius,
        backgroundColor: colors[index % colors.length],
      }}
    />
  ));
}

interface Props extends BlockProps {
  layout: Layout;
  size: Size;
  gap: number;
}

/** A small picture of a layout, as in the logo and the grids' chips. */
export function LayoutGlyph({ layout, size, gap, ...blocks }: Props): ReactElement {
  const spacing = Math.round(gap * FINENESS);
  const { cells } = placeCells(layout, frameFor(scalePixels(size, FINENESS), 0, spacing), spacing);
  return (
    <View style={size}>
      <ColorBlocks cells={cells.map((cell) => scaleRect(cell, 1 / FINENESS))} {...blocks} />
    </View>
  );
}
