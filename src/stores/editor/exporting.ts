import type { View } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { Scene } from '@/collage/scene';
import type { Exported, Exporter, ExportPhase } from '@/services/exporter';
import { asFailure, type Failure } from '@/services/failure';
import type { Tiles } from '@/services/tiles';

type ExportStatus =
  | { phase: ExportPhase; progress: number }
  | { phase: 'saved'; exported: Exported }
  | { phase: 'failed'; failure: Failure };

/** What the off-screen view is to draw, and how it answers. */
export interface CaptureRequest {
  serial: number;
  scene: Scene;
  tiles: Map<number, string>;
  onReady(view: View): void;
  onFail(error: Failure): void;
}

export interface ExportState {
  status: ExportStatus;
  captureRequest: CaptureRequest | null;
  /** Exports still at work, cancelled ones that have yet to stop included. */
  unfinished: number;
  /** Resolves with null if it fails, is cancelled, or another export is still running. */
  start(scene: Scene): Promise<Exported | null>;
  /** Returns whether there was an export that could still be stopped. */
  cancel(): boolean;
}

const canCancel = ({ phase }: ExportStatus): boolean =>
  phase === 'cutting' || phase === 'capturing' || phase === 'encoding';

export function createExportStore(exporter: Exporter, tiles: Tiles): StoreApi<ExportState> {
  let running: AbortController | null = null;
  let serial = 0;

  return createStore<ExportState>((set, get) => ({
    status: { phase: 'cutting', progress: 0 },
    captureRequest: null,
    unfinished: 0,

    async start(scene) {
      if (running) return null;
      const { signal } = (running = new AbortController());
      const report = (status: ExportStatus): void => {
        if (!signal.aborted) set({ status });
      };
      let captureRequest: CaptureRequest | null = null;
      const dismiss = (): void => {
        if (get().captureRequest === captureRequest) set({ captureRequest: null });
      };

      set({ unfinished: get().unfinished + 1 });
      report({ phase: 'cutting', progress: 0 });
      try {
        const exported = await exporter({
          scene,
          tiles,
          signal,
          dismiss,
          onProgress: (phase, progress) => report({ phase, progress }),
          present: (cut) =>
            new Promise((onReady, onFail) => {
              captureRequest = { serial: ++serial, scene, tiles: cut, onReady, onFail };
              set({ captureRequest });
            }),
        });
        if (exported) report({ phase: 'saved', exported });
        return exported;
      } catch (error) {
        report({ phase: 'failed', failure: asFailure(error) });
        return null;
      } finally {
        dismiss();
        set({ unfinished: get().unfinished - 1 });
        // Aborting calls off the other tiles after one of them has failed.
        if (running?.signal === signal) {
          running.abort();
          running = null;
        }
      }
    },

    cancel() {
      if (!running || !canCancel(get().status)) return false;
      running.abort();
      running = null;
      // The export canvas may be gone before it answers, and the next export must not wait for it.
      get().captureRequest?.onFail(asFailure(null));
      return true;
    },
  }));
}
