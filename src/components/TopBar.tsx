import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, TOUCH } from '@/constants/metrics';
import { themed } from '@/context/theme';
import { t } from '@/i18n';

import { IconButton } from './IconButton';
import type { PressProps } from './Press';
import { Text } from './Text';

export function TopBar({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingTop: top + 6 }, style]}>{children}</View>;
}

export function BackButton(press: PressProps): ReactElement {
  return <IconButton icon="arrow-left" size={24} label={t('common.back')} {...press} />;
}

export function TitleBar({ title, onBack }: { title: string; onBack(): void }): ReactElement {
  const styles = useStyles();
  return (
    <TopBar>
      <BackButton onPress={onBack} />
      <Text role="heading" variant="heading" weight="bold" centred style={styles.title}>
        {title}
      </Text>
    </TopBar>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm,
    paddingBottom: 6,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  title: { flex: 1, marginRight: TOUCH },
}));
