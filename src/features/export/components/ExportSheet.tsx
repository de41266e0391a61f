import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { Scene } from '@/collage/scene';
import { Button } from '@/components/Button';
import { CollageView } from '@/components/collage/CollageView';
import { scaleScene } from '@/components/collage/scaleScene';
import { previewsFrom } from '@/components/collage/sources';
import { EvenRow } from '@/components/EvenRow';
import { Sheet } from '@/components/overlays/Sheet';
import { ScaleToFit } from '@/components/ScaleToFit';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { t } from '@/i18n';
import { canCancel } from '@/stores/editor/exporting';

import { ExportProblem } from './ExportProblem';
import { ExportProgress } from './ExportProgress';

interface Props {
  scene: Scene;
  onRetry(): void;
  onShare(uri: string): void;
  close(): void;
}

export function ExportSheet({ scene, onRetry, onShare, close }: Props): ReactElement {
  const styles = useStyles();
  const { exporting } = useSession();
  const outcome = useStore(exporting, ({ status }) => ('progress' in status ? null : status));
  const cancellable = useStore(exporting, ({ status }) => canCancel(status));
  const sourceOf = previewsFrom(useEditor(({ uris }) => uris));
  const height = Math.min(360, useWindowDimensions().height * 0.3);

  return (
    <Sheet
      title={t(`export.${outcome?.phase ?? 'running'}`)}
      subtitle={t('export.format', { ...scene.size })}
      footer={
        <EvenRow>
          {!outcome && (
            <Button
              label={t('common.cancel')}
              kind="outline"
              disabled={!cancellable}
              onPress={close}
            />
          )}
          {outcome && (
            <Button
              label={t(outcome.phase === 'saved' ? 'common.done' : 'common.close')}
              kind="outline"
              onPress={close}
            />
          )}
          {outcome?.phase === 'saved' && (
            <Button
              label={t('export.share')}
              icon="share-2"
              onPress={() => onShare(outcome.exported.uri)}
            />
          )}
          {outcome?.phase === 'failed' && <Button label={t('common.retry')} onPress={onRetry} />}
        </EvenRow>
      }
    >
      {outcome?.phase === 'failed' && <ExportProblem failure={outcome.failure} />}
      <View style={styles.well}>
        <ScaleToFit
          accessible
          role="img"
          aria-label={t('export.picture')}
          tabIndex={0}
          size={scene.size}
          style={[styles.room, { height }]}
        >
          {(scale) => <CollageView scene={scaleScene(scene, scale)} sourceOf={sourceOf} />}
        </ScaleToFit>
        <ExportProgress />
      </View>
    </Sheet>
  );
}

const useStyles = themed((colors) => ({
  well: { overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: colors.fill },
  room: { marginHorizontal: SPACE.md, marginVertical: 20 },
}));
