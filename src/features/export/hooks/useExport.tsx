import { useEffect, useRef } from 'react';

import { layOut } from '@/collage/scene';
import { exportBackground } from '@/collage/settings';
import { contentOf } from '@/collage/workspace';
import { useRuntime } from '@/context/runtime';
import { SessionContext } from '@/context/session';
import { t } from '@/i18n';
import type { Session } from '@/stores/editor/session';
import { isCovered, overlayStore, showOverlay } from '@/stores/overlays';
import { hideToast, showFailure, showToast, type Toast } from '@/stores/toast';

import { ExportSheet } from '../components/ExportSheet';

/** What the Export button does: one tap starts it, from the collage as it is at that tap. */
export function useExport(session: Session): () => Promise<void> {
  const { system, settings } = useRuntime();
  const sharing = useRef(false);
  const toast = useRef<Toast | null>(null);

  // The file to share goes when the editor does.
  useEffect(() => () => hideToast(toast.current), []);

  async function share(uri: string): Promise<void> {
    // Android throws on a second request while its sheet is open.
    if (sharing.current) return;
    sharing.current = true;
    await system.share(uri).catch(showFailure);
    sharing.current = false;
  }

  return async () => {
    if (isCovered(overlayStore.getState())) return;
    const scene = layOut(
      contentOf(session.store.getState().workspace),
      session.longEdge,
      exportBackground(settings.getState().settings.theme),
    );
    const { start, cancel } = session.exporting.getState();

    async function run(): Promise<void> {
      const exported = await start(scene);
      if (!exported) return;
      const action = { label: t('export.share'), run: () => void share(exported.uri) };
      toast.current = {
        kind: 'success',
        text: t(`export.savedTo.${exported.destination}`),
        action,
      };
      showToast(toast.current);
    }

    hideToast(toast.current);
    void run();
    await showOverlay((close) => (
      <SessionContext value={session}>
        <ExportSheet scene={scene} onRetry={run} onShare={share} close={close} />
      </SessionContext>
    ));
    if (cancel()) session.notify(t('export.cancelled'));
  };
}
