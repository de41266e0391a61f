import { createStore } from 'zustand';

import type { ReportProgress } from '@/services/storage';

interface Task {
  /** Null for work that shows in its own way, and only needs the screen shut out. */
  title: string | null;
  onCancel?(): void;
}

interface ProgressState {
  /** The latest task, kept while its dialog fades. */
  task: Task;
  running: boolean;
  /** Whether it has run long enough to be worth a dialog. */
  slow: boolean;
  count: { done: number; total: number } | null;
}

const SLOW_MS = 150;

export const progressStore = createStore<ProgressState>(() => ({
  task: { title: null },
  running: false,
  slow: false,
  count: null,
}));

/** Runs work with every tap and Back shut out, and shows it if it takes a noticeable time. */
export async function withProgress<T>(
  task: Task,
  work: (report: ReportProgress) => Promise<T>,
): Promise<T> {
  const update = (changes: Partial<ProgressState>): void => {
    if (progressStore.getState().task === task) progressStore.setState(changes);
  };
  progressStore.setState({ task, running: true, slow: false, count: null });
  const timer = setTimeout(() => update({ slow: task.title !== null }), SLOW_MS);
  try {
    return await work((done, total) => update({ count: { done, total } }));
  } finally {
    clearTimeout(timer);
    update({ running: false, slow: false });
  }
}
