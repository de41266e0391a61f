import { expect, test } from '../support/browser';
import {
  asFile,
  BLACK,
  BLUE,
  GREEN,
  paint,
  plain,
  plainFiles,
  quartered,
  QUARTERS,
  RED,
  shades,
} from '../support/pictures';

/** Reads cell `index` of a 3×4 picture at a fraction of the cell. */
const inCell = (picture, index) => (x, y) =>
  picture.at(((index % 4) + x) / 4, (Math.floor(index / 4) + y) / 3);

/** Checks each file in the strip, the preview and the export. */
async function expectEverywhere(app, files, check) {
  await app.compose(files, '3×4');
  const [preview, exported] = [await app.look(), await app.export()];
  for (const index of files.keys()) {
    check((await app.look(app.thumbnail(index + 1))).at, index);
    check(inCell(preview, index), index);
    check(inCell(exported, index), index);
  }
}

function expectUpright(at, index) {
  // The last spot keeps clear of a thumbnail's badge.
  [
    [0.3, 0.3],
    [0.7, 0.3],
    [0.3, 0.7],
    [0.58, 0.58],
  ].forEach((spot, quarter) =>
    expect(at(...spot), `photo ${index + 1}`).toBeColour(QUARTERS[quarter], 20),
  );
}

test('all eight EXIF orientations come out upright', async ({ app }) => {
  // Where each stored pixel belongs in the upright picture.
  const shownAt = [
    (x, y) => [x, y],
    (x, y) => [1 - x, y],
    (x, y) => [1 - x, 1 - y],
    (x, y) => [x, 1 - y],
    (x, y) => [y, x],
    (x, y) => [1 - y, x],
    (x, y) => [1 - y, 1 - x],
    (x, y) => [y, 1 - x],
  ];
  const files = shownAt.map((turn, index) => {
    const stored = paint(...(index < 4 ? [2700, 1800] : [1800, 2700]), (...at) => {
      const [x, y] = turn(...at);
      return QUARTERS[(y < 0.5 ? 0 : 2) + (x < 0.5 ? 0 : 1)];
    });
    return asFile(stored.withMetadata({ orientation: index + 1 }));
  });
  await app.open({ exportLongEdge: 2048 });
  await expectEverywhere(app, await Promise.all(files), expectUpright);
});

test('every format and shape comes out whole', async ({ app }) => {
  const files = [
    asFile(quartered(900, 600), 'jpeg', { progressive: true }),
    asFile(quartered(900, 600), 'png'),
    asFile(quartered(900, 600).toColourspace('rgb16'), 'png'),
    asFile(quartered(900, 600), 'webp'),
    asFile(quartered(300, 200), 'gif'),
    asFile(quartered(300, 200), 'avif'),
    asFile(quartered(12000, 1000)),
    asFile(quartered(720, 9000), 'png'),
    asFile(quartered(32, 32), 'png', { palette: true }),
  ];
  await app.open();
  await expectEverywhere(app, await Promise.all(files), expectUpright);
});

test('wide gamut, greyscale and a single pixel keep their colours', async ({ app }) => {
  const colours = [RED, [128, 128, 128], GREEN];
  const files = [
    asFile(plain(RED, 3000, 2400).withIccProfile('p3')),
    asFile(plain(colours[1]).toColourspace('b-w')),
    asFile(plain(GREEN, 1, 1), 'png'),
  ];
  await app.open();
  await expectEverywhere(app, await Promise.all(files), (at, index) =>
    expect(at(0.4, 0.4)).toBeColour(colours[index], 5),
  );
});

test('the background shows through transparent pixels, whatever the file is called', async ({
  app,
}) => {
  const half = (format) =>
    asFile(
      paint(400, 400, (x) => (x < 0.5 ? [...BLUE, 255] : [255, 0, 255, 0])),
      format,
    );
  const misnamed = { ...(await half('png')), name: 'logo.jpg', mimeType: 'image/jpeg' };
  await app.open({ theme: 'dark' });
  await app.compose([await half('png'), await half('webp'), await half('gif'), misnamed], '3×4');
  const [preview, exported] = [await app.look(), await app.export()];
  for (const index of [0, 1, 2, 3]) {
    expect(inCell(exported, index)(0.25, 0.5)).toBeColour(BLUE);
    expect(inCell(exported, index)(0.75, 0.5)).toEqual([255, 255, 255]);
    expect(inCell(preview, index)(0.75, 0.5)).toEqual([0x15, 0x17, 0x15]);
  }
});

test('twelve imports that finish out of order keep the order of picking', async ({ app }) => {
  const colours = shades(12);
  const slowFirst = colours.map((colour, index) =>
    asFile(index % 4 ? plain(colour, 60, 40) : plain(colour, 8000, 6000)),
  );
  await app.open();
  await expectEverywhere(app, await Promise.all(slowFirst), (at, index) =>
    expect(at(0.4, 0.4)).toBeColour(colours[index], 5),
  );
});

test('files that cannot be opened are named with the reason, and the rest import', async ({
  app,
}) => {
  const [first, last] = await plainFiles(RED, BLACK);
  await app.open();
  await app.create('1×2');
  await app.pick([
    first,
    { name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) },
    { name: '<b>notes</b>.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') },
    { name: 'phone.heic', mimeType: 'image/heic', buffer: Buffer.from('\0\0\0\x18ftypheic') },
    last,
  ]);
  await expect(app.dialog).toContainText('3 photos were skipped');
  await expect(app.dialog).toContainText('empty.jpgThe file is empty.');
  await expect(app.dialog).toContainText('<b>notes</b>.pngIt is damaged or is not a picture.');
  await expect(app.dialog).toContainText('phone.heicIt is a HEIC photo');
  await app.tap('OK', 'Auto-place');
  await app.expectCells([1, 2]);
});

test('a batch that the picker rejects gives a message and changes nothing', async ({ app }) => {
  await app.open();
  await app.compose(await plainFiles(RED), '1×2');
  await app.pick([{ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('hello') }]);
  await expect(app.toast).toContainText('Those photos could not be opened');
  await app.expectCells([1, 0]);
});
