import { addCalendarDays, getToday } from '../../frontend/utils/dates';
import { openApp, pressButton, test } from '../support/app';
import { createActiveTenancy, createProperty, registerLandlord, signInAsDemo } from '../support/factories';
import { createLet, enterNewRent, serveNotice } from '../support/rentNotices';
import { capture, captureError, captureLoading, captureOffline } from '../support/screenshots';
import { drawSignature } from '../support/signatures';
import { chooseDate } from '../support/tenancyWizard';

function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView());
}

test('rent notices: wizard', async ({ page }) => {
  const { landlord, tenancy } = await createLet({ startDate: addCalendarDays(getToday(), -153) });
  await openApp(page, landlord, `/tenancies/${tenancy.id}/rent-increase`);
  await enterNewRent(page, '1,365');
  await capture(page, 'rent-notice-1-rent');
  await pressButton(page, 'Continue');
  await capture(page, 'rent-notice-2-date', 'Notice served');
  await chooseDate(page, 'New rent starts', addCalendarDays(getToday(), 40));
  await capture(page, 'rent-notice-2-date-invalid', 'Less than two months’ notice');
  await page.getByRole('button', { name: /^Start on/ }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('switch', { name: /includes bills/ }).click();
  await page.getByRole('textbox', { name: 'Water now' }).fill('32');
  await page.getByRole('textbox', { name: 'Water proposed' }).fill('35.50');
  await capture(page, 'rent-notice-3-charges');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: /^Post/ }).click();
  await capture(page, 'rent-notice-4-service');
  await pressButton(page, 'Continue');
  await capture(page, 'rent-notice-5-summary', 'Preview the PDF');
  await page.getByRole('textbox', { name: 'Your full name' }).fill('Lena Marsh');
  await drawSignature(page);
  await captureOffline(page, 'rent-notice-5-offline');
  await pressButton(page, 'Serve notice');
  await capture(page, 'rent-notice-to-deliver', 'Print and deliver this notice');
  await openApp(page, landlord, `/tenancies/${tenancy.id}/rent-increase`);
  await capture(page, 'rent-notice-already-open', 'A notice is already open');
});

test('rent notices: a challenge', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  const [notice] = (await agent.get('/rent-notices?status=challenged')).items;
  const path = `/rent-notices/${notice.id}`;
  const target = { session: agent, screenPath: path, apiPath: path };
  await captureLoading(page, 'rent-notice-loading', target);
  await captureError(page, 'rent-notice-error', target);
  await openApp(page, agent, path);
  await capture(page, 'rent-notice-challenged', 'Record the outcome');
  await scrollToText(page, 'Service and replies');
  await capture(page, 'rent-notice-replies');
  await pressButton(page, 'Record the outcome');
  await page.getByRole('radio', { name: /The tribunal decided/ }).click();
  await capture(page, 'rent-notice-outcome');
});

test('rent notices: tenant', async ({ page }) => {
  const { landlord, tenancy, tenant } = await createLet();
  const notice = await serveNotice(landlord, tenancy);
  await openApp(page, tenant, '/home');
  await page.getByRole('button', { name: 'Challenge', exact: true }).waitFor();
  await scrollToText(page, 'Rent increase');
  await capture(page, 'rent-notice-tenant-home');
  await pressButton(page, 'Challenge');
  await capture(page, 'rent-notice-tenant-challenge', 'Challenge the increase');
  await openApp(page, tenant, `/rent-notices/${notice.id}`);
  await capture(page, 'rent-notice-tenant-detail', 'Last day to challenge');
  await page.setViewportSize({ width: 320, height: 568 });
  await capture(page, 'rent-notice-tenant-small');
});

test('rent notices: local rules', async ({ page }) => {
  const landlord = await registerLandlord();
  const { tenancy } = await createActiveTenancy(
    landlord,
    await createProperty(landlord, { nation: 'wales' }),
  );
  const path = `/tenancies/${tenancy.id}`;
  await landlord.post(`${path}/change-rent`, { rentPence: 135_000, startDate: '2025-03-01' });
  await openApp(page, landlord, path);
  await page.getByRole('button', { name: /Record a change of rent/ }).click();
  await page.getByRole('textbox', { name: 'New rent' }).fill('1,400');
  await chooseDate(page, 'New rent starts', addCalendarDays(getToday(), 70));
  await capture(page, 'rent-change-local');
  await pressButton(page, 'Record the change');
  await page.getByRole('button', { name: 'Cancel this change' }).waitFor();
  await scrollToText(page, 'Rent');
  await capture(page, 'rent-history');
});
