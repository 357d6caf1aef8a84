import { openApp, pressButton, test } from '../support/app';
import { registerLandlord, signInAsDemo } from '../support/factories';
import { createMarketplace, createOrder, getFutureDate, inviteSupplier } from '../support/marketplace';
import { capture, captureError, captureLoading, captureOffline } from '../support/screenshots';

async function findOrder(session, status) {
  return (await session.get(`/orders?status=${status}`)).items[0];
}

test('ordering', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  await openApp(page, agent, '/services');
  await capture(page, 'marketplace-offerings', '£75.00');
  await page
    .getByRole('button', { name: /£75.00/ })
    .first()
    .click();
  await capture(page, 'marketplace-order-form', 'Preferred date');
  await openApp(page, agent, '/services?segment=orders');
  await capture(page, 'marketplace-orders', 'Waiting for supplier');
  await page
    .getByRole('button', { name: /New date proposed/ })
    .first()
    .click();
  await capture(page, 'marketplace-order-proposed', 'Accept proposal');
  await captureOffline(page, 'marketplace-order-offline');
  await openApp(page, agent, `/orders/${(await findOrder(agent, 'completed')).id}`);
  await capture(page, 'marketplace-order-completed', 'Inventory.pdf');
  await openApp(page, agent, '/suppliers');
  await capture(page, 'marketplace-suppliers', 'Riding Safety Services');
});

test('the supplier’s app', async ({ page }) => {
  const supplier = await signInAsDemo('supplier');
  await openApp(page, supplier, '/orders');
  await capture(page, 'marketplace-supplier-orders', 'Needs your reply');
  await page
    .getByRole('button', { name: /Needs your reply/ })
    .first()
    .click();
  await capture(page, 'marketplace-supplier-request', 'Decline');
  await pressButton(page, 'Propose date');
  await capture(page, 'marketplace-supplier-propose', 'Send new date');
  await openApp(page, supplier, '/offerings');
  await capture(page, 'marketplace-supplier-prices', '£75.00');
  await page
    .getByRole('button', { name: /£75.00/ })
    .first()
    .click();
  await capture(page, 'marketplace-supplier-price-form', 'Taking orders');
  await openApp(page, supplier, '/supplier');
  await capture(page, 'marketplace-supplier-profile', 'Postcode areas');
});

test('a visit', async ({ page }) => {
  const marketplace = await createMarketplace();
  const { landlord, supplier, property } = marketplace;
  const orderPath = `/orders/${(await createOrder(marketplace, getFutureDate(0))).id}`;
  await supplier.post(`${orderPath}/accept`);
  await openApp(page, supplier, orderPath);
  await pressButton(page, 'Upload certificate');
  await capture(page, 'marketplace-supplier-complete', 'Passed');
  await supplier.post(`${orderPath}/no-access`, { note: 'Rang twice at 10 am and left a card.' });
  await openApp(page, landlord, `/properties/${property.id}/certificates/gasSafety`);
  await capture(page, 'marketplace-certificate-order', 'No access');
  await page
    .getByRole('button', { name: /No access/ })
    .first()
    .click();
  await capture(page, 'marketplace-order-no-access', 'Change date');
  await page.getByRole('heading', { name: 'Progress' }).evaluate((element) => element.scrollIntoView());
  await capture(page, 'marketplace-order-timeline');
  await openApp(page, await signInAsDemo('tenant'), '/home');
  await page
    .getByRole('heading', { name: 'Upcoming visits' })
    .evaluate((element) => element.scrollIntoView());
  await capture(page, 'marketplace-tenant-visit');
});

test('marketplace states', async ({ page }) => {
  const landlord = await registerLandlord();
  const target = { session: landlord, screenPath: '/services', apiPath: '/offerings' };
  await captureLoading(page, 'marketplace-loading', target);
  await captureError(page, 'marketplace-error', target);
  await openApp(page, landlord, '/services');
  await capture(page, 'marketplace-empty', 'No suppliers yet');
  await page.getByRole('button', { name: 'Invite your supplier' }).first().click();
  await capture(page, 'marketplace-invite', 'Business name');
  await openApp(page, await inviteSupplier(landlord), '/orders');
  await capture(page, 'marketplace-supplier-empty', 'Add your areas');
});

test('a small phone', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, agent, '/services');
  await capture(page, 'marketplace-small-offerings', '£75.00');
  await openApp(page, await signInAsDemo('supplier'), `/orders/${(await findOrder(agent, 'requested')).id}`);
  await capture(page, 'marketplace-small-request', 'Decline');
});
