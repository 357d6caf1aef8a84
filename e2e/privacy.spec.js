import { readFile } from 'node:fs/promises';

import { expect, openApp, pressButton, test } from './support/app';
import { createProperty, registerAgent, registerLandlord } from './support/factories';

test('the privacy notice opens before sign-in', async ({ page }) => {
  await openApp(page, null);
  await pressButton(page, /Privacy notice/);

  await expect(page.getByText('privacy@fanlight.test')).toBeVisible();
});

test('a user saves their export', async ({ page }) => {
  await openApp(page, await registerLandlord(), '/account');
  await page.getByRole('button', { name: /^Export my data/ }).click();
  await pressButton(page, 'Prepare my export');
  const saveButton = page.getByRole('button', { name: 'Save or share the ZIP' });
  await expect(saveButton).not.toHaveAttribute('aria-busy', 'true');
  const download = page.waitForEvent('download');
  await saveButton.click();

  expect(await readFile(await (await download).path(), 'latin1')).toContain('data.json');
});

test('a deletion request signs the user out and disables the account', async ({ page }) => {
  const landlord = await registerLandlord();
  await openApp(page, landlord, '/account/delete');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByText('Your account is closed.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect(page.getByText('You’ve been signed out')).toBeHidden();
  expect((await landlord.send('GET', '/me')).status).toBe(401);
});

test('a manager erases a tenant who has no account', async ({ page }) => {
  const landlord = await registerLandlord();
  const tenancy = await landlord.post('/tenancies', {
    propertyId: (await createProperty(landlord)).id,
    tenants: [{ name: 'Nadia Frost' }],
    startDate: '2025-06-01',
    rentPence: 130000,
    rentPeriod: 'monthly',
    depositPence: 0,
    isAlreadySigned: true,
  });
  await openApp(page, landlord, `/tenancies/${tenancy.id}`);
  await page.getByRole('button', { name: /^Nadia Frost/ }).click();
  await pressButton(page, /Erase their personal data/);
  await pressButton(page, 'Erase their details');

  await expect(page.getByRole('button', { name: /^Former tenant/ })).toBeVisible();
});

test('an agent erases an owner who has no account', async ({ page }) => {
  const agent = await registerAgent();
  await openApp(page, agent, `/properties/${(await createProperty(agent)).id}`);
  await pressButton(page, /^Olive Grant/);
  await pressButton(page, /Erase their personal data/);
  await pressButton(page, 'Erase their details');

  await expect(page.getByRole('button', { name: /^Former landlord.*details were erased/ })).toBeVisible();
});
