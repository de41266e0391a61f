import type { ReactElement } from 'react';

import { FITS, type Fit } from '@/collage/model';
import { t } from '@/i18n';

import { Cards } from '../choices/Cards';
import type { ChoiceProps } from '../choices/Choice';
import { Segments } from '../choices/Segments';
import type { IconName } from '../Icon';
import { FitArt } from './FitArt';

const ICONS: Record<Fit, IconName> = { crop: 'crop', fit: 'minimize', fill: 'maximize' };

const OPTIONS = FITS.map((fit) => ({
  value: fit,
  title: t(`fit.${fit}.title`),
  detail: t(`fit.${fit}.detail`),
  icon: ICONS[fit],
  art: <FitArt fit={fit} />,
}));

export function FitPicker({
  pictured,
  ...choice
}: ChoiceProps<Fit> & { pictured?: boolean }): ReactElement {
  const props = { ...choice, label: t('setup.fit'), options: OPTIONS };
  return pictured ? <Cards {...props} /> : <Segments {...props} />;
}
