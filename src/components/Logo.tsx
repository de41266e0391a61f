import type { ReactElement } from 'react';

import { gridLayout } from '@/collage/grid';
import { ART } from '@/constants/palettes';

import { LayoutGlyph } from './LayoutGlyph';

const LOGO_COLORS = Array.from({ length: 12 }, (_, cell) => (cell === 6 ? ART.apricot : ART.sage));

export function Logo({ width }: { width: number }): ReactElement {
  const size = { width, height: width * 0.735 };
  return (
    <LayoutGlyph
      layout={gridLayout({ rows: 3, cols: 4 })}
      size={size}
      gap={width * 0.06}
      radius={width * 0.06}
      colors={LOGO_COLORS}
    />
  );
}
