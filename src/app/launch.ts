import { ignore } from '@/services/failure';
import type { Runtime } from '@/stores/runtime';

import { HOME, type FirstRoutes } from './routes';

/** Reads what is stored, and decides where the app opens: in the project that was picking, if one was. */
export async function launch(runtime: Runtime): Promise<FirstRoutes> {
  const { settings, library, sessions, picker } = runtime;
  // Android can mount the app afresh while its JavaScript, and so an open project, lives on.
  await sessions.current()?.flush();
  await picker.recover();
  void sessions.close();

  const [settingsRead] = await Promise.all([
    settings.getState().load(),
    library.getState().refresh(),
  ]);
  const projectId = library.getState().pickingId;
  const reopened =
    projectId &&
    (await library
      .getState()
      .open(projectId, 'unsaved')
      .then(() => true, ignore));
  if (reopened) return [...HOME, { name: 'Editor', params: { projectId } }];
  // After a failed read the quiz may well have been done, and skipping it would overwrite its answers.
  return settingsRead && !settings.getState().settings.quizDone ? [{ name: 'Quiz' }] : HOME;
}
