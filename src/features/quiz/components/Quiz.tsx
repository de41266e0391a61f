import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BasicAspect, Setup } from '@/collage/model';
import {
  DEFAULT_SETTINGS,
  defaultSetup,
  setupAsDefaults,
  type ThemeName,
} from '@/collage/settings';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { SETUP_PARTS, SetupPicker } from '@/components/pickers/SetupPicker';
import { ThemePicker } from '@/components/pickers/ThemePicker';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/metrics';
import { useSettings } from '@/context/runtime';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBack } from '@/hooks/useBack';
import { useCompact } from '@/hooks/useCompact';
import { t } from '@/i18n';
import { hideToast, showToast } from '@/stores/toast';

import { QuizBar } from './QuizBar';

const STEPS = [...SETUP_PARTS, 'theme'] as const;

interface Props {
  onDone(): void;
  /** Leaves with nothing changed. A first launch has nowhere to go back to. */
  onLeave?(): void;
}

export function Quiz({ onDone, onLeave }: Props): ReactElement {
  const { settings, previewedTheme, previewTheme, change } = useSettings((state) => state);
  const compact = useCompact();
  const [setup, setSetup] = useState(() => defaultSetup(settings));
  const [index, setIndex] = useState(0);
  const step = STEPS[index] ?? 'theme';
  const theme = previewedTheme ?? settings.theme;

  const stepBack = (): void => setIndex(index - 1);
  useBack(index > 0, stepBack);
  useEffect(() => () => previewTheme(null), [previewTheme]);
  useAnnouncement(t(`quiz.${step}.title`));

  function finish(chosen: Setup<BasicAspect>, chosenTheme: ThemeName): void {
    void change({ ...setupAsDefaults(chosen), theme: chosenTheme, quizDone: true });
    previewTheme(null);
    onDone();
  }

  function skip(): void {
    finish(defaultSetup(DEFAULT_SETTINGS), DEFAULT_SETTINGS.theme);
    if (!onLeave) return;
    const run = (): void => {
      void change({ ...setupAsDefaults(defaultSetup(settings)), theme: settings.theme });
      hideToast(toast);
    };
    const toast = showToast({
      kind: 'info',
      text: t('quiz.skipped'),
      action: { label: t('common.undo'), run },
    });
  }

  return (
    <>
      <QuizBar
        step={index}
        total={STEPS.length}
        onBack={index > 0 ? stepBack : onLeave}
        onSkip={skip}
      />
      <Page
        subject={step}
        footer={
          step === 'theme' ? (
            <Button label={t('quiz.finish')} onPress={() => finish(setup, theme)} />
          ) : (
            <Button
              label={t('quiz.next')}
              // The last Next turns into Finish.
              repeatable={index < STEPS.length - 2}
              onPress={() => setIndex(index + 1)}
            />
          )
        }
      >
        <View style={styles.question}>
          <Text variant="label" tone="muted">
            {t('quiz.step', { step: index + 1, total: STEPS.length })}
          </Text>
          <Text role="heading" variant={compact ? 'heading' : 'display'}>
            {t(`quiz.${step}.title`)}
          </Text>
          {!compact && <Text tone="muted">{t(`quiz.${step}.detail`)}</Text>}
        </View>
        {step === 'theme' ? (
          <ThemePicker pictured value={theme} onChange={previewTheme} />
        ) : (
          <SetupPicker part={step} value={setup} onChange={setSetup} />
        )}
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACE.sm },
});
