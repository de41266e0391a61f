import { gridLayout } from '@/collage/grid';
import { fileNamesOf } from '@/services/storage/tidy';

import { pathsUnder } from '../../fakes/disk';
import { createWorld } from '../../fakes/world';
import frozen from '../../fixtures/draft-v1.json';

let world;
beforeEach(() => {
  world = createWorld();
});

const drafts = async () => (await createWorld(world.disk).storage.list()).drafts;

async function expectWhole(draft) {
  expect(await drafts()).toContainEqual(draft);
  expect(await world.files.list(draft.id)).toEqual(expect.arrayContaining(fileNamesOf(draft)));
}

test('a version 1 record opens whole, with its files', async () => {
  const [a, b] = frozen.photos.map(({ id }) => id);
  const names = [
    `${a}.heic`,
    `${a}-preview.jpg`,
    `${a}-thumb.jpg`,
    `${b}.png`,
    `${b}-preview.png`,
    `${b}-thumb.png`,
  ];
  for (const name of names) world.disk.files.set(`documents/${frozen.id}/${name}`, {});
  world.disk.values.set(`dozen/draft/${frozen.id}`, JSON.stringify(frozen));
  await world.storage.tidy();

  const [draft] = await drafts();
  expect(draft.photos).toEqual(frozen.photos);
  await expectWhole(draft);
});

test('saving writes one record and copies no photo', async () => {
  const session = await world.reopen(await world.saveDraft('Trip', 12));
  const [set, store] = [jest.spyOn(world.keyValue, 'set'), jest.spyOn(world.files, 'store')];
  await session.save('Trip');
  await session.close();
  expect([set.mock.calls.length, store.mock.calls.length]).toEqual([1, 0]);
});

test('rename and duplicate move a draft to the front; opening does not', async () => {
  const [first, second] = [await world.saveDraft('First'), await world.saveDraft('Second')];
  await world.storage.rename(first.id, 'FIRST');
  await (await world.reopen(second)).close();
  await world.storage.duplicate(second.id);
  expect((await drafts()).map(({ name }) => name)).toEqual(['Second (2)', 'FIRST', 'Second']);
});

test('a duplicate of a 40-character name outlives its original', async () => {
  const original = await world.saveDraft('n'.repeat(40));
  const copy = await world.storage.duplicate(original.id);
  await world.storage.remove(original.id);
  expect(copy.name).toBe(`${'n'.repeat(36)} (2)`);
  await expectWhole(copy);
  expect(await world.files.folders()).toEqual([copy.id]);
});

test.each(['"Quoted" \'too\'', '../a/b\\c', '👨‍👩‍👧 🏳️‍🌈', 'رحلة الصيف'])(
  'the name %s comes back unchanged',
  async (name) => {
    await world.saveDraft(name);
    expect((await drafts())[0].name).toBe(name);
  },
);

test('removing a photo, adding another and discarding leaves the saved draft whole, and nothing else', async () => {
  const draft = await world.saveDraft('Trip');
  const before = [...world.disk.files.keys()];
  const session = await world.reopen(draft);
  session.removePhoto(draft.photos[0].id);
  await session.importPhotos(world.picked(1));
  await session.flush();
  world.imaging.clearCache.mockClear();
  await session.discard();
  await session.close();
  await expectWhole(draft);
  expect([...world.disk.files.keys()]).toEqual(before);
  expect(world.imaging.clearCache).toHaveBeenCalled();
});

test('drafts open after the document folder has moved', async () => {
  const draft = await world.saveDraft('Trip');
  const { disk } = world;
  disk.files = new Map(
    [...disk.files].map(([uri, file]) => [uri.replace('documents', 'moved'), file]),
  );
  disk.root = 'moved';
  await expectWhole(draft);
});

const altered = (changes) => (record) => JSON.stringify({ ...record, ...changes(record) });

test.each([
  ['bad JSON', 'damaged', () => '{"version": 1, "na'],
  ['a lost value', 'damaged', () => null],
  ['a 4×4 grid', 'damaged', altered(() => ({ layout: gridLayout({ rows: 4, cols: 4 }) }))],
  [
    'a cell past the end',
    'damaged',
    altered(({ photos }) => ({ assignments: [{ cellIndex: 4, photoId: photos[0].id }] })),
  ],
  ['an unknown photo', 'damaged', altered(() => ({ photos: [] }))],
  [
    'a path for a file name',
    'damaged',
    altered(({ photos }) => ({
      photos: photos.map((photo) => ({ ...photo, copyName: '../x.jpg' })),
    })),
  ],
  ['a newer version', 'newer', altered(() => ({ version: 3 }))],
  ['a failed read', 'unreadable', () => Promise.reject(new Error('Database error'))],
])('%s is listed as %s, costs no file, and spares the other drafts', async (_, problem, spoil) => {
  const [good, bad] = [await world.saveDraft('Good'), await world.saveDraft('Bad')];
  const { get } = world.keyValue;
  world.keyValue.get = async (key) =>
    key === `dozen/draft/${bad.id}` ? spoil(JSON.parse(await get(key))) : get(key);

  await world.storage.tidy();
  expect(pathsUnder(world.disk, 'documents')).toHaveLength(12);
  expect((await world.storage.list()).drafts).toEqual(
    expect.arrayContaining([good, expect.objectContaining({ id: bad.id, problem })]),
  );
  await expect(world.storage.rename(bad.id, 'Other')).rejects.toThrow(/^This draft/);
});

test.each([
  ['is from a newer version', () => '{"version": 3}', 'newer'],
  ['cannot be read', () => Promise.reject(new Error('Database error')), 'unreadable'],
  ['is damaged', () => '{', null],
])(
  'a draft whose unsaved work %s says so, and can be opened as saved',
  async (_, read, problem) => {
    const draft = await world.saveDraft('Trip');
    const key = `dozen/recovery/${draft.id}`;
    world.disk.values.set(key, '');
    const { get } = world.keyValue;
    world.keyValue.get = async (asked) =>
      asked === key && world.disk.values.has(key) ? read() : get(asked);
    await world.storage.tidy();
    expect(await world.storage.find(draft.id)).toEqual({
      draft,
      recovery: null,
      recoveryProblem: problem,
    });

    await (await world.reopen(draft)).close();
    expect(await world.storage.find(draft.id)).toEqual({
      draft,
      recovery: null,
      recoveryProblem: null,
    });
  },
);

test('a damaged draft is repaired from its unsaved copy', async () => {
  const draft = await world.saveDraft('Trip');
  const session = await world.reopen(draft);
  session.clearCell(0);
  await session.close();
  world.disk.values.set(`dozen/draft/${draft.id}`, '{');
  const repaired = await createWorld(world.disk).library.getState().repair(draft.id);
  expect(repaired).toMatchObject({ name: 'Trip', collage: { cells: [null, {}, null, null] } });
  await expectWhole(repaired);
});

test('a name stays taken when its draft fails to read, once after a restart or ever since it was read', async () => {
  const { id } = await world.saveDraft('Trip');
  const failing = (next, times) => {
    const { get } = next.keyValue;
    next.keyValue.get = (key) =>
      key.endsWith(`draft/${id}`) && times-- > 0
        ? Promise.reject(new Error('Database error'))
        : get(key);
    return next;
  };
  expect((await failing(createWorld(world.disk), 1).saveDraft('Trip')).name).toBe('Trip (2)');
  expect((await failing(world, Infinity).saveDraft('Trip')).name).toBe('Trip (3)');
});

test('a lost preview or thumbnail is made again, and only a lost copy makes a photo missing', async () => {
  const draft = await world.saveDraft('Trip', 4);
  const [a, b, c, d] = draft.photos;
  for (const name of [`${a.id}-preview.jpg`, `${b.id}-thumb.jpg`, `${c.id}-thumb.jpg`, d.copyName])
    await world.files.remove(draft.id, name);
  expect(await world.photoFiles.locateThumb(draft.id, c)).toMatch(/-thumb\.jpg$/);
  const session = await world.reopen(draft);
  expect(Object.values(session.state().uris).map(Boolean)).toEqual([true, true, true, false]);
  await session.close();
  expect(await world.files.list(draft.id)).toHaveLength(11);
});

test('a preview that will not draw is made again once, and the second time its photo is missing', async () => {
  const session = await world.reopen(await world.saveDraft('Trip', 1));
  const [id] = Object.keys(session.state().uris);
  await session.restorePhoto(id);
  expect(session.state().uris[id]).not.toBeNull();
  await session.restorePhoto(id);
  expect(session.state().uris[id]).toBeNull();
  await session.close();
});

test('when the keys cannot be listed, Home says so and nothing is swept', async () => {
  await world.saveDraft('Trip');
  world.keyValue.keys = () => Promise.reject(new Error('Database error'));
  await world.storage.tidy();
  await world.library.getState().refresh();
  expect(world.library.getState().failed).toBe(true);
  expect(pathsUnder(world.disk, 'documents')).toHaveLength(6);
});

test('tidying leaves the open project and its cached files alone', async () => {
  const session = world.edit();
  await session.importPhotos(world.picked(1));
  world.picked(1);
  await world.storage.tidy();
  expect(world.disk.files.size).toBe(4);
  await session.close();
});
