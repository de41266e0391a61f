import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/overlays/Dialog';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { Skipped } from '@/stores/editor/importing';
import type { Session } from '@/stores/editor/session';
import { showOverlay } from '@/stores/overlays';
import { showFailure } from '@/stores/toast';

/** Says which photos an import skipped, and why. */
export async function reportSkipped(session: Session, skipped: Skipped[]): Promise<void> {
  const [first] = skipped;
  if (!first) return;
  const title = t('importing.skipped', { count: skipped.length });
  if (skipped.every(({ failure }) => failure.kind === 'storageFull'))
    return showFailure(first.failure, title);

  await showOverlay(
    (close) => (
      <Dialog persistent title={title} buttons={<Button label={t('common.ok')} onPress={close} />}>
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
    ),
    session.closed,
  );
}

export const addPhotos = (session: Session): Promise<void> =>
  session.pickAndImport().then((skipped) => reportSkipped(session, skipped), showFailure);
