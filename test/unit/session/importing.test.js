import { changeStyle } from '@/collage/edits';
import { changeAspect, suggestionsFor } from '@/collage/fitting';
import { contentOf, stripOf } from '@/collage/workspace';
import { isDirty } from '@/stores/editor/state';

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
  await Promise.all([session.pickAndImport(), session.pickAndImport()]);
  await session.importPhotos(world.picked(12));
  await session.pickAndImport();
  expect(world.picker.pick.mock.calls).toEqual([[6]]);
  expect(strip()).toHaveLength(36);
  expect(session.state().notice.text).toBe('Remove unused photos to add more.');
});

test('a denial is lifted once access has been given', async () => {
  world.picker.requestAccess.mockResolvedValue(false);
  await session.pickAndImport();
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

test.each([
  [0, 15, 'The last 3 photos were left out. Up to 12 can be added at a time.'],
  [30, 10, 'The last 4 photos were left out. Remove unused photos to add more.'],
])('with %i in the strip and %i picked, it says what was left out', async (held, count, text) => {
  while (strip().length < held) await session.importPhotos(world.picked(10));
  await session.importPhotos([...world.picked(2, {}), ...world.picked(count - 2)]);
  expect(session.state().notice.text).toBe(text);
});

test('an import that makes a removal final says so', async () => {
  for (const count of [12, 12, 12]) await session.importPhotos(world.picked(count));
  session.removePhoto(strip()[0].id);
  await session.importPhotos(world.picked(1));
  expect(session.state().notice.text).toMatch(/Undo can no longer bring back a removed photo/);
});

describe('with a layout of their own', () => {
  function expectFitted(count, aspect = '1:1') {
    const { workspace } = session.state();
    const content = contentOf(workspace);
    expect(content.collage.cells.map((cell) => cell?.photoId)).toEqual(strip().map(({ id }) => id));
    expect(strip()).toHaveLength(count);
    expect(content.collage.layout).toEqual(suggestionsFor(content, aspect)[0].layout);
  }

  test('photos have their cells at once, and a skipped one leaves no hole', async () => {
    const importing = session.importPhotos(
      [...world.picked(3), ...world.picked(1, {}), ...world.picked(4)],
      { autoLayout: true },
    );
    expect(contentOf(session.state().workspace).collage.cells.filter(Boolean)).toHaveLength(8);
    await importing;
    expectFitted(7);
  });

  test('it follows the real shapes when the picker had them turned', async () => {
    const turned = world
      .picked(5)
      .map((photo) => ({ ...photo, size: { width: 3000, height: 4000 } }));
    await session.importPhotos(turned, { autoLayout: true });
    expectFitted(5);
  });

  test.each([true, false])(
    'it follows an aspect chosen meanwhile, applied at once: %s',
    async (atOnce) => {
      const importing = session.importPhotos(world.picked(7), { autoLayout: true });
      session.preview(changeAspect('9:16'));
      if (atOnce) session.commitPreview();
      await importing;
      session.commitPreview();
      expectFitted(7, '9:16');
    },
  );

  test('when every photo is skipped there is nothing to save', async () => {
    await session.importPhotos(world.picked(3, {}), { autoLayout: true });
    expect(isDirty(session.state())).toBe(false);
  });

  test('a style previewed meanwhile is applied to the layout that results', async () => {
    const importing = session.importPhotos([...world.picked(1, {}), ...world.picked(2)], {
      autoLayout: true,
    });
    session.preview(changeStyle({ background: 'sand' }));
    await importing;
    session.commitPreview();
    expect(contentOf(session.state().workspace).collage).toMatchObject({
      cells: [{}, {}],
      style: { background: 'sand' },
    });
  });
});
