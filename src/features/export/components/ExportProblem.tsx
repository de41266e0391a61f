import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { OpenSettingsButton } from '@/components/OpenSettingsButton';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { themed } from '@/context/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import type { Failure } from '@/services/failure';

export function ExportProblem({
  failure,
  attempts,
}: {
  failure: Failure;
  attempts: number;
}): ReactElement {
  const styles = useStyles();
  useAnnouncement(failure.message);
  return (
    <View style={styles.problem}>
      <View style={styles.message}>
        <Icon name="alert-circle" tone="danger" />
        <View style={styles.words}>
          <Text variant="small" weight="medium">
            {failure.message}
          </Text>
          {attempts > 1 && (
            <Text variant="note" weight="regular">
              {t('export.attempts', { count: attempts })}
            </Text>
          )}
        </View>
      </View>
      {failure.kind === 'galleryDenied' && <OpenSettingsButton kind="outline" />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  problem: { gap: 12, padding: 12, borderRadius: RADIUS.lg, backgroundColor: colors.dangerTint },
  words: { flex: 1 },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
}));
