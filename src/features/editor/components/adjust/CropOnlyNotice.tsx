import type { ReactElement } from 'react';

import { changeFit } from '@/collage/edits';
import type { Fit } from '@/collage/model';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useSession } from '@/context/session';
import { t } from '@/i18n';

export function CropOnlyNotice({ fit }: { fit: Fit }): ReactElement {
  const { edit } = useSession();
  return (
    <Banner text={t('adjust.cropOnly', { fit: t(`fit.${fit}.title`) })}>
      <Button
        small
        kind="plain"
        label={t('adjust.switchToCrop')}
        onPress={() => edit(changeFit('crop'))}
      />
    </Banner>
  );
}
