import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OpenSettingsButton } from '@/components/OpenSettingsButton';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { themed } from '@/context/theme';
import { t } from '@/i18n';

export function AccessNotice(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Text variant="note" style={styles.words}>
        {t('importing.denied')}
      </Text>
      <OpenSettingsButton kind="plain" />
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
    flexBasis: 160,
    paddingLeft: 12,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
}));
