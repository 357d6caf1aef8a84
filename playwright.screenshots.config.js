const config = require('./playwright.config');

module.exports = {
  ...config,
  metadata: { hasDemoData: true },
  workers: 2,
  projects: [{ name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 }],
};
