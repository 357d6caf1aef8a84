/** Write `server/openapi.json` and `frontend/services/schema.d.ts`. With `--check`, fail if either is stale. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } = require('./environment');

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.join(ROOT_DIRECTORY, 'frontend', 'services', 'schema.d.ts');
const GENERATOR_PATH = path.join(ROOT_DIRECTORY, 'node_modules', '.bin', 'openapi-typescript');

function writeApiFiles(openapiPath, typesPath) {
  execFileSync(PYTHON_PATH, ['-m', 'flask', '--app', 'dev.wsgi', 'openapi', 'write', openapiPath], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  execFileSync(GENERATOR_PATH, [openapiPath, '--output', typesPath], { stdio: 'inherit' });
}

function checkApiFiles() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'fanlight-api-'));
  const getExpectedPath = (filePath) => path.join(directory, path.basename(filePath));
  writeApiFiles(getExpectedPath(OPENAPI_PATH), getExpectedPath(TYPES_PATH));
  for (const filePath of [OPENAPI_PATH, TYPES_PATH]) {
    if (!fs.readFileSync(filePath).equals(fs.readFileSync(getExpectedPath(filePath)))) {
      console.error(`${path.relative(ROOT_DIRECTORY, filePath)} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
  fs.rmSync(directory, { recursive: true });
}

if (process.argv.includes('--check')) {
  checkApiFiles();
} else {
  writeApiFiles(OPENAPI_PATH, TYPES_PATH);
}
