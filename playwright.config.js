const { defineConfig } = require('@playwright/test');
const which = require('which');

const PORT = process.env.PREVIEW_PORT ?? '4173';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'bench', testDir: 'test/bench', timeout: 900_000 },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  webServer: {
    command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --maxage 3600 --quiet`,
    url: `http://127.0.0.1:${PORT}`,
  },
});
