import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { t } from '@/i18n';

import { Banner } from './Banner';
import { OpenSettingsButton } from './OpenSettingsButton';

export function AccessNotice({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return (
    <Banner text={t('importing.denied')} style={style}>
      <OpenSettingsButton kind="plain" />
    </Banner>
  );
}
