import type { ReactElement } from 'react';

import { ART } from '@/constants/palettes';

import { LayoutGlyph } from './LayoutGlyph';

const LOGO_COLORS = Array.from({ length: 12 }, (_, tile) => (tile === 6 ? ART.apricot : ART.sage));

export function Logo({ width }: { width: number }): ReactElement {
  const size = { width, height: width * 0.735 };
  return (
    <LayoutGlyph
      grid={{ rows: 3, cols: 4 }}
      size={size}
      gap={width * 0.06}
      radius={width * 0.06}
      colors={LOGO_COLORS}
    />
  );
}
