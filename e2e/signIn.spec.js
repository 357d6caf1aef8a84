import { createEmail } from './support/api';
import { expect, openApp, pressButton, test } from './support/app';
import { registerLandlord } from './support/factories';
import { enterCode, requestCode, signInThroughScreens } from './support/signInSteps';

test('a landlord registers after a wrong code and stays signed in', async ({ page }) => {
  await openApp(page, null);
  await pressButton(page, /I’m a landlord/);
  await page.getByLabel('Your full name').fill('Siân Ŵyn');
  const code = await requestCode(page, createEmail('landlord'));

  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code isn’t right. You have 4 tries left.')).toBeVisible();
  await enterCode(page, code);
  await expect(page.getByRole('tab', { name: 'Properties' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Properties' })).toBeVisible();
});

test('a link opened while signed out continues after sign-in', async ({ page }) => {
  const { email } = await registerLandlord();
  await openApp(page, null, '/account/address');

  await signInThroughScreens(page, email);

  await expect(page.getByLabel('Address line 1')).toHaveValue('4 Mill Lane');
  await expect(page).toHaveURL('/account/address');
});

test('signing out revokes the session', async ({ page }) => {
  const landlord = await registerLandlord();
  await openApp(page, landlord, '/account');

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(async () => (await landlord.send('GET', '/me')).status).toBe(401);
});

test('one tap on a demo account signs in', async ({ page }) => {
  // This suite has no demo data, so a new account stands in for the seeded ones.
  const { email } = await registerLandlord();
  await page.route('**/dev/demo-accounts', (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { items: [{ email, role: 'landlord' }] },
    }),
  );
  await openApp(page, null);

  await pressButton(page, 'Demo landlord');

  await expect(page.getByRole('heading', { name: 'Hello, Lena' })).toBeVisible();
});
