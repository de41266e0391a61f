import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gridLayout } from '@/collage/grid';
import { SPACE } from '@/constants/metrics';
import { ART } from '@/constants/palettes';
import { usePalette } from '@/context/theme';
import { useCompact } from '@/hooks/useCompact';

import { LayoutGlyph } from './LayoutGlyph';
import { Text } from './Text';

interface Props {
  title?: string;
  text: string;
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function EmptyState({ title, text, children }: Props): ReactElement {
  const { fill } = usePalette();
  const side = useCompact() ? 64 : 96;
  return (
    <View style={[styles.container, { paddingVertical: side / 3 }]}>
      <LayoutGlyph
        layout={gridLayout({ rows: 2, cols: 2 })}
        size={{ width: side, height: side }}
        gap={6}
        radius={side / 8}
        colors={[ART.mist, fill, fill, ART.apricot]}
      />
      {title && (
        <Text role="heading" variant="heading" centred>
          {title}
        </Text>
      )}
      <Text tone="muted" centred style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACE.md },
  text: { maxWidth: 288 },
});
