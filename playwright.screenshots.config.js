const config = require('./playwright.config');

module.exports = {
  ...config,
  metadata: { hasDemoData: true },
  projects: [{ name: 'screenshots', testDir: 'e2e/screenshots', workers: 1, timeout: 240_000 }],
};
