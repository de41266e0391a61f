import { fileNamesOf } from '@/services/storage/tidy';
import { showFailure, showToast, toastStore } from '@/stores/toast';

import { createWorld } from '../../fakes/world';
import { holdBack } from '../../support/gate';

jest.useFakeTimers();

let world, draft, session;
beforeEach(async () => {
  world = createWorld();
  draft = await world.saveDraft('Trip');
  session = await world.reopen(draft);
});

const stored = () => world.storage.find(draft.id);

test.each(['discard', 'close'])(
  'a Save that waits for imports does not land after %s',
  async (leave) => {
    const finishImports = holdBack(world.imaging, 'decode');
    session.removePhoto(draft.photos[0].id);
    void session.importPhotos(world.picked(12));
    const saving = session.save('Trip');
    expect(session.state().saving).toBe(true);

    const left = session[leave]();
    finishImports();
    await Promise.all([left, session.close()]);
    expect(await saving).toBeNull();
    expect((await stored()).draft).toEqual(draft);
    expect(await world.files.list(draft.id)).toEqual(expect.arrayContaining(fileNamesOf(draft)));
  },
);

test('a second Save does not replace the one that waits', async () => {
  const fresh = world.edit();
  void fresh.importPhotos(world.picked(2));
  const [first, second] = await Promise.all([fresh.save('First'), fresh.save('Second')]);
  expect([first.name, second]).toEqual(['First', null]);
});

test('a Save takes in an Auto-place that was waiting too', async () => {
  void session.importPhotos(world.picked(2));
  const saving = session.save('Trip');
  void session.autoPlace();
  expect((await saving).collage.cells.filter(Boolean)).toHaveLength(4);
});

test('a Save waits for photos that the picker has yet to hand over', async () => {
  world.picker.pick.mockResolvedValue(world.picked(3));
  const handOver = holdBack(world.picker, 'pick');
  void session.pickAndImport();
  const saving = session.save('Trip');
  await jest.advanceTimersByTimeAsync(1000);
  handOver();
  expect((await saving).photos).toHaveLength(5);
});

test('an edit backed up behind a Save that is being written is not stale', async () => {
  const finishWrite = holdBack(world.keyValue, 'set');
  session.clearCell(0);
  const saving = session.save('Trip');
  await jest.advanceTimersByTimeAsync(0);
  session.clearCell(1);
  const closing = session.close();
  finishWrite();
  await closing;
  const { recovery } = await stored();
  expect(recovery.saved).toEqual(await saving);
  expect(recovery.project.collage.cells).toEqual([null, null, null, null]);
});

test('a draft cannot be opened while it is being deleted, nor deleted while it is open', async () => {
  const library = world.library.getState();
  await expect(library.removeAll()).rejects.toThrow();
  await session.close();

  const reports = [];
  const deleting = library.removeAll((...report) => reports.push(report));
  await expect(library.open(draft.id, 'saved')).rejects.toThrow();
  await deleting;
  expect([world.sessions.current(), reports, world.disk.files.size]).toEqual([null, [[0, 1]], 0]);
});

test('a success does not push an error aside, and neither follows onto another draft', () => {
  const shown = () => toastStore.getState().toasts.map(({ kind }) => kind);
  showFailure(new Error());
  showToast({ kind: 'info', text: 'Earlier' });
  showToast({ kind: 'success', text: 'Draft saved' });
  expect(shown()).toEqual(['error', 'success']);
  world.edit();
  expect(shown()).toEqual([]);
});
