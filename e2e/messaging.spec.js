import { spawn } from 'node:child_process';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../dev/scripts/environment';
import { findFreePort, stopProcess, waitForUrl } from '../dev/scripts/processes';
import { test as baseTest, expect, openApp } from './support/app';
import {
  createActiveTenancy,
  createProperty,
  inviteMember,
  registerAgent,
  registerLandlord,
} from './support/factories';

const CONNECT_PACKET_PREFIX = '40';

/** `secondPage` is another browser session, served by another API process on the same database. */
const test = baseTest.extend({
  async secondPage({ browser, baseURL }, providePage) {
    const address = `127.0.0.1:${await findFreePort()}`;
    const options = ['--worker-class=gevent', `--bind=${address}`, '--graceful-timeout=1'];
    const apiProcess = spawn(PYTHON_PATH, ['-m', 'gunicorn', ...options, 'dev.wsgi:app'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: process.env.E2E_DATABASE_URL },
      stdio: 'ignore',
    });
    const context = await browser.newContext({ baseURL });
    try {
      await waitForUrl(`http://${address}/health`, apiProcess);
      await context.addInitScript((apiUrl) => {
        globalThis.fanlightApiUrl = apiUrl;
      }, `http://${address}`);
      await providePage(await context.newPage());
    } finally {
      await context.close();
      await stopProcess(apiProcess);
    }
  },
});

async function createConversation() {
  const landlord = await registerLandlord();
  const { tenancy, tenant } = await createActiveTenancy(landlord, await createProperty(landlord));
  const threadPath = `/threads/${tenancy.id}`;
  return { landlord, tenant, threadPath, messagesPath: `${threadPath}/messages` };
}

/** Open the app, and resolve once the server has accepted its socket. */
async function openConnectedApp(page, session, path) {
  const packets = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => packets.push(payload)));
  await openApp(page, session, path);
  await expect.poll(() => packets.some((packet) => packet.startsWith(CONNECT_PACKET_PREFIX))).toBe(true);
}

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

const getMessage = (page, text) => page.getByTestId('message-list').getByText(text, { exact: true });

test('two browsers chat live through two server processes', async ({ page, secondPage }) => {
  const { landlord, tenant, threadPath } = await createConversation();
  await Promise.all([
    openConnectedApp(page, landlord, threadPath),
    openConnectedApp(secondPage, tenant, threadPath),
  ]);

  await sendMessage(page, 'Is Friday good for the boiler service?');
  await expect(getMessage(secondPage, 'Is Friday good for the boiler service?')).toBeVisible();
  await sendMessage(secondPage, 'Friday is fine');

  await expect(getMessage(page, 'Friday is fine')).toBeVisible();
});

test('reconnecting sends the pending message once and fetches the missed one', async ({ page }) => {
  const { landlord, tenant, threadPath, messagesPath } = await createConversation();
  await landlord.post(messagesPath, { body: 'Welcome' });
  await openApp(page, tenant, threadPath);
  await expect(getMessage(page, 'Welcome')).toBeVisible();
  await page.context().setOffline(true);
  await sendMessage(page, 'Written offline');
  await expect(getMessage(page, 'Pending')).toBeVisible();
  await landlord.post(messagesPath, { body: 'Missed while offline' });

  await page.context().setOffline(false);

  await expect(getMessage(page, 'Missed while offline')).toBeVisible();
  await expect(getMessage(page, 'Pending')).toBeHidden();
  const { items } = await landlord.get(messagesPath);
  expect(items.filter(({ body }) => body === 'Written offline')).toHaveLength(1);
});

test('the banner of a new message opens its thread and clears the tab badge', async ({ page }) => {
  const { landlord, tenant, messagesPath } = await createConversation();
  await openConnectedApp(page, landlord, '/threads');
  await tenant.post(messagesPath, { body: 'The bins were missed' });
  await expect(page.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();

  await page.getByRole('status').getByText('The bins were missed').click();
  await expect(getMessage(page, 'The bins were missed')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('a message about the tenancy on screen has a banner', async ({ page }) => {
  const { landlord, tenant, threadPath, messagesPath } = await createConversation();
  await openConnectedApp(page, landlord, threadPath.replace('threads', 'tenancies'));

  await tenant.post(messagesPath, { body: 'The bins were missed' });

  await expect(page.getByRole('status').getByText('The bins were missed')).toBeVisible();
});

test('scrolling back loads older messages', async ({ page }) => {
  const { landlord, threadPath, messagesPath } = await createConversation();
  await landlord.post(messagesPath, { body: 'The first message' });
  await Promise.all(Array.from({ length: 50 }, () => landlord.post(messagesPath, { body: 'Later' })));
  await openApp(page, landlord, threadPath);

  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => {
      list.scrollTop = list.scrollHeight;
    });
    await expect(getMessage(page, 'The first message')).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('a notification of the other role opens its record in that role', async ({ page }) => {
  const { landlord, tenant, messagesPath } = await createConversation();
  await tenant.post('/me/memberships', { role: 'landlord' });
  await landlord.post(messagesPath, { body: 'Your key is ready' });
  await openApp(page, tenant, '/notifications');

  await page.getByRole('button', { name: /Your key is ready.*Opens as tenant/ }).click();

  await expect(getMessage(page, 'Your key is ready')).toBeVisible();
});

test('removed staff are signed out without touching the app', async ({ page }) => {
  const admin = await registerAgent();
  const staff = await inviteMember(admin, { role: 'agentStaff' });
  await openConnectedApp(page, staff, '/threads');
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await admin.delete(`/agency/staff/${staff.user.id}`);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
