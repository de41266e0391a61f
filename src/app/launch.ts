import type { Runtime } from '@/stores/runtime';

import { HOME, type FirstRoutes } from './routes';

/** Reads what is stored, and decides where the app opens. */
export async function launch(runtime: Runtime): Promise<FirstRoutes> {
  const { settings, library } = runtime;
  const [settingsRead] = await Promise.all([
    settings.getState().load(),
    runtime.picker.recover(),
    library.getState().refresh(),
  ]);
  // After a failed read the quiz may well have been done, and skipping it would overwrite its answers.
  return settingsRead && !settings.getState().settings.quizDone ? [{ name: 'Quiz' }] : HOME;
}
