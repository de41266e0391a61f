import { expect, test } from '../support/browser';
import { multiplyDraft, storedFiles, storedRecords, writeDraft } from '../support/browserDisk';
import { BLUE, plainFiles, RED, shades } from '../support/pictures';

test.beforeEach(async ({ app }) => {
  await app.open({ exportLongEdge: 2048 });
  await app.compose(await plainFiles(RED, BLUE), '2×2');
  await app.saveAs('Trip');
});

/** Removes a placed photo, then taps Save with three more still importing. */
const whileSaveWaits = (app, meanwhile) =>
  app.whileImagingWaits(async () => {
    await app.thumbnail(1).click();
    await app.tap('Remove');
    await app.pick(await plainFiles(...shades(3)));
    await expect(app.thumbnails).toHaveCount(4);
    await app.tap('Save');
    await expect(app.button('Saving…')).toBeDisabled();
    await expect(app.hint).toContainText('Saving after 3 more photos');
    await meanwhile();
  });

test('Discard takes back a waiting Save, even if the imports finish while it asks', async ({
  app,
  page,
}) => {
  const before = [await storedRecords(page, 'draft'), await storedFiles(page)];
  await whileSaveWaits(app, () => app.tap('Back'));
  await expect(app.announcement).toHaveText('3 photos added');
  await app.tap('Discard');
  await expect
    .poll(async () => [await storedRecords(page, 'draft'), await storedFiles(page)])
    .toEqual(before);
});

test('a waiting Save goes on if the user stays after all', async ({ app, page }) => {
  await whileSaveWaits(app, () =>
    app.tap('Back').then(() => app.dialog.getByLabel('Cancel').click()),
  );
  await expect(app.toast).toContainText('Draft saved');
  expect((await storedRecords(page, 'draft'))[0].photos).toHaveLength(4);
});

test('"Save draft" shows its progress, can be cancelled, and leaves only once a skipped photo is explained', async ({
  app,
  page,
}) => {
  await app.whileImagingWaits(async () => {
    await app.pick([
      ...(await plainFiles(RED)),
      { name: 'torn.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') },
    ]);
    await expect(app.thumbnails).toHaveCount(4);
    await app.tap('Back', 'Save draft');
    await expect(app.dialog).toContainText('Saving your draft0 of 2');
    await expect(app.button('Layout')).toHaveCount(0);
    await app.tap('Cancel', 'Back', 'Save draft');
  });
  await expect.poll(async () => (await storedRecords(page, 'draft'))[0].photos).toHaveLength(3);
  await expect(app.dialog).toContainText('torn.jpg');
  await expect(app.canvas).toBeVisible();
  await app.tap('OK');
  await expect(app.draft('Trip')).toBeVisible();
});

test('Save says when it adds a suffix, which stays in view on Home, and Back tells a picture from a draft', async ({
  app,
}) => {
  const name = 'Summer holiday in Portugal 2026';
  await app.tap('Back', 'Options for Trip', 'Rename');
  await app.enterName(name);
  await app.compose(await plainFiles(RED));
  await app.export();
  await app.tap('Back');
  await expect(app.dialog).toContainText('The picture is saved in your gallery. The draft');
  await app.tap('Save draft');
  await app.enterName(name);
  await expect(app.toast).toContainText(`so it is “${name} (2)”`);
  await expect(app.draft(`${name} (2)`).getByText('(2)')).toBeInViewport({ ratio: 1 });
});

test('Delete says when unsaved changes go too, and a damaged draft offers them as its repair', async ({
  app,
  page,
}) => {
  await app.place(1, 4);
  await page.reload();
  await app.tap('Options for Trip', 'Delete');
  await expect(app.dialog).toContainText('Its unsaved changes go too');

  const [{ id }] = await storedRecords(page, 'draft');
  await writeDraft(page, id, '{"name": "Trip"}');
  await page.reload();
  await app.tap('Trip, Damaged');
  await expect(app.dialog).toContainText('This draft is damaged');
  await app.tap('Cancel', 'Options for Trip', 'Delete', 'Repair from unsaved copy');
  await app.draft('Trip').click();
  await app.expectCells([1, 2, 0, 1]);
});

test('a draft whose unsaved changes cannot be opened can be opened as saved', async ({
  app,
  page,
}) => {
  await app.tap('Back');
  const [{ id }] = await storedRecords(page, 'draft');
  await page.evaluate(
    (key) => localStorage.setItem(key, '{"version": 99}'),
    `dozen/recovery/${id}`,
  );
  await app.tap(/^Trip/);
  await expect(app.dialog).toContainText('need a newer version');
  await app.tap('Open as saved');
  await app.expectCells([1, 2, 0, 0]);
});

test('Home scrolls to the top after a save, and stays where it was otherwise', async ({
  app,
  page,
}) => {
  await multiplyDraft(page, 30);
  await page.reload();
  const scrolled = () => page.getByTestId('drafts').evaluate((list) => list.scrollTop);
  await app.tap(/^Draft 11,/, 'Back');
  await expect.poll(scrolled).toBeGreaterThan(0);
  await app.tap(/^Draft 11,/, 'Save', 'Back');
  await expect(app.draft('Draft 11')).toBeInViewport();
  await expect.poll(scrolled).toBe(0);
});
