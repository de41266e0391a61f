import type { StoreApi } from 'zustand';

/** Resolves as soon as a store's state meets a condition, or `signal` aborts. */
export const until = <T>(
  store: StoreApi<T>,
  condition: (state: T) => boolean,
  signal?: AbortSignal,
): Promise<void> =>
  new Promise((resolve) => {
    const check = (): void => {
      if (!signal?.aborted && !condition(store.getState())) return;
      stop();
      signal?.removeEventListener('abort', check);
      resolve();
    };
    const stop = store.subscribe(check);
    signal?.addEventListener('abort', check);
    check();
  });
