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
import { useRuntime, useSettings } from '@/context/runtime';
import { useBack } from '@/hooks/useBack';
import { useCompact } from '@/hooks/useCompact';
import { t } from '@/i18n';

import { QuizBar } from './QuizBar';

const STEPS = [...SETUP_PARTS, 'theme'] as const;

interface Props {
  onDone(): void;
  /** Leaves with nothing changed. A first launch has nowhere to go back to. */
  onLeave?(): void;
}

export function Quiz({ onDone, onLeave }: Props): ReactElement {
  const { system } = useRuntime();
  const { settings, previewedTheme, previewTheme, change } = useSettings((state) => state);
  const compact = useCompact();
  const [setup, setSetup] = useState(() => defaultSetup(settings));
  const [index, setIndex] = useState(0);
  const step = STEPS[index] ?? 'theme';
  const theme = previewedTheme ?? settings.theme;

  const stepBack = (): void => setIndex(index - 1);
  useBack(index > 0, stepBack);
  useEffect(() => () => previewTheme(null), [previewTheme]);
  useEffect(() => system.announce(t(`quiz.${step}.title`)), [system, step]);

  function finish(chosen: Setup<BasicAspect>, chosenTheme: ThemeName): void {
    void change({ ...setupAsDefaults(chosen), theme: chosenTheme, quizDone: true });
    previewTheme(null);
    onDone();
  }

  return (
    <>
      <QuizBar
        step={index}
        total={STEPS.length}
        onBack={index > 0 ? stepBack : onLeave}
        onSkip={() => finish(defaultSetup(DEFAULT_SETTINGS), DEFAULT_SETTINGS.theme)}
      />
      <Page
        subject={step}
        footer={
          step === 'theme' ? (
            <Button label={t('quiz.finish')} onPress={() => finish(setup, theme)} />
          ) : (
            <Button label={t('quiz.next')} onPress={() => setIndex(index + 1)} />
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
