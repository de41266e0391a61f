import { expect, test } from '../support/browser';
import { storedFiles, storedRecords } from '../support/browserDisk';
import { plainFiles, RED } from '../support/pictures';

test('each setting survives a restart, and the defaults seed only new collages', async ({
  app,
  page,
}) => {
  await app.open();
  await app.create();
  await app.saveAs('Before');
  await app.tap('Back', 'Settings');
  await app.choose('Dark', '4096 px');
  await page.getByRole('switch').click();
  await page.getByRole('slider').press('Home');
  for (const [row, choice] of [
    [/^Grid/, '4×2'],
    [/^Aspect/, '9:16'],
    [/^Fit mode/, 'Fill'],
  ]) {
    await app.tap(row);
    await app.choose(choice);
    await app.tap('Done');
  }

  await page.reload();
  await app.tap('Settings');
  for (const control of [app.radio('Dark'), app.radio('4096 px'), page.getByRole('switch')])
    await expect(control).toBeChecked();
  await app.tap('Back');
  await app.create();
  await app.saveAs('After');
  await app.tap('Back', /^Feed post/);
  await app.saveAs('Template');

  const records = await storedRecords(page, 'draft');
  expect(
    records
      .map(({ name, layout, aspect, fit, style }) => [
        name,
        layout.parts.length,
        layout.parts[0].parts.length,
        aspect,
        fit,
        style.spacingPx,
      ])
      .sort(),
  ).toEqual([
    ['After', 4, 2, '9:16', 'fill', 0],
    ['Before', 3, 3, '1:1', 'crop', 12],
    ['Template', 2, 2, '4:5', 'crop', 0],
  ]);
});

test('a retake starts from the current values, previews the theme, and Back changes nothing', async ({
  app,
  page,
}) => {
  await app.open({ theme: 'dark', defaultRows: 2, defaultCols: 2 });
  await app.tap('Settings', 'Retake quiz');
  await expect(app.radio('2×2')).toBeChecked();
  await app.choose('3×4');
  await app.tap('Next', 'Next', 'Next');
  await app.choose('AMOLED');
  await expect(page.getByTestId('app')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await app.tap('Back', 'Back', 'Back', 'Back');
  await expect(app.button('Grid, 2×2')).toBeVisible();
  await expect(page.getByTestId('app')).toHaveCSS('background-color', 'rgb(21, 23, 21)');
});

test('Skip in a retake applies the four defaults, touches nothing else, returns to Settings and offers Undo', async ({
  app,
}) => {
  await app.open({ theme: 'dark', defaultRows: 2, exportLongEdge: 4096 });
  await app.tap('Settings', 'Retake quiz', 'Skip');
  await expect(app.button('Grid, 3×3')).toBeVisible();
  await expect(app.radio('Light')).toBeChecked();
  await expect(app.radio('4096 px')).toBeChecked();
  await app.tap('Undo');
  await expect(app.button('Grid, 2×3')).toBeVisible();
  await expect(app.radio('Dark')).toBeChecked();
});

for (const way of [
  ['Settings', 'Retake quiz'],
  ['Settings', /^Grid/],
  ['New collage'],
  [/^Top nine/, 'Layout'],
]) {
  test(`Custom's steppers open in view after ${way.join(', ')}`, async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 740 });
    await app.open();
    await app.tap(...way);
    await app.choose('Custom');
    await expect(app.button('More rows')).toBeInViewport({ ratio: 1 });
  });
}

test('Delete all drafts says how many, and keeps the settings', async ({ app, page }) => {
  await app.open({ theme: 'amoled' });
  for (const name of ['One', 'Two']) {
    await app.compose(await plainFiles(RED));
    await app.saveAs(name);
    await app.tap('Back');
  }
  await app.tap('Settings', 'Delete all drafts');
  await expect(app.dialog).toContainText('Delete all 2 drafts?');
  await app.tap('Delete', 'Back');
  await expect(app.text('No drafts yet')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['dozen/settings']);
});
