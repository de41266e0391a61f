import type { ReactNode } from 'react';
import { createStore } from 'zustand';

import { FADE_MS } from '@/constants/metrics';

import { toastStore } from './toast';

export interface Overlay {
  id: number;
  content: ReactNode;
  /** It has given its answer and is fading out. */
  closing: boolean;
  dismiss(): void;
}

export const overlayStore = createStore<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

export const isCovered = ({ overlays }: { overlays: Overlay[] }): boolean =>
  overlays.some(({ closing }) => !closing);

const update = (change: (overlays: Overlay[]) => Overlay[]): void =>
  overlayStore.setState(({ overlays }) => ({ overlays: change(overlays) }));

let lastId = 0;

/**
 * Shows a sheet or dialog and resolves with its answer, or with undefined if it is dismissed.
 * Only one is open at a time, so a double tap shows it once.
 */
export function showOverlay<T = void>(
  render: (close: (answer?: T) => void) => ReactNode,
): Promise<T | undefined> {
  if (isCovered(overlayStore.getState())) return Promise.resolve(undefined);
  // An earlier toast would lie over the overlay's heading.
  toastStore.setState({ toast: null });
  return new Promise((resolve) => {
    const id = ++lastId;
    const close = (answer?: T): void => {
      update((all) =>
        all.map((overlay) => (overlay.id === id ? { ...overlay, closing: true } : overlay)),
      );
      setTimeout(() => update((all) => all.filter((overlay) => overlay.id !== id)), FADE_MS);
      resolve(answer);
    };
    update((all) => [
      ...all,
      { id, content: render(close), closing: false, dismiss: () => close() },
    ]);
  });
}

export function dismissOverlays(): void {
  for (const overlay of overlayStore.getState().overlays) overlay.dismiss();
  update(() => []);
}
