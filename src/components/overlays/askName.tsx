import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, Platform, TextInput, View } from 'react-native';

import { MAX_NAME_LENGTH, nameLength, nameProblem } from '@/collage/names';
import { RADIUS, SPACE } from '@/constants/metrics';
import { TYPE } from '@/constants/type';
import { themed, usePalette } from '@/context/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { showOverlay } from '@/stores/overlays';

import { Button } from '../Button';
import { EvenRow } from '../EvenRow';
import { Text } from '../Text';
import { Dialog } from './Dialog';

// On Android `focus()` can come before the field is attached, and then brings up no keyboard. On
// iOS `autoFocus` skips `selectTextOnFocus`.
const AUTO_FOCUS = Platform.OS === 'android';

interface Prompt {
  title: string;
  suggestion: string;
  action: string;
}

function NamePrompt({
  title,
  suggestion,
  action,
  close,
}: Prompt & { close(name?: string): void }): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const [name, setName] = useState(suggestion);
  const problem = nameProblem(name);

  useAnnouncement(problem && t(`name.${problem}`));

  const field = useRef<TextInput>(null);
  useEffect(() => {
    if (!AUTO_FOCUS) field.current?.focus();
  }, []);

  const submit = (): void => {
    if (problem) return;
    Keyboard.dismiss();
    close(name.trim());
  };

  return (
    <Dialog
      title={title}
      hasField
      buttons={
        <EvenRow>
          <Button label={t('common.cancel')} kind="outline" onPress={close} />
          <Button label={action} disabled={!!problem} onPress={submit} />
        </EvenRow>
      }
    >
      <View style={styles.caption}>
        <Text variant="caption" tone="muted">
          {t('name.label')}
        </Text>
        <Text variant="caption" tone={problem === 'long' ? 'danger' : 'muted'}>
          {nameLength(name)}/{MAX_NAME_LENGTH}
        </Text>
      </View>
      <TextInput
        aria-label={t('name.label')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        ref={field}
        autoFocus={AUTO_FOCUS}
        selectTextOnFocus
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        keyboardAppearance={colors.scheme}
        cursorColor={colors.accent}
        style={[styles.field, problem && styles.invalid]}
      />
      {problem && (
        <Text variant="note" tone="danger">
          {t(`name.${problem}`)}
        </Text>
      )}
    </Dialog>
  );
}

/** Resolves with a valid, trimmed name, or with undefined if the prompt is dismissed. */
export const askName = (prompt: Prompt): Promise<string | undefined> =>
  showOverlay<string>((close) => <NamePrompt {...prompt} close={close} />);

const useStyles = themed((colors) => ({
  caption: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACE.sm },
  field: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: 48,
    paddingHorizontal: 12,
    color: colors.text,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
  },
  invalid: { borderColor: colors.danger },
}));
