import { createEmail, runJobs } from './support/api';
import { expect, openApp, pressButton, test } from './support/app';
import { createActiveTenancy, createProperty, registerLandlord } from './support/factories';
import { chooseFiles, createPdfFile, uploadFile } from './support/files';
import {
  ACCEPTED_CARD_NUMBER,
  chooseProduct,
  confirmApplicant,
  createReference,
  DECLINED_CARD_NUMBER,
  fillCard,
  readCharges,
  readSubmissions,
} from './support/referencing';
import { fillTenant, fillTerms, openWizard } from './support/tenancyWizard';

test('acceptance check 6: paying with a test card submits the reference', async ({ page }) => {
  const landlord = await registerLandlord();
  await openApp(page, landlord, '/services?segment=referencing');
  await pressButton(page, 'Order a reference');
  await chooseProduct(page, /Full Tenant Report/);
  await page.getByLabel('Applicant’s full name').fill('Sam Reed');
  await page.getByLabel('Applicant’s email').fill(createEmail('applicant'));
  await page.getByLabel('Total rent').fill('1,300');
  await confirmApplicant(page);
  await fillCard(page, ACCEPTED_CARD_NUMBER);
  const payment = page.waitForResponse(
    (response) => response.url().endsWith('/pay') && response.request().method() === 'POST',
  );

  await page.getByRole('button', { name: 'Pay £25.00' }).dblclick();

  const { id, status } = await (await payment).json();
  expect(status).toBe('submitted');
  await expect(page.getByText('Payment received')).toBeVisible();
  await expect.poll(() => readSubmissions(id)).toMatchObject([{ applicantName: 'Sam Reed' }]);
  expect(await readCharges(id)).toHaveLength(1);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/4242 ?4242/);
});

test('acceptance check 7: a failed payment sends nothing to the provider', async ({ page }) => {
  const landlord = await registerLandlord();
  const { id } = await createReference(landlord);
  await openApp(page, landlord, `/references/${id}/pay`);
  await fillCard(page, DECLINED_CARD_NUMBER);

  await pressButton(page, 'Pay £25.00');

  await expect(page.getByText(/Your card was declined/)).toBeVisible();
  await runJobs();
  expect((await landlord.get(`/references/${id}`)).status).toBe('awaitingPayment');
  expect(await readSubmissions(id)).toEqual([]);
  expect(await readCharges(id)).toEqual([]);
});

test('references added during onboarding appear on the tenancy', async ({ page }) => {
  const landlord = await registerLandlord();
  await openWizard(page, landlord, await createProperty(landlord));
  await fillTenant(page, { name: 'Sam Reed', email: createEmail('tenant') });
  await pressButton(page, 'Add a joint tenant');
  await fillTenant(page, { name: 'Ada Cole', email: createEmail('tenant') });
  await pressButton(page, 'Continue');
  await page.getByRole('button', { name: 'Order a reference' }).first().click();
  await chooseProduct(page, /Open Banking Report/);
  await page.getByLabel('Total rent').fill('1,300');
  await confirmApplicant(page);
  await expect(page.getByText('Assessed on £650.00')).toBeVisible();
  await fillCard(page, ACCEPTED_CARD_NUMBER);
  await pressButton(page, 'Pay £18.00');
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Attach one' })).toHaveCount(1);
  await pressButton(page, 'Attach one');
  await pressButton(page, 'Add a file');
  await chooseFiles(page, [createPdfFile('Reference.pdf')]);
  await expect(page.getByRole('button', { name: 'Remove file' })).toBeVisible();
  await pressButton(page, 'Save reference');
  await pressButton(page, 'Continue');
  await fillTerms(page, { startDate: '2099-02-01', rent: '1,300', deposit: '1,000' });
  await pressButton(page, 'Save and continue');
  await expect(page.getByText('Step 4 of 5')).toBeVisible();

  await openApp(page, landlord, `/tenancies/${(await landlord.get('/tenancies')).items[0].id}`);

  await expect(page.getByRole('button', { name: /Sam Reed.*Open Banking Report/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Ada Cole.*Reference from elsewhere/ })).toBeVisible();
});

test('a reference opens the tenancy that has its applicant’s email address', async ({ page }) => {
  const landlord = await registerLandlord();
  const property = await createProperty(landlord);
  const { tenancy, tenant } = await createActiveTenancy(landlord, property, { tenantName: 'Samuel Reed' });
  const reference = await landlord.post('/references/external', {
    propertyId: property.id,
    applicantName: 'Sam Reed',
    applicantEmail: tenant.email,
    fileId: await uploadFile(landlord, createPdfFile('Reference.pdf')),
  });
  await openApp(page, landlord, `/references/${reference.id}`);

  await pressButton(page, 'Open their tenancy');

  await expect(page).toHaveURL(new RegExp(`/tenancies/${tenancy.id}$`));
});
