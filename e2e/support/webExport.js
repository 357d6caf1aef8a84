const { execFile } = require('node:child_process');
const { createHash } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const { promisify } = require('node:util');

const serveStatic = require('serve-static');

const { DEV_DIRECTORY, EXPO_PATH, ROOT_DIRECTORY } = require('../../dev/scripts/environment');

const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const HASH_PATH = path.join(EXPORT_DIRECTORY, 'source-hash.txt');
const IGNORED_SOURCE_PATTERN = /^dev\/(dist|scripts|node_modules|\.expo)\/|__tests__|\.d\.ts$/;

function calculateSourceHash() {
  const listFiles = (directory) =>
    fs
      .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .map((name) => `${directory}/${name}`);
  const hash = createHash('sha256');
  for (const name of ['package-lock.json', ...listFiles('frontend'), ...listFiles('dev')].sort()) {
    const filePath = path.join(ROOT_DIRECTORY, name);
    if (!IGNORED_SOURCE_PATTERN.test(name) && fs.statSync(filePath).isFile()) {
      hash.update(name).update(fs.readFileSync(filePath));
    }
  }
  return hash.digest('hex');
}

/** Export the dev entry for the browser, unless the existing export was made from the same sources. */
async function updateWebExport() {
  const sourceHash = calculateSourceHash();
  if (fs.existsSync(HASH_PATH) && fs.readFileSync(HASH_PATH, 'utf8') === sourceHash) return;
  await promisify(execFile)(EXPO_PATH, ['export', '--platform', 'web', '--no-minify', '--max-workers', '2'], {
    cwd: DEV_DIRECTORY,
  });
  fs.writeFileSync(HASH_PATH, sourceHash);
}

/** Serve the export on a free loopback port. A path that names no file gets `index.html`. */
async function serveWebExport() {
  const serveFile = serveStatic(EXPORT_DIRECTORY, { dotfiles: 'allow' });
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => {
      response.setHeader('Content-Type', 'text/html');
      fs.createReadStream(path.join(EXPORT_DIRECTORY, 'index.html')).pipe(response);
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

module.exports = { serveWebExport, updateWebExport };
