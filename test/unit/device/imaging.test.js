import '../../fakes/phone/install';

import { Directory, Paths } from 'expo-file-system';

import { wholeOf } from '@/collage/rect';
import { createDecodeQueue } from '@/services/decodeQueue';
import { createCapture } from '@/services/device/capture';
import { files } from '@/services/device/files';
import { imaging } from '@/services/device/imaging';
import { system } from '@/services/device/system';

import { phone, pictureAt, writePicture } from '../../fakes/phone/state';

const reduce = (picture, size, encoding = { format: 'jpeg', quality: 0.9 }) =>
  createDecodeQueue({ imaging, files, system }).withImage(
    { uri: writePicture('ImagePicker', picture), size: picture, longEdge: 1440 },
    (decoded) => decoded.cut(wholeOf(decoded), size, encoding),
  );

beforeEach(files.clearCache);
afterEach(() => expect([...phone.unreleased]).toEqual([]));

test('a 200 MP photo is decoded within its bound, and reduced by halves', async () => {
  await reduce({ width: 12240, height: 16320 }, { width: 200, height: 267 });
  expect(phone.steps).toEqual([
    'decode 1080×1440',
    'resize 540×720',
    'resize 270×360',
    'resize 200×267',
    'jpeg 0.9',
  ]);
});

test('Fill can stretch one side while it shrinks the other', async () => {
  await reduce({ width: 800, height: 600 }, { width: 250, height: 3000 });
  expect(phone.steps.slice(1, -1)).toEqual(['resize 400×3000', 'resize 250×3000']);
});

test.each(['gif', 'avif'])(
  'an animated %s gives a still, without loading its frames',
  async (drawable) => {
    const uri = await reduce(
      { width: 80, height: 80, drawable, frames: 900 },
      { width: 40, height: 40 },
      { format: 'png' },
    );
    expect(pictureAt(uri)).toEqual({ width: 40, height: 40 });
    expect(phone.steps).not.toContain('load 900 frames');
  },
);

test('a second decode at the same size is of the photo, not of a cached JPEG of it', async () => {
  const uri = writePicture('ImagePicker', { width: 4000, height: 3000 });
  for (const longEdge of [1440, 1440]) (await imaging.decode(uri, longEdge)).release();
  expect(phone.decodes.map(({ lossy }) => lossy)).toEqual([false, false]);
});

test.each([{ format: 'png' }, { format: 'jpeg', quality: 0.9 }])(
  'a cut-off $format is refused and removed',
  async (encoding) => {
    phone.diskFull = true;
    await expect(
      reduce({ width: 80, height: 80 }, { width: 40, height: 40 }, encoding),
    ).rejects.toThrow('Not enough storage');
    expect(new Directory(Paths.cache, 'ImageManipulator').list()).toEqual([]);
  },
);

test('a capture is a file URI, though iOS gives a bare path', async () => {
  const shot = await createCapture('tmpfile').take({
    props: { collapsable: false, style: { width: 10, height: 10 } },
  });
  expect(shot.uri).toMatch(/^file:\/\/\/\w/);
  expect(await files.size(shot.uri)).toBeGreaterThan(0);
  shot.release();
});
