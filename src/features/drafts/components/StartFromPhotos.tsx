import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { MAX_PER_IMPORT } from '@/collage/model';
import { AccessNotice } from '@/components/AccessNotice';
import { Icon } from '@/components/Icon';
import { Press } from '@/components/Press';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useRuntime } from '@/context/runtime';
import { themed, usePalette } from '@/context/theme';
import { t } from '@/i18n';
import { ignore } from '@/services/failure';
import type { PickedPhoto } from '@/services/types';
import { pickPhotos } from '@/stores/editor/picking';
import { withProgress } from '@/stores/progress';
import { showFailure } from '@/stores/toast';

/** Opens the picker straight from Home. No project exists until photos have been picked. */
export function StartFromPhotos({
  onPicked,
}: {
  onPicked(picked: PickedPhoto[]): void;
}): ReactElement {
  const styles = useStyles();
  const { onAccent } = usePalette();
  const runtime = useRuntime();
  const [status, setStatus] = useState<'idle' | 'picking' | 'denied'>('idle');

  useEffect(() => {
    if (status !== 'denied') return;
    return runtime.system.onAppState(
      () => void runtime.picker.hasAccess().then((granted) => granted && setStatus('idle'), ignore),
    );
  }, [status, runtime]);

  async function pick(): Promise<void> {
    setStatus('picking');
    const picked = await withProgress({ title: null }, () =>
      pickPhotos(runtime, MAX_PER_IMPORT),
    ).catch(showFailure);
    setStatus(picked === null ? 'denied' : 'idle');
    if (picked && picked.length > 0) onPicked(picked);
  }

  return (
    <View style={styles.column}>
      <Press
        aria-label={t('home.fromPhotos')}
        accessibilityHint={t('home.fromPhotosDetail')}
        aria-busy={status === 'picking'}
        onPress={() => void (status !== 'picking' && pick())}
        style={styles.card}
      >
        <View style={styles.disc}>
          {status === 'picking' ? (
            <ActivityIndicator aria-hidden color={onAccent} />
          ) : (
            <Icon name="image" tone="onAccent" size={22} />
          )}
        </View>
        <View style={styles.words}>
          <Text weight="semibold">{t('home.fromPhotos')}</Text>
          <Text variant="small" tone="muted">
            {t('home.fromPhotosDetail')}
          </Text>
        </View>
      </Press>
      {status === 'denied' && <AccessNotice />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  column: { gap: SPACE.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.tint,
  },
  disc: {
    width: SPACE.xxl,
    height: SPACE.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  words: { flex: 1 },
}));
