import { createStore } from 'zustand';

import { asFailure } from '@/services/failure';

export interface Toast {
  kind: 'success' | 'info' | 'error';
  text: string;
  detail?: string;
  action?: { label: string; run(): void };
}

/** At most one error and one other toast, so that a success never pushes an error aside. */
export const toastStore = createStore<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export const isError = ({ kind }: Toast): boolean => kind === 'error';

export const hideToasts = (which: (toast: Toast) => boolean = () => true): void =>
  toastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => !which(toast)) }));

export const hideToast = (toast: Toast | null): void => hideToasts((shown) => shown === toast);

export function showToast(toast: Toast): Toast {
  hideToasts((shown) => isError(shown) === isError(toast));
  toastStore.setState(({ toasts }) => ({ toasts: [...toasts, toast] }));
  return toast;
}

export function showFailure(error: unknown, detail?: string): void {
  showToast({ kind: 'error', text: asFailure(error).message, detail });
}
