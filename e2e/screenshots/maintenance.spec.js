import { signIn } from '../support/api';
import { openApp, pressButton, test } from '../support/app';
import { registerLandlord, signInAsDemo } from '../support/factories';
import { addPhotos, chooseOption, createLetHome } from '../support/repairs';
import { capture, captureError, captureLoading, captureOffline } from '../support/screenshots';

const LIST_PATH = '/maintenance-requests';

async function findRepair(session, search) {
  return (await session.get(`${LIST_PATH}?search=${search}`)).items[0];
}

test('maintenance: manager lists', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  const target = { session: agent, screenPath: LIST_PATH, apiPath: LIST_PATH };
  await captureLoading(page, 'repairs-loading', target);
  await captureError(page, 'repairs-error', target);
  await openApp(page, agent, LIST_PATH);
  await capture(page, 'repairs-list', 'No heating or hot water');
  await openApp(page, agent, `/properties/${(await findRepair(agent, 'basin')).propertyId}`);
  await page.getByRole('tab', { name: 'Maintenance' }).click();
  await capture(page, 'repairs-property-tab', 'bathroom basin');
  await openApp(page, await registerLandlord(), LIST_PATH);
  await capture(page, 'repairs-empty', 'No open repairs');
});

test('maintenance: manager detail and form', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  await openApp(page, agent, `${LIST_PATH}/${(await findRepair(agent, 'basin')).id}`);
  await capture(page, 'repair-detail', 'Aire Valley Plumbing');
  await captureOffline(page, 'repair-detail-offline');
  await page.getByText('Repair visit booked').evaluate((element) => element.scrollIntoView());
  await capture(page, 'repair-detail-progress');
  await page.getByRole('heading', { name: 'Comments' }).evaluate((element) => element.scrollIntoView());
  await capture(page, 'repair-detail-comments');
  await pressButton(page, 'Repair options');
  await capture(page, 'repair-menu', 'View property');
  await pressButton(page, 'Edit arrangements');
  await capture(page, 'repair-arrangements', 'Type of problem');

  await openApp(page, agent, `${LIST_PATH}/new`);
  await pressButton(page, 'Property');
  await page.getByRole('button', { name: '27 Cardigan Road' }).click();
  await capture(page, 'repair-log-category');
  await chooseOption(page, 'Pests');
  await chooseOption(page, /Routine/);
  await page.getByRole('radio', { name: 'The whole house' }).click();
  await page.getByRole('radio', { name: 'No tenants' }).scrollIntoViewIfNeeded();
  await capture(page, 'repair-log-audience');
});

test('maintenance: tenant', async ({ page }) => {
  await openApp(page, await signIn('sian@example.test'), '/home');
  await page.getByText('bathroom basin').scrollIntoViewIfNeeded();
  await capture(page, 'repairs-tenant-home');
  await page.getByText('back bedroom window').click();
  await capture(page, 'repair-confirm', 'Is it fixed?');
  await pressButton(page, 'It’s not fixed');
  await capture(page, 'repair-reopen', 'What’s still wrong?');
});

test('maintenance: an emergency reported offline, then refused', async ({ page }) => {
  await openApp(page, (await createLetHome()).tenant, LIST_PATH);
  await pressButton(page, 'Report a repair');
  await page.getByRole('radio', { name: 'Gas' }).click();
  await capture(page, 'repair-report-category');
  await pressButton(page, 'Continue');
  await capture(page, 'repair-report-safety', 'Stay safe first');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: /Emergency/ }).click();
  await capture(page, 'repair-report-urgency');
  await pressButton(page, 'Continue');
  await page.getByLabel('What’s wrong?').fill('There is a smell of gas by the meter in the hall.');
  await addPhotos(page, 7);
  await capture(page, 'repair-report-details');
  await page.context().setOffline(true);
  await pressButton(page, 'Send report');
  await capture(page, 'repair-pending', 'Saved on this phone');
  await pressButton(page, 'Back');
  await capture(page, 'repairs-pending', 'Pending');

  await page.route('**/files', (route) =>
    route.fulfill({
      status: 415,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { code: 'fileCorrupt', message: 'Simulated refusal', details: {} } },
    }),
  );
  await page.context().setOffline(false);
  await page.getByText('smell of gas by the meter').click();
  await capture(page, 'repair-failed', 'Send without that file');
  await page.goto('/unsent-items');
  await capture(page, 'unsent-items', 'Send without that file');
});

test('maintenance: small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, await signIn('hannah@example.test'), LIST_PATH);
  await page.getByText('No heating or hot water').click();
  await capture(page, 'repair-emergency-small', 'Out of hours');
  await pressButton(page, 'Back');
  await pressButton(page, 'Report a repair');
  await capture(page, 'repair-report-small', 'Plumbing');
});
