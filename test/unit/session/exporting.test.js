import { changeLayout, changeStyle, reframe } from '@/collage/edits';
import { layOut } from '@/collage/scene';
import { contentOf } from '@/collage/workspace';

import { cacheFile, pathsUnder } from '../../fakes/disk';
import { createWorld } from '../../fakes/world';

jest.useFakeTimers();

let world, session;
beforeEach(async () => {
  world = createWorld();
  session = await world.reopen(await world.saveDraft('Trip', 3));
  session.exporting.subscribe(({ captureRequest }) => captureRequest?.onReady('view'));
  world.imaging.decode.mockClear();
});

const start = () =>
  session.exporting.getState().start(layOut(contentOf(session.state().workspace), 3000));
const cancel = () => session.exporting.getState().cancel();
const failure = () => session.exporting.getState().status.failure?.message;
const originalsDecoded = () =>
  world.imaging.decode.mock.calls.filter(([uri]) => uri.startsWith('documents/')).length;

test('an export decodes once for each tile it lacks, and a second export decodes no original', async () => {
  session.select(session.state().saved.photos[0].id);
  session.tapCell(3);
  await start();
  expect(originalsDecoded()).toBe(3);
  await start();
  expect(originalsDecoded()).toBe(3);
  session.edit(reframe(1, { x: 0, y: 0, zoom: 2 }));
  await start();
  expect(originalsDecoded()).toBe(4);
  expect(world.gallery.save).toHaveBeenCalledTimes(3);
});

test('tiles are cut ahead once the editor is idle, and not while edits keep coming', async () => {
  for (let step = 0; step < 5; step += 1) {
    session.swapCells(0, 1);
    await jest.advanceTimersByTimeAsync(300);
  }
  expect(originalsDecoded()).toBe(0);
  await jest.advanceTimersByTimeAsync(1000);
  expect(originalsDecoded()).toBe(3);
  await start();
  expect(originalsDecoded()).toBe(3);
});

test('the tiles kept are bounded', async () => {
  session.edit(changeLayout('cell'));
  for (let spacingPx = 0; spacingPx < 20; spacingPx += 1) {
    session.edit(changeStyle({ spacingPx }));
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect([originalsDecoded(), pathsUnder(world.disk, 'cache').length]).toEqual([20, 3]);
});

test('tiles that the system has purged are cut again', async () => {
  await start();
  await world.files.clearCache();
  expect(await start()).not.toBeNull();
  expect(originalsDecoded()).toBe(6);
});

test('taps while it runs are ignored, and two exports in one second get two names', async () => {
  world.system.now.mockReturnValue(new Date(2027, 0, 7, 9, 5, 3));
  await Promise.all([start(), start()]);
  await start();
  expect(world.gallery.save.mock.calls).toEqual([
    ['cache/grid_20270107_090503.jpg'],
    ['cache/grid_20270107_090504.jpg'],
  ]);
});

test('it can be cancelled until the gallery write starts', async () => {
  const take = world.capture.take.getMockImplementation();
  world.capture.take.mockImplementationOnce(() => take().finally(cancel));
  expect(await start()).toBeNull();
  expect(world.gallery.save).not.toHaveBeenCalled();

  world.gallery.save.mockImplementation(() => Promise.resolve('pictures').finally(cancel));
  await start();
  expect(session.exporting.getState().status.phase).toBe('saved');
});

const captured = (file) => () =>
  world.capture.take.mockResolvedValue({ uri: cacheFile(world.disk, file), release() {} });

test.each([
  [
    'a missing copy',
    () => world.disk.files.delete(Object.values(session.state().uris)[1].copy),
    /^The photo in cell 2 is missing/,
  ],
  ['a cut-off capture', captured({ bytes: [0xff, 0xd8, 0, 0] }), /^Not enough storage$/],
  [
    'a capture that is too small',
    captured({ size: { width: 2999, height: 3000 } }),
    /^Something went wrong/,
  ],
  ['a nearly full disk', () => (world.disk.free = 50e6), /^Not enough storage$/],
  [
    'a denied gallery',
    () => world.gallery.requestAccess.mockResolvedValue(false),
    /^Allow Dozen to save/,
  ],
])('%s saves nothing and says why', async (_, arrange, message) => {
  arrange();
  await start();
  expect(failure()).toMatch(message);
  expect(world.gallery.save).not.toHaveBeenCalled();
});

test('a capture that hangs fails after a minute in the foreground', async () => {
  world.capture.take.mockReturnValue(new Promise(() => {}));
  void start();
  world.setAppActive(false);
  await jest.advanceTimersByTimeAsync(300_000);
  expect(failure()).toBeUndefined();
  world.setAppActive(true);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(failure()).toMatch(/^This took too long/);
});
