const { spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const { setTimeout: sleep } = require('node:timers/promises');

const { PYTHON_PATH, SERVER_DIRECTORY } = require('./environment');

const STARTUP_TIMEOUT_MS = 300_000;

const CONNECTION_CHECK = `
import os, psycopg, sqlalchemy
url = sqlalchemy.make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql", database="postgres")
try:
    psycopg.connect(url.render_as_string(hide_password=False), connect_timeout=5).close()
except psycopg.OperationalError as error:
    raise SystemExit(str(error))
`;

/** Throw an error that says what to install or start if the server cannot run against `databaseUrl`. */
function checkServerPrerequisites(databaseUrl) {
  const check = spawnSync(PYTHON_PATH, ['-c', CONNECTION_CHECK], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });
  if (check.error || check.stderr.includes('ModuleNotFoundError')) {
    throw new Error("The server's packages are not installed. Run: poetry -C server install");
  }
  if (check.status !== 0) {
    throw new Error(
      'Cannot connect to PostgreSQL. Start it, or set DATABASE_URL in the environment or in .env, for ' +
        `example postgresql://USER:PASSWORD@localhost:5432/fanlight_dev\n\n${check.stderr.trim()}`,
    );
  }
}

/** Return `preferredPort` if it is free on `host`, or null. Port 0 gives any free port. */
async function findFreePort(preferredPort = 0, host = '127.0.0.1') {
  const server = net.createServer().listen(preferredPort, host);
  try {
    await once(server, 'listening');
  } catch {
    return null;
  }
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function isRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

function spawnServer({ databaseUrl, apiPort, args = [], stdio = 'inherit' }) {
  return spawn(PYTHON_PATH, ['-m', 'dev', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, API_PORT: String(apiPort) },
    stdio,
  });
}

/** Resolve when `url` answers 200. Reject if `child` exits first or STARTUP_TIMEOUT_MS passes. */
async function waitForUrl(url, child) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(200);
  }
  throw new Error(`${url} did not answer: ${isRunning(child) ? 'startup timed out' : 'its process exited'}`);
}

async function stopProcess(child) {
  if (!isRunning(child)) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}

module.exports = { checkServerPrerequisites, findFreePort, spawnServer, stopProcess, waitForUrl };
