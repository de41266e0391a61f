import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { collageOf, contentOf, isImporting } from '@/collage/workspace';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { SPACE, TOUCH } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { t } from '@/i18n';
import type { EditorState } from '@/stores/editor/state';

const NOTICE_MS = 4000;

function nextStep({ workspace, uris, selectedPhotoId }: EditorState): string {
  const { cells } = collageOf(workspace);
  if (contentOf(workspace).photos.length === 0)
    return t(isImporting(workspace) ? 'hint.importing' : 'hint.addPhotos');
  if (cells.some((cell) => cell && !uris[cell.photoId])) return t('hint.missing');
  const settled = !selectedPhotoId || cells.some((cell) => cell?.photoId === selectedPhotoId);
  if (settled && cells.every(Boolean)) return t('hint.full');
  return t(selectedPhotoId ? 'hint.place' : 'hint.choose');
}

/** The one line under the canvas: what to do next, or for a moment what just happened. */
export function Hint(): ReactElement {
  const styles = useStyles();
  const { store, undo } = useSession();
  const notice = useEditor((state) => state.notice);
  const step = useEditor(nextStep);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => store.setState({ notice: null }), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice, store]);

  return (
    <View style={styles.lane}>
      <View testID="hint" style={[styles.pill, notice?.action === 'undo' && styles.withAction]}>
        <Text variant="note" tone="onInverse" centred style={styles.words}>
          {notice?.text ?? step}
        </Text>
        {notice?.action === 'undo' && (
          <Button
            small
            kind="plain"
            tone="accentOnInverse"
            label={t('editor.undo')}
            onPress={undo}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  // Tall enough for a notice with its button, so that the canvas stays still when one appears.
  lane: {
    minHeight: TOUCH + 12,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: TOUCH / 2,
    backgroundColor: colors.inverse,
  },
  withAction: { paddingLeft: 18, paddingRight: SPACE.xs },
  words: { paddingVertical: 7 },
}));
