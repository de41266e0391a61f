import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DraftName } from '@/components/DraftName';
import { confirm } from '@/components/overlays/ask';
import { cardSurface } from '@/components/surfaces';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/metrics';
import { useLibrary } from '@/context/runtime';
import { themed } from '@/context/theme';
import { t } from '@/i18n';
import type { Recovery } from '@/services/storage';
import { withProgress } from '@/stores/progress';
import { showFailure } from '@/stores/toast';

import { captionOf } from '../labels';
import { ProjectThumb } from './ProjectThumb';

interface Props {
  recovery: Recovery;
  now: Date;
  onResume(): void;
}

export function RecoveryCard({ recovery: { project, saved }, now, onResume }: Props): ReactElement {
  const styles = useStyles();
  const discardRecovery = useLibrary((state) => state.discardRecovery);
  const name = project.name ?? t('recovery.unnamed');
  const age = captionOf(project, now);

  async function discard(): Promise<void> {
    const body = saved ? t('recovery.discardChanges', { name }) : t('recovery.discardNew');
    if (await confirm({ title: t('recovery.discardTitle'), body }, t('common.discard'))) {
      await withProgress({ title: t('recovery.discarding') }, () =>
        discardRecovery(project.id),
      ).catch(showFailure);
    }
  }

  return (
    <View role="group" aria-label={name} style={styles.card}>
      <View style={styles.about}>
        <ProjectThumb project={project} side={48} />
        <View accessible style={styles.words}>
          <DraftName name={name} variant="small" numberOfLines={2} />
          <Text variant="caption" weight="regular" tone="muted">
            {project.name ? `${t('recovery.changes')} · ${age}` : age}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          small
          kind="plain"
          tone="muted"
          label={t('common.discard')}
          onPress={() => void discard()}
          style={styles.discard}
        />
        <Button small label={t('recovery.resume')} onPress={onResume} />
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    ...cardSurface(colors),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: SPACE.sm,
    padding: 10,
  },
  about: { flexGrow: 1, flexBasis: 176, flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
  buttons: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  discard: { paddingHorizontal: 10 },
}));
