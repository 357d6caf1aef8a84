import { formatDate } from '../frontend/utils/dates';
import { expect, getVisibleText, openApp, pressButton, test } from './support/app';
import { registerLandlord } from './support/factories';
import { chooseFiles, createPdfFile } from './support/files';
import { createMarketplace, createOrder, getFutureDate, inviteSupplier } from './support/marketplace';
import { chooseDate } from './support/tenancyWizard';

const expectText = (page, text) => expect(getVisibleText(page, text)).toBeVisible();

test('acceptance check 5: the orderer accepts the date that the supplier proposes', async ({ page }) => {
  const marketplace = await createMarketplace();
  const { landlord, supplier } = marketplace;
  const orderPath = `/orders/${(await createOrder(marketplace, getFutureDate(3))).id}`;
  const newDate = getFutureDate(6);

  await openApp(page, supplier, '/orders');
  await pressButton(page, /Gas safety check/);
  await pressButton(page, 'Propose date');
  await chooseDate(page, 'New date', newDate);
  await pressButton(page, 'Send new date');
  await expectText(page, 'Waiting for customer');

  await openApp(page, landlord, '/home');
  await pressButton(page, /Orders awaiting a reply/);
  await pressButton(page, /New date proposed/);
  await pressButton(page, 'Accept proposal');

  await expectText(page, `Booked for ${formatDate(newDate)}`);
  expect(await landlord.get(orderPath)).toMatchObject({ status: 'accepted', requestedDate: newDate });
});

test('a landlord books a gas check from its certificate and sees it accepted live', async ({ page }) => {
  const { landlord, property, supplier } = await createMarketplace();
  await openApp(page, landlord, `/properties/${property.id}/certificates/gasSafety`);
  await pressButton(page, /Book the service/);
  await pressButton(page, /Aire Gas/);
  await chooseDate(page, 'Preferred date', getFutureDate(3));
  await pressButton(page, 'Order for £75.00');
  await expectText(page, 'Waiting for supplier');

  const { items } = await supplier.get('/orders');
  await supplier.post(`/orders/${items[0].id}/accept`);

  await expectText(page, 'Accepted');
});

test('a price that changes during an order is shown before anything is ordered', async ({ page }) => {
  const { landlord, supplier, offering } = await createMarketplace();
  await openApp(page, landlord, '/services');
  await pressButton(page, /^Property$/);
  await pressButton(page, /12 Albion Street/);
  await pressButton(page, /Aire Gas/);
  await chooseDate(page, 'Preferred date', getFutureDate(3));
  await supplier.patch(`/offerings/${offering.id}`, { pricePence: 9000 });
  await pressButton(page, 'Order for £75.00');

  await expect(page.getByRole('button', { name: 'Order for £90.00' })).toBeVisible();
  expect((await landlord.get('/orders')).items).toEqual([]);
});

test('a supplier’s certificate renews the property', async ({ page }) => {
  const marketplace = await createMarketplace();
  const { landlord, property, supplier } = marketplace;
  const orderPath = `/orders/${(await createOrder(marketplace, getFutureDate(1))).id}`;
  const expiryDate = getFutureDate(360);

  await openApp(page, supplier, orderPath);
  await pressButton(page, 'Accept');
  await pressButton(page, 'Upload certificate');
  await page.getByRole('radio', { name: /Passed/ }).click();
  await pressButton(page, /Add a file/);
  await chooseFiles(page, createPdfFile('gas.pdf'));
  await expect(page.getByRole('button', { name: 'Remove file' })).toBeVisible();
  await chooseDate(page, 'Expiry date', expiryDate);
  await pressButton(page, 'Send and complete');

  await expectText(page, `In date until ${formatDate(expiryDate)}`);
  expect((await landlord.get(`/properties/${property.id}`)).gasSafetyExpiry).toBe(expiryDate);
});

test('a new supplier sets their areas and a price', async ({ page }) => {
  const landlord = await registerLandlord();
  await openApp(page, await inviteSupplier(landlord), '/orders');
  await pressButton(page, /Add your areas/);
  await page.getByRole('textbox', { name: 'Postcode areas' }).fill('ls, hg');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a price');
  await pressButton(page, /^Service$/);
  await page.getByRole('radio', { name: 'Cleaning' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('180');
  await pressButton(page, 'Save price');
  await expectText(page, 'Price saved.');

  expect((await landlord.get('/offerings')).items).toMatchObject([
    { serviceType: 'cleaning', pricePence: 18_000, coverageAreas: ['HG', 'LS'] },
  ]);
});
