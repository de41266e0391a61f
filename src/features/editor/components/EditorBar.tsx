import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { BackButton, TopBar } from '@/components/TopBar';
import { RADIUS, SHADOW, TOUCH } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { t } from '@/i18n';
import { isPreviewPanel } from '@/stores/editor/viewState';

import { saveDraft } from '../flows/saving';
import { useSeparator } from '../hooks/useSeparator';

export function EditorBar({ onBack }: { onBack(): void }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const locked = useEditor(isPreviewPanel);
  const saving = useEditor((state) => state.saving);
  const canUndo = useEditor(({ workspace }) => workspace.history.past.length > 0);
  const canRedo = useEditor(({ workspace }) => workspace.history.future.length > 0);
  return (
    <TopBar style={useSeparator('Bottom')}>
      <View style={styles.side}>
        <BackButton disabled={locked} onPress={onBack} />
      </View>
      <View style={[styles.capsule, useSeparator('')]}>
        <IconButton
          icon="rotate-ccw"
          size={18}
          label={t('common.undo')}
          disabled={locked || !canUndo}
          repeatable
          onPress={session.undo}
          style={styles.step}
        />
        <View style={[styles.rule, useSeparator('Left')]} />
        <IconButton
          icon="rotate-cw"
          size={18}
          label={t('editor.redo')}
          disabled={locked || !canRedo}
          repeatable
          onPress={session.redo}
          style={styles.step}
        />
      </View>
      <View style={[styles.side, styles.end]}>
        <Button
          label={t(saving ? 'saving.button' : 'common.save')}
          disabled={locked || saving}
          kind="plain"
          onPress={() => void saveDraft(session)}
          style={styles.save}
        />
      </View>
    </TopBar>
  );
}

const useStyles = themed((colors) => ({
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  step: { width: 52 },
  rule: { height: 22 },
  save: { minHeight: TOUCH, paddingLeft: 0 },
}));
