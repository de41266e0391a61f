import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RADIUS, SPACE } from '@/constants/metrics';
import { usePalette } from '@/context/theme';
import { useBack } from '@/hooks/useBack';
import { t } from '@/i18n';
import { progressStore } from '@/stores/progress';

import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { TOUCH_BARRIER } from '../surfaces';
import { Text } from '../Text';
import { Dialog } from './Dialog';
import { Overlay } from './Overlay';

/** Shuts the screens out while `withProgress` runs, and shows the work once it is slow. */
export function ProgressDialog(): ReactElement {
  const { accent } = usePalette();
  const { task, running, slow, count } = useStore(progressStore);
  const { onCancel } = task;
  const title = task.title ?? '';
  useBack(running, () => onCancel?.());
  return (
    <>
      {running && <View style={[StyleSheet.absoluteFill, TOUCH_BARRIER]} />}
      <Overlay visible={slow} onDismiss={onCancel}>
        <Dialog
          persistent
          title={title}
          buttons={
            onCancel && <Button label={t('common.cancel')} kind="plain" onPress={onCancel} />
          }
        >
          <View style={styles.progress}>
            {count ? (
              <>
                <ProgressBar label={title} fraction={count.done / count.total} style={styles.bar} />
                <Text variant="small" tone="muted" centred>
                  {t('common.progress', count)}
                </Text>
              </>
            ) : (
              <ActivityIndicator aria-label={title} size="large" color={accent} />
            )}
          </View>
        </Dialog>
      </Overlay>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 48, justifyContent: 'flex-end', gap: SPACE.sm },
  bar: { borderRadius: RADIUS.pill },
});
