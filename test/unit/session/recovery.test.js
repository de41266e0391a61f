import { launch } from '@/app/launch';
import { changeFit } from '@/collage/edits';
import { isDirty } from '@/stores/editor/state';

import { copyOf } from '../../fakes/disk';
import { createWorld } from '../../fakes/world';

jest.useFakeTimers();

let world;
beforeEach(() => {
  world = createWorld();
});

/** What Home would offer back if the app were killed now. */
async function offered() {
  const next = createWorld(copyOf(world.disk));
  await launch(next);
  return next.library.getState().recoveries;
}

test('steady editing is written within a second, apart from the saved draft', async () => {
  const draft = await world.saveDraft('Trip');
  const session = await world.reopen(draft);
  for (let step = 0; step < 10; step += 1) {
    session.edit(changeFit(step % 2 ? 'fit' : 'fill'));
    await jest.advanceTimersByTimeAsync(100);
  }
  const [{ project, saved }] = await offered();
  expect(project.collage.fit).not.toBe('crop');
  expect(saved).toEqual(draft);
});

test('nothing is offered when there is nothing to lose', async () => {
  world.edit().edit(changeFit('fill'));
  const session = await world.reopen(await world.saveDraft('Trip'));
  session.clearCell(0);
  await jest.advanceTimersByTimeAsync(1000);
  session.undo();
  await jest.advanceTimersByTimeAsync(1000);
  expect(await offered()).toEqual([]);
});

test('a recovery record that a Save failed to remove is not offered over the newer draft', async () => {
  const session = await world.reopen(await world.saveDraft('Trip'));
  session.clearCell(0);
  await session.flush();
  session.clearCell(1);
  world.keyValue.remove = () => Promise.reject(new Error('The app is gone'));
  await session.save('Trip');
  expect(await offered()).toEqual([]);
});

test('Save waits for imports and keeps the history; an edit made meanwhile stays unsaved', async () => {
  const session = world.edit();
  void session.importPhotos(world.picked(3));
  const { set } = world.keyValue;
  world.keyValue.set = (...entry) => {
    session.edit(changeFit('fill'));
    return set(...entry);
  };
  await session.save('Trip');
  expect(session.state().saved.photos).toHaveLength(3);
  expect(isDirty(session.state())).toBe(true);
  session.undo();
  expect(isDirty(session.state())).toBe(false);
});
