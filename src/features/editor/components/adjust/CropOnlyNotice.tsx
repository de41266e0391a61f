import type { ReactElement } from 'react';

import { changeFit } from '@/collage/edits';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useSession } from '@/context/session';
import { t } from '@/i18n';

export function CropOnlyNotice(): ReactElement {
  const { edit } = useSession();
  return (
    <Banner text={t('adjust.cropOnly')}>
      <Button
        small
        kind="plain"
        label={t('adjust.switchToCrop')}
        onPress={() => edit(changeFit('crop'))}
      />
    </Banner>
  );
}
