import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useRuntime } from '@/context/runtime';
import { themed } from '@/context/theme';
import { t } from '@/i18n';
import type { Failure } from '@/services/failure';
import { showFailure } from '@/stores/toast';

export function ExportProblem({ failure }: { failure: Failure }): ReactElement {
  const styles = useStyles();
  const { system } = useRuntime();
  useEffect(() => system.announce(failure.message), [system, failure]);
  return (
    <View style={styles.problem}>
      <View style={styles.message}>
        <Icon name="alert-circle" tone="danger" />
        <Text variant="small" weight="medium">
          {failure.message}
        </Text>
      </View>
      {failure.kind === 'galleryDenied' && (
        <Button
          small
          kind="outline"
          label={t('common.openSettings')}
          onPress={() => void system.openSettings().catch(showFailure)}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  problem: { gap: 12, padding: 12, borderRadius: RADIUS.lg, backgroundColor: colors.dangerTint },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
}));
