import '../../fakes/phone/install';

import { File, Paths } from 'expo-file-system';

import { files } from '@/services/device/files';
import { keyValue } from '@/services/device/keyValue';
import { diagnose } from '@/services/disk';

import { phone, writePicture } from '../../fakes/phone/state';

test('files are stored, found, listed and removed, and what is not there is no error', async () => {
  expect([await files.folders(), await files.list('p'), await files.locate('p', 'a.jpg')]).toEqual([
    [],
    [],
    null,
  ]);
  const source = writePicture('ImagePicker');
  const uri = await files.store(source, 'p', 'a.jpg');
  await files.store(source, 'p', 'b.jpg');
  expect(uri).toBe(`${Paths.document.uri}drafts/p/a.jpg`);
  expect([...(await files.read(uri, 4, 2))]).toEqual([0xff, 0xd9]);

  for (const name of ['b.jpg', 'b.jpg']) await files.remove('p', name);
  expect([await files.folders(), await files.list('p'), await files.locate('p', 'a.jpg')]).toEqual([
    ['p'],
    ['a.jpg'],
    uri,
  ]);
  for (const folder of ['p', 'p']) await files.removeFolder(folder);
  expect([await files.folders(), await files.size(uri)]).toEqual([[], 0]);
});

test('only cached files are ever discarded or cleared', async () => {
  const [first, second] = [writePicture('ImagePicker'), writePicture('ImagePicker')];
  const kept = await files.store(first, 'q', 'a.jpg');
  const present = () =>
    Promise.all([kept, first, second].map(async (uri) => (await files.size(uri)) > 0));
  await Promise.all([kept, first, 'content://media/external/images/media/7'].map(files.discard));
  expect(await present()).toEqual([true, false, true]);
  await files.clearCache();
  expect(await present()).toEqual([true, false, false]);
});

test('a file is moved out of the cache, but copied from anywhere else', async () => {
  const cached = writePicture('ImagePicker');
  const first = await files.move(cached, 'r', 'a.jpg');
  const second = await files.move(first, 'r', 'b.jpg');
  expect(await files.size(cached)).toBe(0);
  expect(Object.fromEntries(await files.locateAll('r'))).toEqual({
    'a.jpg': first,
    'b.jpg': second,
  });
  expect((await files.locateAll('none')).size).toBe(0);
});

test('an export stays in the cache for a day, for the app that it was shared with', async () => {
  const named = new File(await files.label(writePicture('ImageManipulator'), 'grid.jpg'));
  const { lastModified } = named;
  const now = jest.spyOn(Date, 'now');
  async function existsAfter(hours) {
    now.mockReturnValue(lastModified + hours * 3_600_000);
    await files.clearCache();
    return named.exists;
  }
  expect([await existsAfter(23), await existsAfter(25)]).toEqual([true, false]);
  now.mockRestore();
});

test('a value never shrinks to where iOS would keep it in its manifest', async () => {
  await keyValue.set('key', '{"a":1}');
  const stored = await keyValue.get('key');
  expect([stored.length > 1024, JSON.parse(stored)]).toEqual([true, { a: 1 }]);
});

test('a write to a full disk is named as such, and does not read back as saved', async () => {
  await keyValue.set('old', '1');
  phone.diskFull = true;
  for (const key of ['old', 'new']) {
    const failure = await keyValue.set(key, '2').catch((error) => diagnose(files, error));
    expect(failure.message).toBe('Not enough storage');
  }
  expect([JSON.parse(await keyValue.get('old')), await keyValue.get('new')]).toEqual([1, null]);
});

test('an error in any language is a full disk when there is no free space', async () => {
  const error = new Error('Das Volume ist voll.');
  expect((await diagnose(files, error)).kind).toBe('unknown');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);
  expect((await diagnose(files, error)).kind).toBe('storageFull');
});
