/** Export the production bundles for iOS and Android, and fail if either is too large or holds development code. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { EXPO_PATH, ROOT_DIRECTORY } = require('./environment');

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|tests)\//;
const MAX_BYTECODE_BYTES = 6_000_000;

// React Native ships no Hermes compiler for Linux on Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function findBundleFile(platform, extension) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo', 'static', 'js', platform);
  const fileName = fs.readdirSync(directory).find((name) => name.endsWith(extension));
  return path.join(directory, fileName);
}

function checkSources(platform) {
  const sourceMap = JSON.parse(fs.readFileSync(findBundleFile(platform, '.map'), 'utf8'));
  const sources = sourceMap.sources.map((source) => source.replace(ROOT_DIRECTORY, ''));
  if (!sources.some((source) => /^\/?frontend\/app\/createApp\.js$/.test(source))) {
    throw new Error(`The ${platform} source map does not list frontend/app/createApp.js`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, e2e/ or tests/`);
}

function checkBytecodeSize(platform) {
  if (!CAN_COMPILE_BYTECODE) {
    console.log(`${platform}: bytecode size not checked, no Hermes compiler for linux-${process.arch}`);
    return;
  }
  const { size } = fs.statSync(findBundleFile(platform, '.hbc'));
  if (size >= MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bytecode has ${size} bytes; MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`);
  }
  console.log(`${platform}: ${size} bytes of Hermes bytecode`);
}

const exportArguments = [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
];
execFileSync(EXPO_PATH, ['export', ...exportArguments], { cwd: ROOT_DIRECTORY, stdio: 'inherit' });

PLATFORMS.forEach(checkSources);
PLATFORMS.forEach(checkBytecodeSize);
