import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { filledCells } from '@/collage/edits';
import { collageOf } from '@/collage/workspace';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/metrics';
import { useEditor } from '@/context/session';
import { useCompact } from '@/hooks/useCompact';
import { t } from '@/i18n';
import { shapeLabel } from '@/i18n/labels';

export function StatusLine(): ReactElement {
  const compact = useCompact();
  const name = useEditor(({ project }) => project.name) ?? t('editor.untitled');
  const collage = useEditor(({ workspace }) => collageOf(workspace));
  const placed = t('editor.placed', {
    placed: filledCells(collage).length,
    total: collage.cells.length,
  });
  return (
    <View accessible style={styles.line}>
      <Text variant="small" weight="semibold" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="small" tone="muted" style={styles.facts}>
        {compact ? ` · ${placed}` : ` · ${shapeLabel(collage)} · ${placed}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
  },
  // A long name gives way before the count does.
  facts: { flexShrink: 0, maxWidth: '75%' },
});
