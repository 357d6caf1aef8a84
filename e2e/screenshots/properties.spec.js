import { expect, openApp, pressButton, test } from '../support/app';
import { createProperty, registerAgent, registerLandlord, signInAsDemo } from '../support/factories';
import { capture, captureError, captureLoading, captureOffline } from '../support/screenshots';

test('properties: list', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  const target = { session: agent, screenPath: '/properties', apiPath: '/properties' };
  await captureLoading(page, 'properties-loading', target);
  await captureError(page, 'properties-error', target);
  await openApp(page, agent, '/properties');
  await capture(page, 'properties-list', '14 Albion Terrace');
  await page.getByRole('radio', { name: 'Needs attention' }).click();
  await capture(page, 'properties-needs-attention', 'Gas expired');
  await page.getByRole('searchbox').fill('Buckingham Palace');
  await capture(page, 'properties-no-matches', 'No matching properties');
  await openApp(page, await registerLandlord(), '/properties');
  await capture(page, 'properties-empty', 'No properties yet');
});

test('properties: detail', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  const [property] = (await agent.get('/properties?search=cardigan')).items;
  const path = `/properties/${property.id}`;
  await captureError(page, 'property-no-access', { session: agent, screenPath: path, apiPath: path }, 403);
  await openApp(page, agent, path);
  await capture(page, 'property-overview', 'Weekly rent');
  await pressButton(page, 'Property options');
  await capture(page, 'property-menu', 'Archive property');
  await pressButton(page, 'Change owner');
  await capture(page, 'property-edit-owner', 'David Pryce');
  const [coveredProperty] = (await agent.get('/properties?search=albion')).items;
  await openApp(page, agent, `/properties/${coveredProperty.id}`);
  await capture(page, 'property-cover', page.locator('img'));
});

test('properties: vacant and archived on a small phone', async ({ page }) => {
  const landlord = await registerLandlord();
  const address1 = 'Flat 12B, The Old Wesleyan Chapel, 148 Upper Richmond Road W';
  const property = await createProperty(landlord, { address1, type: 'flat' });
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, landlord, '/properties');
  await capture(page, 'properties-small', 'Vacant');
  await page.getByRole('button', { name: /Wesleyan/ }).click();
  await capture(page, 'property-vacant-small', 'Ready to let');
  await landlord.post(`/properties/${property.id}/archive`);
  await openApp(page, landlord, `/properties/${property.id}`);
  await capture(page, 'property-archived-small', 'This property is archived');
});

test('properties: wizard', async ({ page }) => {
  await openApp(page, await registerAgent(), '/properties/wizard');
  await pressButton(page, 'Continue');
  await capture(page, 'property-wizard-errors', 'Enter the town or city.');
  await page.getByRole('textbox', { name: 'Address line 1' }).fill('4 Castle Street');
  await page.getByRole('textbox', { name: 'Postcode' }).fill('HR3 5DF');
  await capture(page, 'property-wizard-border', 'This postcode crosses a border');
  await page.getByRole('textbox', { name: 'Postcode' }).fill('M3 5AN');
  await capture(page, 'property-wizard-address', 'Salford');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Maisonette' }).click();
  await capture(page, 'property-wizard-details');
  await pressButton(page, 'Continue');
  await capture(page, 'property-wizard-certificates', 'Gas supply');
  await pressButton(page, 'Continue');
  await expect(page.getByText('No owners yet')).toBeVisible();
  await captureOffline(page, 'property-wizard-owner-offline');
  await pressButton(page, 'Add a new owner');
  await capture(page, 'property-wizard-new-owner', 'Name or company');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard draft');
  await capture(page, 'property-wizard-discard', 'Discard this draft?');
});
