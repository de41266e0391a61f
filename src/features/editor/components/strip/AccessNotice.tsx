import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useRuntime } from '@/context/runtime';
import { themed } from '@/context/theme';
import { t } from '@/i18n';
import { showFailure } from '@/stores/toast';

export function AccessNotice(): ReactElement {
  const styles = useStyles();
  const { system } = useRuntime();
  return (
    <View style={styles.notice}>
      <Text variant="note" style={styles.words}>
        {t('strip.denied')}
      </Text>
      <Button
        small
        kind="plain"
        label={t('common.openSettings')}
        onPress={() => void system.openSettings().catch(showFailure)}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: SPACE.md,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.tint,
  },
  words: {
    flexGrow: 1,
    flexBasis: 140,
    paddingLeft: 12,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
}));
