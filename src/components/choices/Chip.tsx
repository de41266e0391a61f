import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/metrics';
import { themed, usePalette } from '@/context/theme';

import { Text } from '../Text';
import { Choice } from './Choice';

export const GLYPH_BOX = { width: 24, height: 24 };
export const CHIP_GAP = 6;

interface Props {
  title: string;
  name?: string;
  chosen: boolean;
  /** In a row that scrolls, and so gives it no width. */
  scrolling?: boolean;
  repeatable?: boolean;
  onPress(): void;
  glyph(color: string): ReactNode;
}

export function Chip({
  title,
  name = title,
  chosen,
  glyph,
  scrolling,
  ...press
}: Props): ReactElement {
  const styles = useStyles();
  const tone = chosen ? 'onAccent' : 'muted';
  const color = usePalette()[tone];
  return (
    <Choice
      name={name}
      chosen={chosen}
      {...press}
      style={[styles.chip, scrolling && styles.scrolling, chosen && styles.chosen]}
    >
      <View style={styles.glyph}>{glyph(color)}</View>
      <Text variant="note" weight={chosen ? 'semibold' : 'medium'} tone={tone}>
        {title}
      </Text>
    </Choice>
  );
}

const useStyles = themed((colors) => ({
  chip: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 7,
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
  },
  // At this width the last chip in view is cut by the edge of every common phone.
  scrolling: { flexGrow: 1, minWidth: 59, paddingHorizontal: 6 },
  chosen: { backgroundColor: colors.accent },
  glyph: { ...GLYPH_BOX, alignItems: 'center', justifyContent: 'center' },
}));
