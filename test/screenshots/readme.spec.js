import sharp from 'sharp';

import { test } from '../support/browser';

const [WIDTH, HEIGHT, GAP] = [780, 1688, 48];

test.use({ viewport: { width: WIDTH / 2, height: HEIGHT / 2 }, deviceScaleFactor: 2 });

test("the README's picture", async ({ app, page }) => {
  const shots = [];
  const corners = `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="48"/></svg>`;
  async function shoot() {
    await app.settle();
    const screen = sharp(await page.screenshot());
    shots.push(
      await screen.composite([{ input: Buffer.from(corners), blend: 'dest-in' }]).toBuffer(),
    );
  }

  await app.open();
  for (const [template, name, count, from] of [
    [/^Postcard/, 'Greetings', 6, 10],
    [/^Story strip/, 'After dark', 3, 6],
    [/^Spotlight/, 'Weekend', 4, 8],
  ]) {
    await app.tap(template);
    await app.addSamples(count, from);
    await app.tap('Auto-place');
    await app.saveAs(name);
    await app.tap('Back');
  }
  await page.reload();
  await app.draft('Greetings').locator('img').first().waitFor();
  await shoot();
  await app.addSamples(7, 0, 'Start from photos');
  await app.saveAs('Coast trip');
  await app.toast.waitFor({ state: 'detached' });
  await app.tap('Layout');
  await shoot();
  await app.tap('Apply', 'Style');
  for (const [name, steps] of Object.entries({ 'Cell spacing': 36, Margin: 7, Corners: 6 }))
    for (let step = 0; step < steps; step += 1) await app.slider(name).press('ArrowRight');
  await app.choose('Sand');
  await shoot();
  await app.tap('Apply', 'Style');
  await app.choose('Slate');
  await app.tap('Apply', 'Back', 'Save draft', 'Settings');
  await app.choose('Dark');
  await app.tap('Back', /^Coast trip/, 'Adjust', 'Next cell');
  await shoot();

  const sheet = {
    width: shots.length * (WIDTH + GAP) + GAP,
    height: HEIGHT + 2 * GAP,
    channels: 3,
    background: '#D9DED8',
  };
  await sharp({ create: sheet })
    .composite(
      shots.map((input, index) => ({ input, top: GAP, left: GAP + index * (WIDTH + GAP) })),
    )
    .jpeg({ quality: 80, mozjpeg: true })
    .toFile('docs/screens.jpg');
});
