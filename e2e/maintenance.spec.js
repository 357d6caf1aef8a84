import { expect, getVisibleText, openApp, pressButton, test } from './support/app';
import { addPhotos, chooseOption, createLetHome } from './support/repairs';

const DESCRIPTION = 'Water is dripping through the kitchen ceiling';

/** Cut the network on Tenant Home, and report a repair with two photos. */
async function reportOffline(page, tenant) {
  const homesResponse = page.waitForResponse('**/maintenance-homes');
  await openApp(page, tenant, '/home');
  await (await homesResponse).finished();
  await page.context().setOffline(true);
  await pressButton(page, 'Report a repair');
  await chooseOption(page, 'Plumbing');
  await chooseOption(page, /Urgent/);
  await page.getByLabel('What’s wrong?').fill(DESCRIPTION);
  await addPhotos(page, 2);
  await expect(page.getByRole('button', { name: 'Open photo 2' })).toBeVisible();
  await pressButton(page, 'Send report');
  await expect(getVisibleText(page, 'Saved on this phone')).toBeVisible();
}

test('acceptance check 9: a repair reported offline is pending, then reaches the landlord', async ({
  page,
}) => {
  const { landlord, tenant } = await createLetHome();

  await reportOffline(page, tenant);
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  expect((await landlord.get('/maintenance-requests')).items).toEqual([]);

  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Report sent')).toBeVisible();

  await openApp(page, landlord, '/maintenance-requests');
  await page.getByText(DESCRIPTION).click();
  await expect(page.getByRole('button', { name: /^Open photo/ }).locator('img')).toHaveCount(2);
});

test('a lost reply and a restart end with exactly one complete repair', async ({ page }) => {
  const { landlord, tenant } = await createLetHome();
  await reportOffline(page, tenant);

  // The server commits the report, and the app never gets the reply.
  async function dropReply(route) {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    return route.abort();
  }
  const reportUrl = `${process.env.E2E_API_URL}/maintenance-requests`;
  await page.route(reportUrl, dropReply);
  await page.context().setOffline(false);
  await page.waitForEvent(
    'requestfailed',
    (request) => request.url() === reportUrl && request.method() === 'POST',
  );
  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();

  await expect(getVisibleText(page, 'Report sent')).toBeVisible();
  await page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.startsWith('offlineQueue/')));
  const { items } = await landlord.get('/maintenance-requests');
  expect(items.map(({ photoFileIds }) => photoFileIds.length)).toEqual([2]);
});

test('a landlord logs and fixes a repair, and the tenant confirms it', async ({ page }) => {
  const { landlord, property, tenant } = await createLetHome();

  await openApp(page, landlord, '/maintenance-requests');
  await pressButton(page, 'Log a repair');
  await pressButton(page, 'Property');
  await page.getByRole('button', { name: property.address1 }).click();
  await chooseOption(page, 'Appliances');
  await chooseOption(page, /Routine/);
  await page.getByLabel('What’s wrong?').fill('The oven does not heat');
  await page.getByRole('radio', { name: 'Tia Novak' }).click();
  await pressButton(page, 'Log repair');
  await pressButton(page, 'Repair options');
  await pressButton(page, 'Mark as fixed');
  await pressButton(page, 'It’s fixed');
  await expect(getVisibleText(page, 'Repair marked as fixed')).toBeVisible();

  await openApp(page, tenant, '/home');
  await page.getByText('The oven does not heat').click();
  await pressButton(page, 'Yes, it’s fixed');
  await expect(getVisibleText(page, 'Repair confirmed as fixed')).toBeVisible();
});
