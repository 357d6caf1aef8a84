import { getToday } from '../../../frontend/utils/dates';
import { createEmail } from '../../support/api';
import { openApp, pressButton, test } from '../../support/app';
import { createProperty, registerLandlord } from '../../support/factories';
import { chooseFiles, createPdfFile, getPdfText } from '../../support/files';
import { getFutureDate } from '../../support/marketplace';
import { createLet } from '../../support/rentNotices';
import { captureSubmission, checkOption, fillField } from '../../support/submissions';
import { chooseDate, fillTenant, fillTerms, openWizard, skipReferencing } from '../../support/tenancyWizard';

async function openTenancy(page, subpath = '') {
  const { landlord, tenancy } = await createLet();
  await openApp(page, landlord, `/tenancies/${tenancy.id}${subpath}`);
}

test('adding a tenancy', async ({ page }) => {
  const landlord = await registerLandlord();
  await openWizard(page, landlord, await createProperty(landlord));
  await fillTenant(page, { name: 'Sam Reed', email: createEmail('tenant') });
  await skipReferencing(page);
  await fillTerms(page, { startDate: getFutureDate(21), rent: '1,300', deposit: '1,500' });
  await captureSubmission(page, 'tenancy', ['Save and continue'], 'Step 4 of 5');
});

test('correcting a tenancy', async ({ page }) => {
  await openTenancy(page);
  await pressButton(page, /Correct a mistake/);
  await fillField(page, 'Deposit', '1,400');
  await captureSubmission(page, 'tenancy-correction', ['Record correction'], 'Correction recorded.');
});

test('correcting a tenant', async ({ page }) => {
  await openTenancy(page);
  await pressButton(page, /Tia Novak.*Joined/);
  await pressButton(page, 'Correct their details');
  await fillField(page, 'Full name', 'Tia Nováková');
  await captureSubmission(page, 'tenant-correction', ['Save'], 'Details saved.');
});

test('adding a signed agreement', async ({ page }) => {
  await openTenancy(page);
  await pressButton(page, /Signed outside Fanlight/);
  await chooseFiles(page, createPdfFile('Agreement.pdf'), 'Choose a PDF');
  await page.getByText('1 KB').waitFor();
  await captureSubmission(page, 'agreement-file', ['Add agreement'], 'Signed tenancy agreement');
});

test('changing sharers', async ({ page }) => {
  await openTenancy(page);
  await pressButton(page, /Change sharers/);
  await pressButton(page, 'Add someone moving in');
  await fillTenant(page, { name: 'Ellis Grant', email: createEmail('ellis') });
  await chooseDate(page, 'New tenancy starts', getFutureDate(45));
  await captureSubmission(page, 'sharer-change', ['Draft the new tenancy'], 'Do this later');
});

test('ending a tenancy', async ({ page }) => {
  await openTenancy(page);
  await pressButton(page, 'End tenancy');
  await chooseDate(page, 'Last day', getFutureDate(60));
  await pressButton(page, 'Reason');
  await checkOption(page, 'Agreed with the tenant');
  await captureSubmission(page, 'tenancy-end', ['Record the end', 'Yes, end it'], 'End date recorded.');
});

test('giving notice', async ({ page }) => {
  const { tenancy, tenant } = await createLet();
  await openApp(page, tenant, `/tenancies/${tenancy.id}`);
  await pressButton(page, /Give notice/);
  await captureSubmission(
    page,
    'tenant-notice',
    ['Give notice', 'Yes, give notice'],
    'notice has been given',
  );
});

test('recording the deposit', async ({ page }) => {
  await openTenancy(page, '/move-in');
  await pressButton(page, /Deposit protected/);
  await chooseDate(page, 'Date received', getToday());
  await pressButton(page, /^Scheme/);
  await checkOption(page, 'Tenancy Deposit Scheme');
  await fillField(page, 'Scheme reference', 'EW123');
  await chooseDate(page, 'Date protected', getToday());
  await captureSubmission(page, 'deposit', ['Save'], 'Deposit details saved.');
});

test('recording a move-in duty', async ({ page }) => {
  await openTenancy(page, '/move-in');
  await pressButton(page, /Right to rent/);
  await captureSubmission(
    page,
    'move-in-duty',
    ['Save'],
    page.getByRole('button', { name: /to rent.*Done/ }),
  );
});

test('preparing an evidence pack', async ({ page }) => {
  await openTenancy(page, '/evidence-pack');
  await captureSubmission(page, 'evidence', ['Prepare the pack'], getPdfText(page, 'Tenancy evidence pack'));
});
