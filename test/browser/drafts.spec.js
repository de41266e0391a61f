import { expect, test } from '../support/browser';
import {
  loseFirstCopy,
  multiplyDraft,
  storedFiles,
  storedRecords,
  writeDraft,
} from '../support/browserDisk';
import { BLUE, plainFiles, RED } from '../support/pictures';

test.beforeEach(async ({ app }) => {
  await app.open({ exportLongEdge: 2048 });
  await app.compose(await plainFiles(RED, BLUE), '2×2');
});

test('a reload in mid-edit gets the work back, though another collage was started meanwhile', async ({
  app,
  page,
}) => {
  await app.place(1, 4);
  await page.reload();
  await app.compose(await plainFiles(BLUE));
  await app.tap('Back', 'Discard', 'Resume');
  await app.expectCells([1, 2, 0, 1]);
  await expect(app.undo).toBeDisabled();
  expect((await app.export()).at(0.75, 0.75)).toBeColour(RED);
});

test('discarding recovered work asks first and leaves no file', async ({ app, page }) => {
  await page.reload();
  await app.tap('Discard', 'Cancel', 'Discard', 'Discard');
  await expect(app.button('Resume')).toHaveCount(0);
  expect(await storedFiles(page)).toEqual([]);
});

test('a draft with unsaved changes asks which version to continue', async ({ app, page }) => {
  await app.saveAs('Trip');
  await app.place(1, 4);
  await page.reload();
  await app.tap(/^Trip/, 'Resume changes');
  await app.expectCells([1, 2, 0, 1]);
  await page.reload();
  await app.tap(/^Trip/, 'Discard changes');
  await app.expectCells([1, 2, 0, 0]);
  await app.tap('Back');
  await expect(app.draft('Trip')).toBeVisible();
  await expect(app.button('Resume')).toHaveCount(0);
});

test('every way out asks about unsaved changes, and only about those', async ({ app, page }) => {
  await page.goBack();
  await app.tap('Cancel', 'Back', 'Save draft', 'Cancel');
  await app.expectCells([1, 2, 0, 0]);

  await app.tap('Back', 'Save draft');
  const selectedText = (field) => field.value.slice(field.selectionStart, field.selectionEnd);
  await expect
    .poll(() => page.getByRole('textbox').evaluate(selectedText))
    .toMatch(/^Collage \d+ \w{3}$/);
  await page.keyboard.type('Trip\n');
  await app.draft('Trip').click();
  await app.place(1, 4);
  await app.tap('Undo', 'Back', /^Top nine/, 'Back');
  await expect(app.text('1 draft on this phone')).toBeVisible();
});

test('a full disk refuses import and Save, keeps the editor open and the draft as it was', async ({
  app,
  page,
}) => {
  await app.saveAs('Trip');
  await page.goto('/?disk=full');
  await app.draft('Trip').click();
  await app.add(await plainFiles(RED));
  await expect(app.toast).toContainText('Not enough storage');
  await expect(app.thumbnails).toHaveCount(2);
  await app.place(1, 4);
  await app.tap('Back', 'Save draft');
  await expect(app.toast).toContainText('Not enough storage');
  await app.expectCells([1, 2, 0, 1]);
  await app.tap('Back', 'Discard', /^Trip/);
  await app.expectCells([1, 2, 0, 0]);
});

test('drafts are renamed and duplicated, and a name stays text', async ({ app }) => {
  const name = '<i>"a/b"</i> {{name}} $t(x) $& 🏔️ שלום';
  await app.saveAs('Trip');
  await app.tap('Back', 'Options for Trip', 'Duplicate', 'Options for Trip (2)', 'Rename');
  await app.enterName('   ');
  await expect(app.dialog).toContainText('A name cannot be empty');
  await app.enterName('x'.repeat(41));
  await expect(app.dialog).toContainText('Use 40 characters or fewer');
  await app.enterName(name);
  await expect(app.button(`Options for ${name}`)).toBeVisible();
  await app.tap('Options for Trip', 'Delete', 'Delete');
  await expect(app.draft('Trip')).toHaveCount(0);
  await app.draft(name).click();
  expect((await app.export()).at(0.75, 0.25)).toBeColour(BLUE);
});

test('a damaged draft says so and can be deleted, while the others open', async ({ app, page }) => {
  await app.saveAs('Trip');
  const [record] = await storedRecords(page, 'draft');
  await writeDraft(
    page,
    'big',
    JSON.stringify({
      ...record,
      id: 'big',
      name: 'Big',
      version: 1,
      rows: 4,
      cols: 4,
      spacingPx: 12,
    }),
  );
  await page.reload();
  await app.tap('Big, Damaged');
  await expect(app.toast).toContainText('This draft is damaged');
  await app.tap('Options for Big', 'Delete', 'Delete');
  await expect(app.button('Big, Damaged')).toHaveCount(0);
  await app.draft('Trip').click();
  await app.expectCells([1, 2, 0, 0]);
});

test('a missing copy stops the export, names its cell, and can be replaced', async ({
  app,
  page,
}) => {
  await app.saveAs('Trip');
  await loseFirstCopy(page);
  await page.reload();
  await app.draft('Trip').click();
  await expect(app.cell(1)).toHaveAccessibleName('Cell 1, row 1, column 1, photo missing');
  await app.tap('Export');
  await expect(app.dialog).toContainText('The photo in cell 1 is missing');
  await app.tap('Close');
  await app.place(2, 1);
  expect((await app.export()).at(0.25, 0.25)).toBeColour(BLUE);
});

test('with 300 drafts, Home draws only those near the view', async ({ app, page }) => {
  await app.saveAs('Trip');
  await multiplyDraft(page, 300);
  await page.reload();
  await expect(app.text('300 drafts on this phone')).toBeVisible();
  await expect
    .poll(
      async () => {
        await page.getByTestId('drafts').evaluate((list) => (list.scrollTop += 1500));
        expect(await page.locator('[aria-label^="Options for"]').count()).toBeLessThan(90);
        return page.getByLabel('Options for Draft 299').count();
      },
      { intervals: [50], timeout: 90_000 },
    )
    .toBe(1);
});
