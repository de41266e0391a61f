import { expect } from './browser';
import { loseFirstCopy, storedRecords, writeDraft } from './browserDisk';

const LONGEST_NAME = 'Wonderful summer weekend with Wilhelmina';

/** Walks through every screen in every state, calling `stop` with a name at each. */
export async function tour(app, theme, stop) {
  const { page } = app;
  const visit = async (name, ...taps) => {
    await app.tap(...taps);
    await stop(name);
  };
  const reopen = async (query = '') => {
    await page.goto(`/${query}`);
    await app.tap(new RegExp(`^${LONGEST_NAME}`));
  };

  await page.goto('/');
  await app.choose('Custom');
  await stop('quiz-grid');
  await visit('quiz-aspect', 'Next');
  await visit('quiz-fit', 'Next');
  await app.tap('Next');
  await app.choose(theme);
  await stop('quiz-theme');
  await visit('home-empty', 'Finish');

  await app.tap('New collage');
  await app.choose('Custom');
  await visit('new-collage', 'More shapes');
  await visit('editor-empty', 'Create');
  await app.addSamples(7);
  await app.tap('Auto-place');
  await app.thumbnail(2).click();
  await stop('editor');
  await app.cell(7).click({ delay: 800 });
  await stop('editor-notice');
  await app.whileImagingWaits(async () => {
    await app.pick([
      { name: 'IMG_2041.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') },
    ]);
    await stop('importing');
  });
  await expect(app.dialog).toBeVisible();
  await stop('skipped');

  await app.tap('OK', 'Auto-place', 'Close the gaps');
  await visit('layout', 'Layout');
  await app.choose('2×2', 'Custom');
  await visit('layout-custom', 'More shapes');
  await app.tap('Cancel', 'Style');
  await app.choose('Sand');
  await stop('style');
  await visit('adjust', 'Apply', 'Adjust', 'Rotate');
  await visit('adjust-cleared', 'Clear');
  await visit('adjust-swap', 'Swap');
  await app.tap('Done');
  await app.choose('Fit');
  await visit('adjust-fit', 'Adjust');
  await app.tap('Switch to Crop', 'Done');
  await app.export(
    () => app.whileImagingWaits(() => visit('exporting', 'Export')),
    () => stop('exported'),
  );
  await visit('leave', 'Done', 'Back');
  await visit('name', 'Save draft');
  await page.getByRole('textbox').fill(LONGEST_NAME);
  await app.tap('Save', /^Options for/, 'Duplicate');

  await visit('options', /^Options for .* \(2\)$/);
  await visit('delete', 'Delete');
  await app.tap('Delete', 'Settings');
  await page.getByRole('switch').click();
  await stop('settings');
  await visit('settings-grid', /^Grid/);
  await visit('delete-all', 'Done', 'Delete all drafts');
  await visit('retake', 'Cancel', 'Retake quiz');
  await visit('skipped-quiz', 'Skip');
  await app.tap('Undo');

  await reopen('?photos=denied&gallery=denied');
  await visit('denied-contrast', 'Add photos');
  await visit('export-denied', 'Export', 'Retry');
  await visit('home-denied', 'Close', 'Back', 'Start from photos');

  await loseFirstCopy(page);
  await reopen();
  await app.choose('Fit');
  await stop('missing');
  await expect.poll(() => storedRecords(page, 'recovery')).toHaveLength(1);
  await writeDraft(page, 'torn', '{"name": "Zoo day"}');
  await page.reload();
  await visit('home', /^Zoo day/);
  await reopen();
  await expect(app.dialog).toBeVisible();
  await stop('which-version');
  await app.tap('Resume changes', 'Back', 'Discard');
  await expect(app.button('New collage')).toBeVisible();
}
