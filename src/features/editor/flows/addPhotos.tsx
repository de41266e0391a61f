import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/overlays/Dialog';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { PickedPhoto } from '@/services/types';
import type { Session } from '@/stores/editor/session';
import { isCovered, overlayStore, showOverlay } from '@/stores/overlays';
import { showFailure } from '@/stores/toast';
import { until } from '@/stores/until';

/** Imports what was picked, and says which photos were skipped and why. */
export async function importPicked(session: Session, picked: PickedPhoto[]): Promise<void> {
  const skipped = await session.importPhotos(picked);
  const [first] = skipped;
  if (!first) return;
  const title = t('importing.skipped', { count: skipped.length });
  if (skipped.every(({ failure }) => failure.kind === 'storageFull'))
    return showFailure(first.failure, title);

  await until(overlayStore, (state) => !isCovered(state));
  await showOverlay((close) => (
    <Dialog title={title} buttons={<Button label={t('common.ok')} onPress={close} />}>
      {skipped.map(({ name, failure }, index) => (
        <View key={index} accessible>
          <Text weight="medium" centred>
            {name}
          </Text>
          <Text variant="small" tone="muted" centred>
            {failure.message}
          </Text>
        </View>
      ))}
    </Dialog>
  ));
}

export const addPhotos = (session: Session): Promise<void> =>
  session.pick().then((picked) => importPicked(session, picked), showFailure);
