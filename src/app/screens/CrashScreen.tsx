import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SPACE } from '@/constants/metrics';
import { useLibrary } from '@/context/runtime';
import { t } from '@/i18n';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const refresh = useLibrary((state) => state.refresh);
  return (
    <ScrollView contentContainerStyle={styles.screen}>
      <EmptyState title={t('crash.title')} text={t('crash.body')}>
        <Button
          label={t('crash.home')}
          onPress={() => void refresh().then(resetErrorBoundary)}
          style={styles.button}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACE.lg },
  screen: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xl,
  },
});
