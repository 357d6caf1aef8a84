import { openApp, test } from '../support/app';
import { registerLandlord, signInAsDemo } from '../support/factories';
import { capture, captureError, captureLoading, captureOffline } from '../support/screenshots';

test('dashboard', async ({ page }) => {
  const session = await signInAsDemo('agentAdmin');
  const target = { session, screenPath: '/home', apiPath: '/dashboard' };
  await captureLoading(page, 'dashboard-loading', target);
  await captureError(page, 'dashboard-error', target);
  await openApp(page, session, '/home');
  await capture(page, 'dashboard', 'Monthly rent roll');
  await captureOffline(page, 'dashboard-offline');
  await page.getByText('Quick actions').scrollIntoViewIfNeeded();
  await capture(page, 'dashboard-tasks');
  await page.getByRole('button', { name: 'See all' }).click();
  await capture(page, 'dashboard-task-list', 'Most urgent first');
});

test('empty dashboard', async ({ page }) => {
  const landlord = await registerLandlord();
  await openApp(page, landlord, '/home');
  await capture(page, 'dashboard-empty', 'Add your first property');
  await openApp(page, landlord, '/tasks');
  await capture(page, 'dashboard-task-list-empty', 'You’re all caught up');
});
