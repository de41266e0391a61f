import Feather from '@expo/vector-icons/Feather';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { Tone } from '@/constants/palettes';
import { usePalette } from '@/context/theme';

type FeatherName = keyof typeof Feather.glyphMap;
/** Material icons stand in for the few that Feather lacks. */
export type IconName = FeatherName | 'broken-image' | 'flip' | 'rotate-90-degrees-cw';

const isFeather = (name: IconName): name is FeatherName => name in Feather.glyphMap;

export const ICON_FONTS = { ...Feather.font, ...MaterialIcons.font };

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For marks over a photo, which do not follow the theme. */
  color?: string;
}

export function Icon({ name, size = 20, tone = 'text', color }: Props): ReactElement {
  const colors = usePalette();
  const look = { size, color: color ?? colors[tone], 'aria-hidden': true };
  return isFeather(name) ? (
    <Feather name={name} {...look} />
  ) : (
    <MaterialIcons name={name} {...look} />
  );
}
