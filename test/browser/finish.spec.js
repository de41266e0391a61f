import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/browser';
import { doubleText, layoutFaults } from '../support/layoutChecks';
import { tour } from '../support/tour';

const THEMES = ['Light', 'Dark', 'AMOLED'];
const DEVICES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
];

// Themes do not change layout, so each size takes one in turn. EVERY_THEME=1 runs all 18.
const CASES = [100, 200].flatMap((text, turn) =>
  DEVICES.flatMap((device, index) =>
    (process.env.EVERY_THEME ? THEMES : [THEMES[(index + 2 * turn) % 3]]).map((theme) => ({
      ...device,
      theme,
      text,
    })),
  ),
);

for (const { width, height, insets, theme, text } of CASES) {
  test(`every screen is whole and usable: ${theme}, ${width}×${height}, text at ${text}%`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (text === 200) await page.addInitScript(doubleText);

    let stops = 0;
    await tour(app, theme, async (name) => {
      await app.settle();
      const number = String(++stops).padStart(2, '0');
      await page.screenshot({
        path: `test-results/screens/${theme}-${width}-${text}/${number}-${name}.png`,
      });
      expect.soft(await page.evaluate(layoutFaults, insets), name).toEqual([]);
      if (name === 'editor')
        expect((await app.canvas.boundingBox()).height).toBeGreaterThan(text === 100 ? 200 : 160);
      if (text === 200) return;

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const grave = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          grave.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
    });
  });
}
