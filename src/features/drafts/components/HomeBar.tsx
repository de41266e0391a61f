import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { SPACE } from '@/constants/metrics';
import { useLibrary } from '@/context/runtime';
import { useCompact } from '@/hooks/useCompact';
import { t } from '@/i18n';

export function HomeBar({ onSettings }: { onSettings(): void }): ReactElement {
  const tagline = t(useCompact() ? 'home.shortTagline' : 'home.tagline');
  const count = useLibrary(({ drafts }) => drafts.length);
  return (
    <TopBar style={styles.bar}>
      <Logo width={48} />
      <View style={styles.words}>
        <Text role="heading" variant="title">
          {t('common.appName')}
        </Text>
        <Text variant="small" tone="muted">
          {count > 0 ? t('home.count', { count }) : tagline}
        </Text>
      </View>
      <IconButton
        round
        icon="settings"
        label={t('settings.title')}
        onPress={onSettings}
        style={styles.settings}
      />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 12, paddingHorizontal: SPACE.md },
  words: { flex: 1, paddingVertical: SPACE.sm },
  settings: { width: SPACE.xxl, height: SPACE.xxl },
});
