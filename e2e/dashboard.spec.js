import { expect, openApp, test } from './support/app';
import { registerLandlord } from './support/factories';

test('acceptance check 1: a new landlord sees the empty state, and Add property opens the wizard', async ({
  page,
}) => {
  await openApp(page, await registerLandlord(), '/home');

  await expect(page.getByText('Add your first property')).toBeVisible();
  await page.getByRole('button', { name: 'Add property' }).click();

  await expect(page.getByText(/Step 1 of/i)).toBeVisible();
});
