import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { dotsPerInch, isPaper } from '@/collage/aspects';
import type { Collage } from '@/collage/model';
import { longEdgeOf } from '@/collage/rect';
import type { Scene } from '@/collage/scene';
import { exportBackground } from '@/collage/settings';
import { collageOf, importingIds } from '@/collage/workspace';
import { Button } from '@/components/Button';
import { CollageView } from '@/components/collage/CollageView';
import { scaleScene } from '@/components/collage/scaleScene';
import { previewsFrom } from '@/components/collage/sources';
import { EvenRow } from '@/components/EvenRow';
import { Overlay } from '@/components/overlays/Overlay';
import { Sheet } from '@/components/overlays/Sheet';
import { ProgressBar } from '@/components/ProgressBar';
import { ScaleToFit } from '@/components/ScaleToFit';
import { RADIUS, SPACE } from '@/constants/metrics';
import { paletteOn } from '@/constants/palettes';
import { useSettings } from '@/context/runtime';
import { useEditor, useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { useScene } from '@/hooks/useScene';
import { t } from '@/i18n';
import { aspectLabel } from '@/i18n/labels';

import { ExportProblem } from './ExportProblem';
import type { ExportFlow } from '../hooks/useExport';

/** The file's size, its resolution on paper, and any cells that it leaves empty. */
function describe({ aspect, cells }: Collage, { size }: Scene): string {
  const dpi = isPaper(aspect) && dotsPerInch(aspect, longEdgeOf(size));
  const format = [
    t('export.format', { ...size }),
    dpi && t('export.resolution', { paper: aspectLabel(aspect), dpi }),
  ];
  const count = cells.filter((cell) => !cell).length;
  return [format.filter(Boolean).join(' · '), count && t('hint.emptyCells', { count })]
    .filter(Boolean)
    .join('\n');
}

const ExportPreview = memo(function ExportPreview({ scene }: { scene: Scene }): ReactElement {
  const styles = useStyles();
  const sourceOf = previewsFrom(useEditor(({ uris }) => uris));
  const height = Math.min(360, useWindowDimensions().height * 0.3);
  return (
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
  );
});

function Content({ waiting, attempts, retry, share, close }: ExportFlow): ReactElement {
  const styles = useStyles();
  const status = useStore(useSession().exporting, (state) => (waiting ? null : state.status));
  const outcome = status && !('progress' in status) ? status : null;
  const scene = useScene(useSettings(({ settings }) => exportBackground(settings.theme)));
  const collage = useEditor(({ workspace }) => collageOf(workspace));
  const importing = useEditor(({ workspace }) => importingIds(workspace).length);
  const closeLabel = outcome
    ? t(outcome.phase === 'saved' ? 'common.done' : 'common.close')
    : t('common.cancel');

  return (
    <Sheet
      title={
        waiting
          ? t('export.waiting', { count: importing })
          : t(`export.${outcome?.phase ?? 'running'}`)
      }
      subtitle={describe(collage, scene)}
      footer={
        <EvenRow>
          <Button
            label={closeLabel}
            kind="outline"
            disabled={status?.phase === 'saving'}
            onPress={close}
          />
          {outcome?.phase === 'saved' && (
            <Button
              label={t('export.share')}
              icon="share-2"
              onPress={() => share(outcome.exported.uri)}
            />
          )}
          {outcome?.phase === 'failed' && <Button label={t('common.retry')} onPress={retry} />}
        </EvenRow>
      }
    >
      {outcome?.phase === 'failed' && (
        <ExportProblem key={attempts} failure={outcome.failure} attempts={attempts} />
      )}
      <View style={styles.well}>
        <ExportPreview scene={scene} />
        {waiting && (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={paletteOn(scene.background).accent}
            style={StyleSheet.absoluteFill}
          />
        )}
        {!outcome && (
          <ProgressBar
            label={t('export.progress')}
            fraction={status && 'progress' in status ? status.progress : 0}
            style={styles.progress}
          />
        )}
      </View>
    </Sheet>
  );
}

/** It cannot be closed during the gallery write, which cannot be taken back and whose outcome must be seen. */
export function ExportSheet(flow: ExportFlow): ReactElement {
  const writing = useStore(useSession().exporting, ({ status }) => status.phase === 'saving');
  return (
    <Overlay visible={flow.visible} onDismiss={writing ? undefined : flow.close}>
      <Content {...flow} />
    </Overlay>
  );
}

const useStyles = themed((colors) => ({
  well: { overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: colors.fill },
  room: { marginHorizontal: SPACE.md, marginVertical: 20 },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
