import { stripOf } from '@/collage/workspace';

import { createWorld } from '../../fakes/world';

let world, session;
beforeEach(() => {
  world = createWorld();
  session = world.edit();
});
afterEach(() => session.close());

const strip = () => stripOf(session.state().workspace);

test('placeholders appear at once, and each photo is decoded once, bounded, four at a time', async () => {
  let open = 0;
  const decode = world.imaging.decode.getMockImplementation();
  world.imaging.decode.mockImplementation(async (uri) => {
    expect(++open).toBeLessThanOrEqual(4);
    return { ...(await decode(uri)), release: () => open-- };
  });
  const picked = world.picked(12);
  const importing = session.importPhotos(picked);
  expect(strip().map(({ photo }) => photo)).toEqual(Array(12).fill(null));
  expect(await importing).toEqual([]);
  expect(world.imaging.decode.mock.calls).toEqual(picked.map(({ uri }) => [uri, 1440]));
});

test('Auto-place during an import waits, and follows the order of picking', async () => {
  void session.importPhotos(world.picked(4));
  await session.autoPlace();
  const { cells } = session.state().workspace.history.present.collage;
  expect(cells.map(({ photoId }) => photoId)).toEqual(strip().map(({ id }) => id));
});

test.each([
  ['over 250 MP', { size: { width: 20000, height: 12501 } }, 'tooLarge', 0],
  ['over 200 MB', { size: { width: 10, height: 10 }, length: 200_000_001 }, 'tooLarge', 0],
  ['empty', { bytes: [] }, 'emptyFile', 0],
  ['undecodable', {}, 'notAPhoto', 1],
])('a file that is %s is skipped and leaves nothing', async (_, file, kind, decodes) => {
  const before = session.state().workspace;
  expect(await session.importPhotos(world.picked(1, file))).toMatchObject([
    { name: 'photo.jpg', failure: { kind } },
  ]);
  expect(world.imaging.decode).toHaveBeenCalledTimes(decodes);
  expect(session.state().workspace).toEqual(before);
  expect(world.disk.files.size).toBe(0);
});

test('the picker opens once for a double tap, for as many as there is room for, and not at all when full', async () => {
  for (const count of [12, 12, 6]) await session.importPhotos(world.picked(count));
  await Promise.all([session.pick(), session.pick()]);
  await session.importPhotos(world.picked(12));
  await session.pick();
  expect(world.picker.pick.mock.calls).toEqual([[6]]);
  expect(strip()).toHaveLength(36);
  expect(session.state().notice.text).toBe('Remove unused photos to add more.');
});

test('a denial is lifted once access has been given', async () => {
  world.picker.requestAccess.mockResolvedValue(false);
  await session.pick();
  expect(session.state().accessDenied).toBe(true);
  await session.recheckAccess();
  expect(session.state().accessDenied).toBe(false);
  expect(world.picker.pick).not.toHaveBeenCalled();
});

test('discarding in mid-import leaves no file and no record', async () => {
  void session.importPhotos(world.picked(12));
  await session.discard();
  await session.close();
  expect([world.disk.files.size, world.disk.values.size]).toEqual([0, 0]);
});
