import { createEmail, readSignInCode } from './support/api';
import { expect, openApp, test } from './support/app';
import { registerLandlord } from './support/factories';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  return readSignInCode(email, () => clickButton(page, 'Email me a code'));
}

test('a landlord registers after a wrong code and stays signed in', async ({ page }) => {
  await openApp(page, null);
  await clickButton(page, 'I’m a landlord');
  await page.getByLabel('Your full name').fill('Siân Ŵyn');
  const code = await requestCode(page, createEmail('landlord'));

  await page.getByLabel('Code', { exact: true }).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code isn’t right. You have 4 tries left.')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(code);
  await expect(page.getByRole('tab', { name: 'Properties' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Properties' })).toBeVisible();
});

test('a link opened while signed out continues after sign-in', async ({ page }) => {
  const { email } = await registerLandlord();
  await openApp(page, null, '/threads');

  await clickButton(page, 'Sign in');
  const code = await requestCode(page, email);
  await page.getByLabel('Code', { exact: true }).fill(code);

  await expect(page.getByRole('tab', { name: 'Messages', selected: true })).toBeVisible();
});
