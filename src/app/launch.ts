import { openInterrupted } from '@/stores/editor/sessionInit';
import type { Runtime } from '@/stores/runtime';

import { HOME, type FirstRoutes } from './routes';

/** Reads what is stored, and decides where the app opens. */
export async function launch(runtime: Runtime): Promise<FirstRoutes> {
  const { settings, library } = runtime;
  const [settingsRead, interrupted] = await Promise.all([
    settings.getState().load(),
    openInterrupted(runtime).catch(() => null),
    library.getState().refresh(),
  ]);
  if (interrupted) return [...HOME, { name: 'Editor', params: interrupted }];
  // After a failed read the quiz may well have been done, and skipping it would overwrite its answers.
  return settingsRead && !settings.getState().settings.quizDone ? [{ name: 'Quiz' }] : HOME;
}
