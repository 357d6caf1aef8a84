const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..', '..');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const EXPO_PATH = path.join(ROOT_DIRECTORY, 'node_modules', '.bin', 'expo');

/** Return DATABASE_URL and API_PORT from the environment, then `.env`, then the defaults. */
function readSettings() {
  const envPath = path.join(ROOT_DIRECTORY, '.env');
  if (fs.existsSync(envPath)) process.loadEnvFile(envPath);
  return {
    databaseUrl: process.env.DATABASE_URL || 'postgresql:///fanlight_dev',
    apiPort: Number(process.env.API_PORT || 8000),
  };
}

module.exports = { DEV_DIRECTORY, EXPO_PATH, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY, readSettings };
