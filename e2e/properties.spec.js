import path from 'node:path';

import { ROOT_DIRECTORY } from '../dev/scripts/environment';
import { expect, openApp, pressButton, test } from './support/app';
import { createActiveTenancy, createProperty, registerAgent, registerLandlord } from './support/factories';

async function submitAddress(page) {
  await page.getByRole('textbox', { name: 'Postcode' }).fill('ls62ab');
  await page.getByRole('textbox', { name: 'Address line 1' }).fill('14 Ash Grove');
  await pressButton(page, 'Continue');
}

test('acceptance check 2: a wizard quit at step 2 is a draft that resumes at step 2', async ({ page }) => {
  const landlord = await registerLandlord();
  await openApp(page, landlord, '/properties');
  await pressButton(page, 'Add property');
  await submitAddress(page);
  await expect(page.getByText('Step 2 of 3', { exact: true })).toBeVisible();

  await pressButton(page, 'Exit');
  const draftCard = page.getByRole('button', { name: /14 Ash Grove/ });
  await expect(draftCard).toContainText('Draft');
  await page.reload();
  await draftCard.click();

  await expect(page.getByText('Step 2 of 3', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'What kind of home is it?' })).toBeVisible();
});

test('an agent adds a property with a new owner in four steps', async ({ page }) => {
  const agent = await registerAgent();
  await openApp(page, agent, '/properties/wizard');
  await submitAddress(page);
  await page.getByRole('radio', { name: 'Flat' }).click();
  await pressButton(page, 'Increase Bedrooms');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'No gas' }).click();
  await pressButton(page, 'EPC expiry');
  await page.getByRole('textbox', { name: 'Date (YYYY-MM-DD)' }).fill('2035-03-10');
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add a new owner');
  await page.getByRole('textbox', { name: 'Name or company' }).fill('Siân Ŵyn');
  await pressButton(page, 'Add owner');
  await expect(page.getByRole('radio', { name: /Siân Ŵyn/ })).toBeChecked();
  await pressButton(page, 'Finish');

  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
  const { items } = await agent.get('/properties');
  expect(await agent.get(`/properties/${items[0].id}`)).toMatchObject({
    status: 'active',
    town: 'Leeds',
    postcode: 'LS6 2AB',
    nation: 'england',
    type: 'flat',
    bedrooms: 3,
    hasGas: false,
    epcExpiry: '2035-03-10',
    landlord: { name: 'Siân Ŵyn' },
  });
});

test('a search finds a property by its tenant', async ({ page }) => {
  const landlord = await registerLandlord();
  await createProperty(landlord, { address1: '1 Empty Lane' });
  const property = await createProperty(landlord, { address1: '2 Busy Road' });
  await createActiveTenancy(landlord, property, { tenantName: 'Łukasz Żak' });
  await openApp(page, landlord, '/properties');
  await expect(page.getByText('1 Empty Lane')).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search properties' }).fill('lukasz');

  await expect(page.getByText('1 Empty Lane')).toBeHidden();
  await expect(page.getByRole('button', { name: /2 Busy Road/ })).toContainText('£1,300.00 a month');
});

test('the list shows an edit, and loses an archived property', async ({ page }) => {
  const landlord = await registerLandlord();
  await createProperty(landlord, { address1: '1 Old Name' });
  await openApp(page, landlord, '/properties');
  await page.getByRole('button', { name: /1 Old Name/ }).click();
  await pressButton(page, 'Property options');
  await pressButton(page, 'Edit address');
  await page.getByRole('textbox', { name: 'Address line 1' }).fill('1 New Name');
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Property options');
  await pressButton(page, 'Archive property');
  await pressButton(page, 'Archive');
  await expect(page.getByText('This property is archived')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByText('No properties yet').filter({ visible: true })).toBeVisible();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await expect(page.getByRole('button', { name: /1 New Name/ })).toBeVisible();
});

test('a cover photo that fails to upload is saved on Retry', async ({ page }) => {
  const landlord = await registerLandlord();
  const { id } = await createProperty(landlord);
  await page.route('**/files', (route) => route.abort(), { times: 1 });
  await openApp(page, landlord, `/properties/${id}`);
  await pressButton(page, 'Property options');
  await pressButton(page, 'Add cover photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'frontend/assets/images/icon.png'));

  await page.getByRole('button', { name: /Retry/ }).click();

  await expect(page.getByText('Cover photo saved')).toBeVisible();
  expect((await landlord.get(`/properties/${id}`)).coverFileId).not.toBeNull();
});

test('a failed step scrolls to an invalid field that has no text input', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, await registerLandlord(), '/properties/wizard');
  await page.getByRole('textbox', { name: 'Address line 1' }).fill('1 Bridge Street');
  await page.getByRole('textbox', { name: 'Town or city' }).fill('Hay-on-Wye');
  await page.getByRole('textbox', { name: 'Postcode' }).fill('HR3 5DF');

  await pressButton(page, 'Continue');

  await expect(page.getByRole('radio', { name: 'England' })).toBeInViewport();
});
