/** Export the production bundles for iOS and Android, and fail if either holds development or test code. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { EXPO_PATH, ROOT_DIRECTORY } = require('./environment');

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|tests)\//;

function readBundleSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo', 'static', 'js', platform);
  const mapName = fs.readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(fs.readFileSync(path.join(directory, mapName), 'utf8'));
  return sources.map((source) => source.replace(ROOT_DIRECTORY, ''));
}

// Hermes bytecode adds nothing to this check, and its compiler is not built for every CI architecture.
execFileSync(
  EXPO_PATH,
  ['export', ...PLATFORMS.flatMap((name) => ['--platform', name]), '--source-maps', '--no-bytecode'],
  { cwd: ROOT_DIRECTORY, stdio: 'inherit' },
);

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  if (!sources.some((source) => /^\/?frontend\/app\/createApp\.js$/.test(source))) {
    throw new Error(`The ${platform} source map does not list frontend/app/createApp.js`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, e2e/ or tests/`);
}
