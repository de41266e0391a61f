import type { ReactNode } from 'react';
import { createStore } from 'zustand';

import { FADE_MS } from '@/constants/metrics';

import { until } from './until';

interface OverlayEntry {
  id: number;
  content: ReactNode;
  /** False once it has given its answer and is fading out. */
  open: boolean;
  dismiss(): void;
}

interface OverlayState {
  overlays: OverlayEntry[];
  /** How many scrims are on screen, those of sheets that a screen renders itself included. */
  scrims: number;
}

export const overlayStore = createStore<OverlayState>(() => ({ overlays: [], scrims: 0 }));

const update = (change: (overlays: OverlayEntry[]) => OverlayEntry[]): void =>
  overlayStore.setState(({ overlays }) => ({ overlays: change(overlays) }));

let lastId = 0;

/**
 * Shows a sheet or dialog over all screens, after any that is already open. Resolves with its
 * answer, or with undefined if it is dismissed or `signal` withdraws it.
 */
export const showOverlay = <T = void>(
  render: (close: (answer?: T) => void) => ReactNode,
  signal?: AbortSignal,
): Promise<T | undefined> =>
  new Promise((resolve) => {
    const id = ++lastId;
    const dismiss = (): void => close();
    function close(answer?: T): void {
      signal?.removeEventListener('abort', dismiss);
      update((all) => all.map((entry) => (entry.id === id ? { ...entry, open: false } : entry)));
      setTimeout(() => update((all) => all.filter((entry) => entry.id !== id)), FADE_MS);
      resolve(answer);
    }
    signal?.addEventListener('abort', dismiss);
    update((all) => [...all, { id, content: render(close), open: true, dismiss }]);
  });

export const overlaysClosed = (): Promise<void> =>
  until(overlayStore, ({ overlays }) => !overlays.some(({ open }) => open));

export function dismissOverlays(): void {
  for (const overlay of overlayStore.getState().overlays) overlay.dismiss();
  update(() => []);
}
