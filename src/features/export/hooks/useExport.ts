import { useEffect, useMemo, useState } from 'react';

import { layOut } from '@/collage/scene';
import { exportBackground } from '@/collage/settings';
import { contentOf } from '@/collage/workspace';
import { useRuntime } from '@/context/runtime';
import { t } from '@/i18n';
import type { Session } from '@/stores/editor/session';
import { isFillingCells } from '@/stores/editor/state';
import type { Runtime } from '@/stores/runtime';
import { hideToast, showFailure, showToast, type Toast } from '@/stores/toast';
import { until } from '@/stores/until';

interface SheetState {
  visible: boolean;
  /** For photos that have their cells and are still importing. */
  waiting: boolean;
  attempts: number;
}

interface ExportActions {
  /** What the Export button does: one tap opens the sheet and starts. */
  open(): void;
  retry(): void;
  share(uri: string): void;
  /** Cancels an export that is still running. */
  close(): void;
}

export type ExportFlow = SheetState & ExportActions;

function createActions(
  { system, settings }: Runtime,
  { store, exporting, longEdge, notify }: Session,
  show: (changes: Partial<SheetState>) => void,
): ExportActions & { withdrawToast(): void } {
  let toast: Toast | null = null;
  let wait: AbortController | null = null;
  let attempts = 0;
  const share = (uri: string): void => void system.share(uri).catch(showFailure);

  async function run(): Promise<void> {
    const waiting = isFillingCells(store.getState());
    show({ visible: true, waiting, attempts: ++attempts });
    if (waiting) {
      const { signal } = (wait = new AbortController());
      await until(store, (state) => !isFillingCells(state), signal);
      wait = null;
      if (signal.aborted) return;
    }
    const content = contentOf(store.getState().workspace);
    const scene = layOut(content, longEdge, exportBackground(settings.getState().settings.theme));
    if (scene.pictures.length === 0) return show({ visible: false });
    show({ waiting: false });

    const exported = await exporting.getState().start(scene);
    if (!exported) return;
    store.setState({ exported: content.collage });
    toast = showToast({
      kind: 'success',
      text: t(`export.savedTo.${exported.destination}`),
      action: { label: t('export.share'), run: () => share(exported.uri) },
    });
  }

  return {
    share,
    retry: () => void run(),
    withdrawToast: () => hideToast(toast),
    open() {
      attempts = 0;
      void run();
    },
    close() {
      wait?.abort();
      if (exporting.getState().cancel() || wait) notify(t('export.cancelled'));
      show({ visible: false });
    },
  };
}

export function useExport(session: Session): ExportFlow {
  const runtime = useRuntime();
  const [state, setState] = useState<SheetState>({ visible: false, waiting: false, attempts: 0 });
  const actions = useMemo(
    () =>
      createActions(runtime, session, (changes) => setState((known) => ({ ...known, ...changes }))),
    [runtime, session],
  );
  // Its Share would otherwise be offered over another screen.
  useEffect(() => actions.withdrawToast, [actions]);
  return { ...state, ...actions };
}
