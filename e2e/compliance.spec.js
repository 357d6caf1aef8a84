import { addCalendarDays, getToday } from '../frontend/utils/dates';
import { expect, openApp, test } from './support/app';
import { createActiveTenancy, createProperty, registerLandlord } from './support/factories';
import { chooseFiles, createPdfFile, getPdfText } from './support/files';
import { chooseDate } from './support/tenancyWizard';

test('uploading a certificate from its task clears the task', async ({ page }) => {
  const landlord = await registerLandlord();
  await createProperty(landlord, { hasGas: true, gasSafetyExpiry: addCalendarDays(getToday(), -3) });
  await openApp(page, landlord, '/home');
  const task = page.getByRole('button', { name: /Gas safety record has expired/ });

  await task.click();
  await page.getByRole('button', { name: 'Upload certificate' }).click();
  await page.getByRole('button', { name: /Add a file/ }).click();
  await chooseFiles(page, createPdfFile('gas.pdf'));
  await expect(page.getByText('1 KB')).toBeVisible();
  await chooseDate(page, 'Date of the check', getToday());
  await page.getByRole('button', { name: 'Save certificate' }).click();
  await expect(page.getByText('In date', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Needs your attention')).toBeVisible();
  await expect(task).toBeHidden();
});

test('a tenant sees where the recorded deposit is protected', async ({ page }) => {
  const landlord = await registerLandlord();
  const { tenancy, tenant } = await createActiveTenancy(landlord, await createProperty(landlord));
  await openApp(page, landlord, `/tenancies/${tenancy.id}/move-in`);

  await page.getByRole('button', { name: /Deposit protected/ }).click();
  await chooseDate(page, 'Date received', getToday());
  await page.getByRole('button', { name: /^Scheme/ }).click();
  await page.getByRole('radio', { name: 'Tenancy Deposit Scheme' }).click();
  await page.getByLabel('Scheme reference').fill('EW123');
  await chooseDate(page, 'Date protected', getToday());
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Deposit protected.*Done/ })).toBeVisible();
  await openApp(page, tenant, '/home');

  await expect(
    page.getByText('Deposit protected with Tenancy Deposit Scheme, reference EW123'),
  ).toBeVisible();
});

test('the evidence pack opens when its job has run', async ({ page }) => {
  const landlord = await registerLandlord();
  const { tenancy } = await createActiveTenancy(landlord, await createProperty(landlord));
  await openApp(page, landlord, `/tenancies/${tenancy.id}`);

  await page.getByRole('button', { name: /Evidence pack/ }).click();
  await page.getByRole('button', { name: 'Prepare the pack' }).click();

  await expect(getPdfText(page, 'Tenancy evidence pack').first()).toBeVisible();
});
