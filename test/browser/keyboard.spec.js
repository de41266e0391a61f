import { expect, test } from '../support/browser';
import { plainFiles, WHITE } from '../support/pictures';

async function tabTo(page, control) {
  await control.waitFor();
  for (let presses = 0; presses < 80; presses += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${control}`);
}

test('a collage is made and exported with the keyboard alone', async ({ app, page }) => {
  const press = async (control, key = 'Enter') => {
    await tabTo(page, control);
    await page.keyboard.press(key);
  };
  await page.goto('/');
  await press(app.button('Skip'));
  await press(app.button('New collage'));
  await press(app.radio('1×2'), 'Space');
  await press(app.radio('1:1'), 'ArrowRight');
  await press(app.button('Create'));
  await press(app.button('Add photos'));
  await press(page.getByRole('checkbox', { name: 'Dahlia' }), 'Space');
  await press(app.button('Add 1'));
  await app.imported();
  await press(app.thumbnail(1));
  await press(app.cell(2), 'Space');
  await expect(app.announcement).toHaveText('Photo 1 placed in cell 2');
  await press(app.undo);
  await expect(app.announcement).toHaveText('Undone');
  await press(app.redo);

  const exported = await app.export(
    () => press(app.button('Export')),
    () => press(app.button('Done')),
  );
  await expect(app.announcement).toHaveText('Saved to Pictures');
  expect(exported.size).toEqual([2400, 3000]);
  expect(exported.at(0.25, 0.5)).toEqual(WHITE);
  expect(exported.at(0.75, 0.5)).not.toBeColour(WHITE);
});

for (const [opener, heading, hasScrim] of [
  ['Layout', 'Layout', false],
  ['Export', 'Export did not finish', true],
  ['Back', 'Save your changes?', true],
]) {
  test(`focus moves to "${heading}" and returns, however that is closed`, async ({ app, page }) => {
    await app.open({ query: '?gallery=denied' });
    await app.compose(await plainFiles(WHITE));
    const ways = [
      () => page.keyboard.press('Escape'),
      () => page.goBack(),
      () => page.mouse.click(20, 120),
    ];
    for (const close of ways.slice(0, hasScrim ? 3 : 2)) {
      await app.tap(opener);
      await expect(page.getByRole('heading', { name: heading })).toBeFocused();
      expect(
        await page.getByLabel('Add photos').evaluate((button) => !!button.closest('[inert]')),
      ).toBe(true);
      await app.settle();
      await close();
      await expect(app.button(opener)).toBeFocused();
    }
  });
}
