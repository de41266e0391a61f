import { memo, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { collageOf } from '@/collage/workspace';
import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { useCompact } from '@/hooks/useCompact';
import { t } from '@/i18n';

import { ToolButton } from './ToolButton';
import { TOOLS } from '../config/tools';
import { useSeparator } from '../hooks/useSeparator';

/** When large type outgrows the row, the tools scroll and Export stays in view. */
export const ToolRow = memo(function ToolRow({ onExport }: { onExport(): void }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const { bottom } = useSafeAreaInsets();
  // As wide as the longest label where there is room, so that the tools are evenly spaced.
  const tool = {
    minWidth: useCompact() ? 60 : 70,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 7,
  };
  const empty = useEditor(({ workspace }) => !collageOf(workspace).cells.some(Boolean));
  return (
    <View style={[styles.row, useSeparator('Top'), { paddingBottom: bottom }]}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        style={styles.tools}
        contentContainerStyle={styles.content}
      >
        {TOOLS.map(({ run, ...look }) => (
          <ToolButton key={look.label} {...look} onPress={() => run(session)} style={tool} />
        ))}
      </ScrollView>
      {/* Catches the tap that a disabled Export lets through, to say why it is disabled. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => empty && session.notify(t('hint.addPhotos'))}
        style={styles.export}
      >
        <ToolButton
          highlighted
          icon="download"
          label={t('editor.tools.export')}
          disabled={empty}
          accessibilityHint={empty ? t('hint.addPhotos') : undefined}
          onPress={onExport}
          style={[tool, empty && styles.passThrough]}
        />
      </Pressable>
    </View>
  );
});

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.surface },
  tools: { flexGrow: TOOLS.length, maxWidth: COLUMN_WIDTH },
  content: { flexGrow: 1 },
  export: { flexGrow: 1, maxWidth: COLUMN_WIDTH / TOOLS.length },
  passThrough: { pointerEvents: 'none' },
}));
