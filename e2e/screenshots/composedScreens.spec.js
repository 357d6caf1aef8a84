import { openApp, pressButton, test } from '../support/app';
import { signInAsDemo } from '../support/factories';
import { resolvePath, waitForContent } from '../support/screens';
import { capture } from '../support/screenshots';

const FULL_LENGTH_VIEWPORT = { width: 390, height: 2900 };

test('the tabs of a property', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  const [{ propertyId }] = (await agent.get('/orders')).items;
  await openApp(page, agent, `/properties/${propertyId}`);
  for (const tabName of ['Tenancies', 'Inspections', 'Orders']) {
    await page.getByRole('tab', { name: tabName }).click();
    await waitForContent(page);
    await capture(page, `property-tab-${tabName.toLowerCase()}`);
  }
});

test('the property picker', async ({ page }) => {
  await openApp(page, await signInAsDemo('agentAdmin'), '/maintenance-requests/new');
  await pressButton(page, 'Property');
  await capture(page, 'property-picker', '14 Albion Terrace');
});

test('whole screens that several features share', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  const tenant = await signInAsDemo('tenant');
  await page.setViewportSize(FULL_LENGTH_VIEWPORT);
  for (const [name, session, screenPath] of [
    ['tenant-home', tenant, '/home'],
    ['tenancy', agent, await resolvePath(tenant, '/tenancies/:id')],
    ['property', agent, await resolvePath(agent, '/properties/:id', '/properties?search=albion')],
    ['landlord-dashboard', await signInAsDemo('landlord'), '/home'],
    ['account', agent, '/account'],
  ]) {
    await openApp(page, session, screenPath);
    await waitForContent(page);
    await capture(page, `full-${name}`);
  }
});
