import '../../fakes/phone/install';

import { File, Paths } from 'expo-file-system';

import { changeStyle, reframe, rotate } from '@/collage/edits';
import { layOut } from '@/collage/scene';
import { files } from '@/services/device/files';
import { restoreRenditions } from '@/services/previews';

import { phone, pictureAt } from '../../fakes/phone/state';
import { cameraPhotos, createDeviceProject, placed } from '../../support/deviceProject';

const { signal } = new AbortController();

let project;
beforeEach(() => {
  project = createDeviceProject();
});

test('a picked file is moved, not copied, and keeps its extension', async () => {
  const copy = jest.spyOn(File.prototype, 'copy');
  const [photo] = await project.importPhotos([
    { width: 4000, height: 3000, mimeType: null, extension: 'CR3' },
  ]);
  expect(project.uris[photo.id].copy).toBe(
    `${Paths.document.uri}drafts/${project.folder}/${photo.id}.CR3`,
  );
  expect(await files.size(photo.sourceUri)).toBe(0);
  expect(copy).not.toHaveBeenCalled();
});

test('an aborted import starts no decode', async () => {
  const importing = project.importPhotos(cameraPhotos(1), { signal: { aborted: true } });
  await expect(importing).rejects.toThrow();
  expect([phone.decodes, await files.list(project.folder)]).toEqual([[], []]);
});

describe('a photo whose cell is known', () => {
  /** Imports it, then asks for its tile as an export would. */
  async function importAndCut(pick, rows, cols, edit = changeStyle({})) {
    const { tiles } = project;
    function pictureOf(photo) {
      const content = placed([photo], rows, cols);
      return layOut({ ...content, collage: edit(content) }, 3000).pictures[0];
    }
    const [photo] = await project.importPhotos([pick], { tile: { tiles, pictureOf } });
    const cut = await tiles.cut([pictureOf(photo)], signal);
    return { tile: pictureAt(cut.get(0)), preview: pictureAt(project.uris[photo.id].preview) };
  }

  const [LANDSCAPE] = cameraPhotos(1);
  const decodedMegapixels = () => phone.decodes.map(({ pixels }) => pixels / 1e6);

  test.each([
    ['small', [3, 4], { width: 750, height: 1000 }, 3],
    ['turned', [3, 4, rotate(0)], { width: 1000, height: 750 }, 3],
    ['large', [1, 2], { width: 1500, height: 3000 }, 12],
  ])('gives its preview and a %s tile from one decode', async (_, cell, tile, megapixels) => {
    const preview = { width: 1440, height: 1080 };
    expect(await importAndCut(LANDSCAPE, ...cell)).toEqual({ tile, preview });
    expect(decodedMegapixels()).toEqual([megapixels]);
  });

  test('has its tile resampled once', async () => {
    await importAndCut(LANDSCAPE, 3, 4);
    expect([phone.steps[0], ...phone.steps.slice(-3)]).toEqual([
      'decode 2000×1500',
      'crop 1125×1500',
      'resize 750×1000',
      'jpeg 1',
    ]);
  });

  test('leaves a tile that needs a large decode to the export', async () => {
    await importAndCut(cameraPhotos(1, 48)[0], 1, 2, reframe(0, { x: 0.5, y: 0.5, zoom: 4 }));
    expect(decodedMegapixels()).toEqual([3, 48]);
  });

  test('is decoded again if the picker had its sides the wrong way round', async () => {
    await importAndCut({ ...LANDSCAPE, reported: { width: 3000, height: 4000 } }, 1, 2);
    expect(phone.steps.filter((step) => step.startsWith('decode'))).toEqual([
      'decode 3000×2250',
      'decode 4000×3000',
    ]);
  });
});

test('a lost preview and a broken thumbnail are made again, while the private copy lasts', async () => {
  const { folder, decodeQueue } = project;
  const [photo] = await project.importPhotos(cameraPhotos(1));
  const uris = project.uris[photo.id];
  new File(uris.preview).delete();
  new File(uris.thumb).write('');

  expect(await restoreRenditions(files, decodeQueue, folder, photo)).toEqual(uris);
  expect([uris.preview, uris.thumb].map((uri) => pictureAt(uri).height)).toEqual([1080, 200]);
  new File(uris.copy).delete();
  await expect(restoreRenditions(files, decodeQueue, folder, photo)).rejects.toThrow('missing');
});

test("a tile is not cut without room for expo-image's copy of its photo", async () => {
  const { pictures } = layOut(placed(await project.importPhotos(cameraPhotos(1)), 1, 2), 3000);
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(100e6);
  jest.spyOn(files, 'size').mockResolvedValueOnce(80e6);
  await expect(project.tiles.cut(pictures, signal)).rejects.toThrow('Not enough storage');
  expect(phone.decodes).toHaveLength(1);
});
