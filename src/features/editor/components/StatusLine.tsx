import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { filledCells } from '@/collage/edits';
import { DraftName } from '@/components/DraftName';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/metrics';
import { useEditor } from '@/context/session';
import { useCompact } from '@/hooks/useCompact';
import { t } from '@/i18n';
import { shapeLabel } from '@/i18n/labels';
import { shownCollage } from '@/stores/editor/state';

import { useExportsOnWhite } from '../hooks/useExportsOnWhite';

export const StatusLine = memo(function StatusLine(): ReactElement {
  const compact = useCompact();
  const name = useEditor(({ info }) => info.name) ?? t('editor.untitled');
  const facts = useEditor((state) => {
    const collage = shownCollage(state);
    const placed = t('editor.placed', {
      placed: filledCells(collage).length,
      total: collage.cells.length,
    });
    return compact ? ` · ${placed}` : ` · ${shapeLabel(collage)} · ${placed}`;
  });
  return (
    <View accessible style={styles.status}>
      <View style={styles.line}>
        <DraftName name={name} variant="small" numberOfLines={1} />
        <Text variant="small" tone="muted" style={styles.facts}>
          {facts}
        </Text>
      </View>
      {useExportsOnWhite() && (
        <Text variant="caption" weight="regular" tone="muted" centred>
          {t('editor.exportsOnWhite')}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // As tall with one line as with two.
  status: {
    minHeight: 42,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: 3,
  },
  line: { flexDirection: 'row', justifyContent: 'center' },
  // A long name gives way before the count does.
  facts: { flexShrink: 0, maxWidth: '75%' },
});
