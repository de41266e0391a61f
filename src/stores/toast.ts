import { createStore } from 'zustand';

import { asFailure } from '@/services/failure';

export interface Toast {
  kind: 'success' | 'info' | 'error';
  text: string;
  detail?: string;
  action?: { label: string; run(): void };
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function hideToast(toast: Toast | null): void {
  if (toastStore.getState().toast === toast) toastStore.setState({ toast: null });
}

export function showToast(toast: Toast): void {
  toastStore.setState({ toast });
}

export function showFailure(error: unknown, detail?: string): void {
  showToast({ kind: 'error', text: asFailure(error).message, detail });
}
