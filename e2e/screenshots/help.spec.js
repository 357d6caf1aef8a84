import { openApp, test } from '../support/app';
import { signInAsDemo } from '../support/factories';
import { capture } from '../support/screenshots';

test('introduction', async ({ page }) => {
  await openApp(page, await signInAsDemo('tenant'), '/home');
  await page.evaluate(() => localStorage.removeItem('introductionSeen/tenant'));
  await page.reload();
  await capture(page, 'help-first-run', 'Take the 30-second tour');
  await page.getByRole('button', { name: /Welcome to Fanlight/ }).click();
  await capture(page, 'help-introduction', 'Your home, in one place');
});

test('help', async ({ page }) => {
  await openApp(page, await signInAsDemo('landlord'), '/help');
  await page.getByRole('button', { name: 'How much deposit can I take?' }).click();
  await capture(page, 'help');
  await page.getByLabel('Search help').fill('zzzz');
  await capture(page, 'help-no-match', 'Nothing matches');
});
