import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { defaultSetup, setupAsDefaults } from '@/collage/settings';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { SetupPicker, type SetupPart } from '@/components/pickers/SetupPicker';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/metrics';
import { useSettings } from '@/context/runtime';
import { t } from '@/i18n';
import { showOverlay } from '@/stores/overlays';

import { DEFAULT_ROWS } from '../config/defaults';

function DefaultSheet({ part, close }: { part: SetupPart; close(): void }): ReactElement {
  const { settings, change } = useSettings((state) => state);
  return (
    <Sheet
      title={t(`setup.${part}`)}
      subtitle={t('settings.forNew')}
      footer={<Button label={t('common.done')} onPress={close} />}
    >
      <SetupPicker
        part={part}
        value={defaultSetup(settings)}
        onChange={(setup) => void change(setupAsDefaults(setup))}
      />
    </Sheet>
  );
}

/** One default for new collages: its value, and a sheet in which to change it. */
export function DefaultRow({ part }: { part: SetupPart }): ReactElement {
  const { icon, describe } = DEFAULT_ROWS[part];
  const title = t(`setup.${part}`);
  const value = useSettings(({ settings }) => describe(defaultSetup(settings)));
  return (
    <Row
      icon={icon}
      title={title}
      aria-label={`${title}, ${value}`}
      onPress={() => void showOverlay((close) => <DefaultSheet part={part} close={close} />)}
    >
      <View style={styles.value}>
        <Text weight="medium" tone="accent">
          {value}
        </Text>
        <Icon name="chevron-right" tone="muted" />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
