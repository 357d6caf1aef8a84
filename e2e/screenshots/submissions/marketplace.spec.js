import { openApp, pressButton, test } from '../../support/app';
import { registerLandlord } from '../../support/factories';
import { attachPdf } from '../../support/files';
import { createMarketplace, createOrder, getFutureDate, inviteSupplier } from '../../support/marketplace';
import { captureSubmission, checkOption, fillField } from '../../support/submissions';
import { chooseDate } from '../../support/tenancyWizard';

async function openOrderAsSupplier(page) {
  const marketplace = await createMarketplace();
  const order = await createOrder(marketplace, getFutureDate(3));
  await openApp(page, marketplace.supplier, `/orders/${order.id}`);
}

test('inviting a supplier', async ({ page }) => {
  await openApp(page, await registerLandlord(), '/suppliers');
  await pressButton(page, /^Invite/);
  await fillField(page, 'Business name', 'Aire Gas');
  await fillField(page, 'Email address', 'office@example.test');
  await captureSubmission(page, 'supplier-invite', ['Send invite'], 'Invite sent to');
});

test('setting up a supplier', async ({ page }) => {
  await openApp(page, await inviteSupplier(await registerLandlord()), '/orders');
  await pressButton(page, /Add your areas/);
  await fillField(page, 'Postcode areas', 'LS, HG');
  await captureSubmission(page, 'supplier-profile', ['Save'], 'Details saved.');
  await pressButton(page, 'Add a price');
  await pressButton(page, 'Service');
  await checkOption(page, 'Cleaning');
  await fillField(page, 'Price', '180');
  await captureSubmission(page, 'offering', ['Save price'], 'Price saved.');
});

test('ordering a service', async ({ page }) => {
  const { landlord, property } = await createMarketplace();
  await openApp(page, landlord, `/properties/${property.id}/certificates/gasSafety`);
  await pressButton(page, /Book the service/);
  await pressButton(page, /Aire Gas/);
  await chooseDate(page, 'Preferred date', getFutureDate(3));
  await fillField(page, 'Notes', 'Park on the street.');
  await captureSubmission(page, 'order', ['Order for £75.00'], 'Waiting for supplier');
});

test('proposing a date', async ({ page }) => {
  await openOrderAsSupplier(page);
  await pressButton(page, 'Propose date');
  await chooseDate(page, 'New date', getFutureDate(6));
  await fillField(page, 'Note', 'We are in Leeds that day.');
  await captureSubmission(page, 'order-date', ['Send new date'], 'New date sent.');
});

test('declining an order', async ({ page }) => {
  await openOrderAsSupplier(page);
  await pressButton(page, 'Decline');
  await fillField(page, 'Reason', 'Our engineer is away.');
  await captureSubmission(page, 'order-decline', ['Decline order'], 'Order declined.');
});

test('accepting and completing an order', async ({ page }) => {
  await openOrderAsSupplier(page);
  await captureSubmission(page, 'order-accept', ['Accept'], /^Booked for/);
  await pressButton(page, 'Upload certificate');
  await checkOption(page, /Passed/);
  await attachPdf(page, 'Gas safety record.pdf');
  await captureSubmission(page, 'order-completion', ['Send and complete'], /^Sent to/);
});
