import '../../fakes/phone/install';

import { act, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { createStore } from 'zustand';

import { reframe } from '@/collage/edits';
import { layOut } from '@/collage/scene';
import { applyEdit, openWorkspace } from '@/collage/workspace';
import { CollageView } from '@/components/collage/CollageView';
import { scaleScene } from '@/components/collage/scaleScene';
import { previewsFrom } from '@/components/collage/sources';
import { SessionContext } from '@/context/session';
import { ExportCanvas } from '@/features/export/components/ExportCanvas';
import { createExportStore } from '@/stores/editor/exporting';
import { precutTiles } from '@/stores/editor/precutTiles';

import { bitmapBehind } from '../../fakes/phone/expoImage';
import { phone } from '../../fakes/phone/state';
import { cameraPhotos, createDeviceProject, placed } from '../../support/deviceProject';

jest.useFakeTimers();

const MB = 1e6;
const ZOOMED = { x: 0.5, y: 0.5, zoom: 4 };

let project;
beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(2.625);
  phone.nativeMs = 50;
  project = createDeviceProject();
});

/** Lets time pass until the work is done, with React committing between native steps. */
async function finish(work) {
  let pending = true;
  void Promise.allSettled([work]).then(() => (pending = false));
  while (pending) await act(() => jest.advanceTimersByTimeAsync(phone.nativeMs));
  return work;
}

/** Imports photos, and starts the counts afresh. */
async function imported(count, megapixels) {
  const photos = await finish(project.importPhotos(cameraPhotos(count, megapixels)));
  phone.decodes = [];
  phone.decoding.peak = phone.bitmapBytes.peak = 0;
  return photos;
}

async function exportAt4096(content) {
  const exporting = createExportStore(project.exporter, project.tiles);
  render(
    <SessionContext value={{ exporting }}>
      <ExportCanvas />
    </SessionContext>,
  );
  await finish(exporting.getState().start(layOut(content, 4096)));
  expect(exporting.getState().status.phase).toBe('saved');
}

const largestDecode = () => Math.max(...phone.decodes.map(({ pixels }) => pixels));

test.each([12, 48])('%i MP photos import four at a time, in under 100 MB', async (megapixels) => {
  await finish(project.importPhotos(cameraPhotos(12, megapixels)));
  expect([phone.decodes.length, phone.decoding.peak, phone.bitmapBytes.now]).toEqual([12, 4, 0]);
  expect(phone.bitmapBytes.peak).toBeLessThan(100 * MB);
});

test.each([
  [3, 4],
  [1, 12],
  [2, 2],
  [1, 2],
])('a %i×%i export of 12 MP photos at 4096 px holds at most 150 MB', async (rows, cols) => {
  const content = placed(await imported(rows * cols), rows, cols);
  // An earlier export, since iOS keeps a photo in memory from its second decode on.
  await exportAt4096({ ...content, collage: { ...content.collage, aspect: '4:5' } });
  await exportAt4096(content);
  expect(phone.bitmapBytes.peak).toBeGreaterThan(2 * 4096 ** 2 * 4);
  expect(phone.bitmapBytes.peak).toBeLessThanOrEqual(150 * MB);
  expect(phone.bitmapBytes.now).toBe(0);
});

test('large decodes run alone', async () => {
  await exportAt4096(placed(await imported(4, 48), 1, 4));
  expect([largestDecode(), phone.decoding.peak]).toEqual([48e6, 1]);
});

test('opening decodes no original, and editing none at over 16 MP', async () => {
  const workspace = openWorkspace(placed(await imported(4, 48), 2, 2));
  const store = createStore(() => ({ workspace }));
  const stop = precutTiles(store, project.tiles, 4096);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(phone.decodes).toEqual([]);

  store.setState({ workspace: applyEdit(workspace, reframe(0, ZOOMED)) });
  await jest.advanceTimersByTimeAsync(10_000);
  stop();
  expect([phone.decodes.length, largestDecode()]).toEqual([3, 12e6]);
});

test('however often photos are cut again, little stays in memory', async () => {
  const content = placed(await imported(12), 3, 4);
  for (const longEdge of [2048, 3000, 4096])
    await finish(
      project.tiles.cut(layOut(content, longEdge).pictures, new AbortController().signal),
    );
  expect(phone.bitmapBytes.now).toBeLessThanOrEqual(30 * MB);
});

if (Platform.OS === 'android') {
  test.each([
    [34, 48, 48e6],
    [34, 192, 48e6],
    [24, 48, 12e6],
  ])('API %i decodes a zoomed %i MP photo at %i pixels', async (api, megapixels, pixels) => {
    phone.api = api;
    const content = placed(await imported(1, megapixels), 1, 2);
    await exportAt4096({ ...content, collage: reframe(0, ZOOMED)(content) });
    expect(phone.decodes[0].pixels).toBe(pixels);
  });

  /** In pixels, from the nearest view around it that has a size. */
  function laidOutSize({ props, parent }) {
    const { width, height } = StyleSheet.flatten(props.style) ?? {};
    const ratio = PixelRatio.get();
    return width ? { width: width * ratio, height: height * ratio } : laidOutSize(parent);
  }

  test.each([
    [328, 2],
    [380, 2.625],
    [358, 3],
    [380, 3.5],
  ])(
    'twelve cells across %i points at %f× hold at most 30 MB, with a pixel for each on screen',
    async (points, ratio) => {
      PixelRatio.get.mockReturnValue(ratio);
      const scene = scaleScene(layOut(placed(await imported(12), 3, 4), 3000), points / 3000);
      render(<CollageView scene={scene} sourceOf={previewsFrom(project.uris)} />);

      const bitmaps = screen
        .UNSAFE_getAllByType('ExpoImage')
        .map((image) => bitmapBehind(image.props, laidOutSize(image)));
      const bytes = bitmaps.reduce((sum, { width, height }) => sum + width * height * 4, 0);
      expect(bytes).toBeLessThanOrEqual(30 * MB);
      expect(bitmaps).toHaveLength(12);
      for (const [index, { photo, region, rect }] of scene.pictures.entries()) {
        const pixelsInRegion = (bitmaps[index].width * region.width) / photo.width;
        expect(pixelsInRegion).toBeGreaterThanOrEqual(rect.width * ratio);
      }
    },
  );
}
