/** `npm run dev`: start the server, then Metro, which also serves the browser preview. */
const { spawn } = require('node:child_process');
const os = require('node:os');
const { parseArgs } = require('node:util');

const { DEV_DIRECTORY, EXPO_PATH, readSettings } = require('./environment');
const {
  checkServerPrerequisites,
  findFreePort,
  spawnServer,
  stopProcess,
  waitForUrl,
} = require('./processes');

const DEFAULT_METRO_PORT = 8081;

const children = [];
let isStopping = false;

async function stopAll(exitCode) {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

function superviseProcess(child) {
  children.push(child);
  child.on('exit', (exitCode) => stopAll(exitCode ?? 1));
  return child;
}

function getLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanAddress.address;
}

async function startServer({ databaseUrl, apiPort, isLan, shouldReset }) {
  const bindHost = isLan ? '0.0.0.0' : '127.0.0.1';
  checkServerPrerequisites(databaseUrl);
  if (!(await findFreePort(apiPort, bindHost))) {
    throw new Error(`API_PORT=${apiPort} is in use. Stop the program that uses it, or set another API_PORT.`);
  }
  const args = ['--host', bindHost, ...(shouldReset ? ['--reset'] : [])];
  const server = superviseProcess(spawnServer({ databaseUrl, apiPort, args }));
  await waitForUrl(`http://127.0.0.1:${apiPort}/health`, server);
}

async function startMetro({ apiUrl, host, isLan }) {
  const port = (await findFreePort(DEFAULT_METRO_PORT)) ?? (await findFreePort());
  const args = ['start', '--dev-client', '--port', String(port), isLan ? '--lan' : '--localhost'];
  const metro = superviseProcess(
    spawn(EXPO_PATH, args, {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
      stdio: 'inherit',
    }),
  );
  await waitForUrl(`http://localhost:${port}/status`, metro);
  return `http://${isLan ? host : 'localhost'}:${port}`;
}

async function startDevelopment() {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' }, 'server-only': { type: 'boolean' } },
  });
  const { databaseUrl, apiPort } = readSettings();
  const host = flags.lan ? getLanAddress() : '127.0.0.1';
  const apiUrl = `http://${host}:${apiPort}`;

  await startServer({ databaseUrl, apiPort, isLan: flags.lan, shouldReset: flags.reset });
  const metroUrl = flags['server-only'] ? null : await startMetro({ apiUrl, host, isLan: flags.lan });

  console.log('\nFanlight is running. Press Ctrl-C to stop.');
  console.log(`  API              ${apiUrl}`);
  console.log(`  Mail inbox       ${apiUrl}/dev/mail?to=EMAIL`);
  if (metroUrl) console.log(`  Browser preview  ${metroUrl}\n  Metro (phones)   ${metroUrl}`);
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));

startDevelopment().catch((error) => {
  if (!isStopping) console.error(`\n${error.message}`);
  return stopAll(1);
});
