import equal from 'fast-deep-equal';

const MAX_UNDO_STEPS = 50;

/** Both stacks and the present as one value, in time order. No two neighbours are equal. */
export interface History<T> {
  past: readonly T[];
  present: T;
  future: readonly T[];
  /** The key that the latest step was recorded under, until anything else happens. */
  mergeKey?: string;
}

export const startHistory = <T>(present: T): History<T> => ({ past: [], present, future: [] });

/** Steps that follow one another under the same `mergeKey` become one. */
export function record<T>(history: History<T>, next: T, mergeKey?: string): History<T> {
  if (equal(next, history.present)) return history;
  if (mergeKey && mergeKey === history.mergeKey)
    return record({ ...stepBack(history), future: [] }, next, mergeKey);
  const past = [...history.past, history.present].slice(-MAX_UNDO_STEPS);
  return { past, present: next, future: [], mergeKey };
}

export function stepBack<T>(history: History<T>): History<T> {
  const present = history.past.at(-1);
  if (present === undefined) return history;
  return { past: history.past.slice(0, -1), present, future: [history.present, ...history.future] };
}

export function stepForward<T>(history: History<T>): History<T> {
  const [present, ...future] = history.future;
  if (present === undefined) return history;
  return { past: [...history.past, history.present], present, future };
}

/** Changes every state, and drops the steps that no longer do anything. */
export function rewrite<T>(history: History<T>, change: (state: T) => T): History<T> {
  const present = change(history.present);
  return {
    past: history.past.map(change).filter((state, i, all) => !equal(state, all[i + 1] ?? present)),
    present,
    future: history.future
      .map(change)
      .filter((state, i, all) => !equal(state, all[i - 1] ?? present)),
  };
}
