const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY, readSettings } = require('../../dev/scripts/environment');
const {
  checkServerPrerequisites,
  findFreePort,
  spawnServer,
  stopProcess,
  waitForUrl,
} = require('../../dev/scripts/processes');
const { serveWebExport, updateWebExport } = require('./webExport');

const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, 'e2e', 'server.log');

/** Return DATABASE_URL with a database name that only this checkout and this `suiteName` use. */
function getTestDatabaseUrl(suiteName) {
  const checkoutHash = createHash('sha256').update(ROOT_DIRECTORY).digest('hex').slice(0, 8);
  const url = new URL(readSettings().databaseUrl);
  url.pathname = `/fanlight_${suiteName}_${checkoutHash}`;
  return url.href;
}

/** Start a server on an empty database and serve the web export. Return the teardown function. */
module.exports = async function startTestServers({ metadata: { hasDemoData } }) {
  const databaseUrl = getTestDatabaseUrl(hasDemoData ? 'screenshots' : 'e2e');
  checkServerPrerequisites(databaseUrl);

  const apiPort = await findFreePort();
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const logFile = fs.openSync(SERVER_LOG_PATH, 'w');
  const args = hasDemoData ? ['--reset'] : ['--reset', '--no-demo-data'];
  const apiServer = spawnServer({ databaseUrl, apiPort, args, stdio: ['ignore', logFile, logFile] });
  try {
    await Promise.all([updateWebExport(), waitForUrl(`${apiUrl}/health`, apiServer)]);
  } catch (error) {
    await stopProcess(apiServer);
    console.error(fs.readFileSync(SERVER_LOG_PATH, 'utf8').slice(-4000));
    throw error;
  }

  const webServer = await serveWebExport();
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_DATABASE_URL = databaseUrl;
  process.env.E2E_APP_URL = `http://127.0.0.1:${webServer.address().port}`;

  return async () => {
    webServer.close();
    await stopProcess(apiServer);
  };
};
