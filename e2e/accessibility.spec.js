import { findAccessibilityViolations } from './support/accessibility';
import { expect, openApp, test } from './support/app';
import { createActiveTenancy } from './support/factories';
import { createMarketplace, createOrder, getFutureDate } from './support/marketplace';
import { waitForContent } from './support/screens';

test('the main screens of each role have no serious axe violation', async ({ page }) => {
  test.slow();
  const marketplace = await createMarketplace();
  const { landlord, property, supplier } = marketplace;
  const { tenant } = await createActiveTenancy(landlord, property);
  await createOrder(marketplace, getFutureDate(7));

  for (const [session, tabNames] of [
    [landlord, ['Home', 'Properties', 'Services', 'Repairs', 'Messages']],
    [tenant, ['Home', 'Repairs', 'Documents']],
    [supplier, ['Orders', 'Prices']],
  ]) {
    await openApp(page, session);
    for (const tabName of tabNames) {
      await page.getByRole('tab', { name: tabName }).last().click();
      await waitForContent(page);
      expect.soft(await findAccessibilityViolations(page), `${session.user.role}: ${tabName}`).toEqual([]);
    }
  }
});

test('the axe check reports a button without a name', async ({ page }) => {
  await page.setContent('<html lang="en"><title>Page</title><div role="button" tabindex="0"></div></html>');

  expect(await findAccessibilityViolations(page)).toEqual([expect.stringContaining('aria-command-name')]);
});
