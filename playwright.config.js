const { execSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

function findChromium() {
  try {
    const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
    return execSync(command, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
}

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'browser', testIgnore: ['**/clock/**', '**/screenshots/**'] },
    // These move the server's clock, so they run one at a time after all others.
    { name: 'clock', testDir: 'e2e/clock', workers: 1, dependencies: ['browser'] },
  ],
});
