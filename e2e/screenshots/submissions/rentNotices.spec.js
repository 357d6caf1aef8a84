import { openApp, pressButton, test } from '../../support/app';
import { createActiveTenancy, createProperty, registerLandlord } from '../../support/factories';
import { getFutureDate } from '../../support/marketplace';
import { createLet, enterNewRent, serveNotice } from '../../support/rentNotices';
import { drawSignature } from '../../support/signatures';
import { captureSubmission, checkOption, fillField } from '../../support/submissions';
import { chooseDate } from '../../support/tenancyWizard';

test('serving a notice', async ({ page }) => {
  const { landlord, tenancy } = await createLet();
  await openApp(page, landlord, `/tenancies/${tenancy.id}/rent-increase`);
  await enterNewRent(page, '1,400');
  for (const stepNumber of [2, 3, 4, 5]) {
    await pressButton(page, 'Continue');
    await page.getByText(`Step ${stepNumber} of 5`).waitFor();
  }
  await fillField(page, 'Your full name', 'Lena Marsh');
  await drawSignature(page);
  await captureSubmission(page, 'rent-notice', ['Serve notice'], /^Emailed to/);
});

test('challenging a notice and recording its outcome', async ({ page }) => {
  const { landlord, tenancy, tenant } = await createLet();
  const noticePath = `/rent-notices/${(await serveNotice(landlord, tenancy)).id}`;
  await openApp(page, tenant, noticePath);
  await pressButton(page, 'Challenge');
  await fillField(page, 'Note for your landlord', 'Next door pays less.');
  await captureSubmission(page, 'rent-challenge', ['Tell my landlord'], 'We’ve told your landlord.');

  await openApp(page, landlord, noticePath);
  await pressButton(page, 'Record the outcome');
  await checkOption(page, /We agreed in writing/);
  await fillField(page, 'Agreed rent', '1,350');
  await captureSubmission(page, 'rent-outcome', ['Record outcome', 'Record'], /^Recorded:/);
});

test('recording a change of rent outside England', async ({ page }) => {
  const landlord = await registerLandlord();
  const property = await createProperty(landlord, { nation: 'wales' });
  const { tenancy } = await createActiveTenancy(landlord, property);
  await openApp(page, landlord, `/tenancies/${tenancy.id}/rent-increase`);
  await fillField(page, 'New rent', '1,400');
  await chooseDate(page, 'New rent starts', getFutureDate(70));
  await captureSubmission(page, 'rent-change', ['Record the change'], 'Change of rent recorded.');
});
