import { launch } from '@/app/launch';
import { changeFit } from '@/collage/edits';
import { isDirty } from '@/stores/editor/state';
import { hideToast, showToast, toastStore } from '@/stores/toast';

import { copyOf } from '../../fakes/disk';
import { createWorld } from '../../fakes/world';
import { holdBack } from '../../support/gate';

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

test('a backup that fails says so in its turn, and is tried again without a further edit', async () => {
  const session = await world.reopen(await world.saveDraft('Trip'));
  const set = jest.spyOn(world.keyValue, 'set').mockRejectedValue(new Error('ENOSPC'));
  session.clearCell(0);
  const earlier = showToast({ kind: 'error', text: 'Earlier' });
  await jest.advanceTimersByTimeAsync(1000);
  expect(toastStore.getState().toasts).toEqual([earlier]);
  hideToast(earlier);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(toastStore.getState().toasts).toMatchObject([{ text: 'Not enough storage' }]);
  expect(await offered()).toEqual([]);
  set.mockRestore();
  await jest.advanceTimersByTimeAsync(3000);
  expect(await offered()).toHaveLength(1);
});

test('after a kill in mid-import, Resume says how many photos are missing', async () => {
  const session = world.edit();
  await session.importPhotos(world.picked(2));
  holdBack(world.imaging, 'decode');
  void session.importPhotos(world.picked(3), { autoLayout: true });
  await jest.advanceTimersByTimeAsync(1000);

  const [{ project }] = await offered();
  const resumed = await createWorld(copyOf(world.disk)).reopen(project, 'unsaved');
  expect(resumed.state().notice).toEqual({
    text: '3 photos are missing, as their import was cut short',
    action: 'addPhotos',
  });
});

test.each([
  ['process', () => createWorld(copyOf(world.disk))],
  ['activity', () => world],
])(
  'when the %s dies under the picker, the project that was picking reopens once, whatever the clock says',
  async (_, restart) => {
    const other = world.edit();
    await other.importPhotos(world.picked(1));
    await other.close();

    world.system.now.mockReturnValue(new Date(2020, 0, 1));
    const { pickAndImport, projectId } = world.edit();
    holdBack(world.picker, 'pick');
    void pickAndImport();
    await jest.advanceTimersByTimeAsync(0);

    const next = restart();
    expect(await launch(next)).toEqual([
      { name: 'Home' },
      { name: 'Editor', params: { projectId } },
    ]);
    expect(next.sessions.get(projectId).store.getState().notice.action).toBe('addPhotos');
    await jest.advanceTimersByTimeAsync(0);
    expect(await launch(createWorld(copyOf(next.disk)))).toHaveLength(1);
  },
);

test('unsaved work is written at once when the app is put away', async () => {
  (await world.reopen(await world.saveDraft('Trip'))).clearCell(0);
  world.setAppActive(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(await offered()).toHaveLength(1);
});
