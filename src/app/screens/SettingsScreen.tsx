import type { ReactElement } from 'react';

import { TitleBar } from '@/components/TopBar';
import { SettingsList } from '@/features/settings/components/SettingsList';
import { t } from '@/i18n';

import type { ScreenProps } from '../routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return (
    <>
      <TitleBar title={t('settings.title')} onBack={navigation.goBack} />
      <SettingsList onRetake={() => navigation.navigate('Quiz')} />
    </>
  );
}
