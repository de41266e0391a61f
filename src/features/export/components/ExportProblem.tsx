import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { OpenSettingsButton } from '@/components/OpenSettingsButton';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useRuntime } from '@/context/runtime';
import { themed } from '@/context/theme';
import type { Failure } from '@/services/failure';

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
      {failure.kind === 'galleryDenied' && <OpenSettingsButton kind="outline" />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  problem: { gap: 12, padding: 12, borderRadius: RADIUS.lg, backgroundColor: colors.dangerTint },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
}));
