import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Setup } from '@/collage/model';
import { defaultSetup, setupAsPreset } from '@/collage/settings';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { AspectSection } from '@/components/pickers/AspectPicker';
import { FitPicker } from '@/components/pickers/FitPicker';
import { GridPicker } from '@/components/pickers/GridPicker';
import { ShapePreview } from '@/components/pickers/ShapePreview';
import { Section } from '@/components/Section';
import { TitleBar } from '@/components/TopBar';
import { useRuntime } from '@/context/runtime';
import { t } from '@/i18n';

import type { ScreenProps } from '../routes';

export function NewCollageScreen({ navigation }: ScreenProps<'NewCollage'>): ReactElement {
  const runtime = useRuntime();
  const [setup, setSetup] = useState<Setup>(() =>
    defaultSetup(runtime.settings.getState().settings),
  );
  const create = (): void => {
    const { projectId } = runtime.sessions.openNew(setupAsPreset(setup));
    navigation.replace('Editor', { projectId });
  };
  return (
    <>
      <TitleBar title={t('setup.title')} onBack={navigation.goBack} />
      <ShapePreview setup={setup} style={styles.preview} />
      <Page footer={<Button label={t('setup.create')} onPress={create} />}>
        <Section title={t('setup.grid')}>
          <GridPicker value={setup} onChange={(grid) => setSetup({ ...setup, ...grid })} />
        </Section>
        <AspectSection value={setup.aspect} onChange={(aspect) => setSetup({ ...setup, aspect })} />
        <Section title={t('setup.fit')}>
          <FitPicker value={setup.fit} onChange={(fit) => setSetup({ ...setup, fit })} />
        </Section>
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: '20%' },
});
