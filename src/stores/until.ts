import type { StoreApi } from 'zustand';

/** Resolves as soon as a store's state meets a condition. */
export const until = <T>(store: StoreApi<T>, condition: (state: T) => boolean): Promise<void> =>
  new Promise((resolve) => {
    const check = (state: T): void => {
      if (!condition(state)) return;
      stop();
      resolve();
    };
    const stop = store.subscribe(check);
    check(store.getState());
  });
