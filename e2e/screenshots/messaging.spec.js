import { expect, openApp, test } from '../support/app';
import { createActiveTenancy, createProperty, registerLandlord, signInAsDemo } from '../support/factories';
import { chooseFiles } from '../support/files';
import { capture, captureError, captureLoading } from '../support/screenshots';

const getButton = (page, name) => page.getByRole('button', { name });

async function createConversation() {
  const landlord = await registerLandlord();
  const tenantName = 'Alexandra Featherstonehaugh-Cholmondeley de la Tour Williams';
  const { tenancy, tenant } = await createActiveTenancy(landlord, await createProperty(landlord), {
    tenantName,
  });
  return { landlord, tenant, tenancy, threadPath: `/threads/${tenancy.id}` };
}

test('messages of an agent', async ({ page }) => {
  const session = await signInAsDemo('agentAdmin');
  await openApp(page, session, '/threads');
  await capture(page, 'messages-list', 'Hannah Brooks');
  await getButton(page, /Łukasz Żak and Siân Evans/).click();
  await capture(page, 'messages-chat', 'Your key is ready');
  await getButton(page, 'Conversation details').click();
  await capture(page, 'messages-members', 'Who’s in this conversation');
  await openApp(page, session, '/threads/new');
  await capture(page, 'messages-new', 'Start the conversation');
  await page.getByLabel('Search recipients').fill('nobody');
  await capture(page, 'messages-no-match', 'Nothing found');

  const target = { session, screenPath: '/threads', apiPath: '/threads' };
  await captureLoading(page, 'messages-loading', target);
  await captureError(page, 'messages-error', target);
});

test('messages of a tenant', async ({ page }) => {
  await openApp(page, await signInAsDemo('tenant'), '/threads');
  await capture(page, 'messages-tenant', 'Northgate Lettings');
});

test('states of a chat', async ({ page }) => {
  const { landlord, tenant, tenancy, threadPath } = await createConversation();
  await openApp(page, landlord, '/threads');
  await capture(page, 'messages-empty', 'No conversations yet');
  await openApp(page, tenant, threadPath);
  await capture(page, 'messages-chat-empty', 'No messages yet');

  const input = page.getByRole('textbox', { name: 'Message' });
  await input.fill('a '.repeat(2010));
  await capture(page, 'messages-too-long', 'A message can have up to');
  await input.fill('Is this the logo that should be on the keys?');
  await getButton(page, 'Attach a file').click();
  await chooseFiles(page, 'frontend/assets/images/icon.png', 'Choose from library');
  await capture(page, 'messages-attachment-draft', getButton(page, 'Remove attachment'));
  await getButton(page, /^Send$/).click();
  await expect(page.getByText(/· Sent$/)).toBeVisible();

  await page.context().setOffline(true);
  await input.fill('I can collect them tomorrow.');
  await getButton(page, /^Send$/).click();
  await capture(page, 'messages-pending', 'Pending');
  await landlord.post(`/tenancies/${tenancy.id}/end`, { endDate: '2025-03-01' });
  await page.context().setOffline(false);
  await capture(page, 'messages-failed', getButton(page, 'Discard'));

  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, landlord, threadPath);
  await capture(page, 'messages-ended-small', 'Its tenants won’t see new messages');
});

test('notifications', async ({ page }) => {
  const session = await signInAsDemo('agentAdmin');
  await openApp(page, session, '/notifications');
  await capture(page, 'notifications-list', /ago/);
  await getButton(page, 'Notification settings').click();
  await capture(page, 'notifications-settings', page.getByRole('switch'));

  const target = { session, screenPath: '/notifications', apiPath: '/notifications' };
  await captureLoading(page, 'notifications-loading', target);
  await captureError(page, 'notifications-error', target);
  await openApp(page, await registerLandlord(), '/notifications');
  await capture(page, 'notifications-empty', 'No notifications yet');
});

test('notification banner', async ({ page }) => {
  const { landlord, tenant, threadPath } = await createConversation();
  await openApp(page, tenant, '/home');
  await expect(page.getByText('Start the conversation')).toBeVisible();
  await landlord.post(`${threadPath}/messages`, { body: 'The engineer can come on Friday morning.' });
  await capture(page, 'notifications-banner', getButton(page, 'Dismiss'));
});
