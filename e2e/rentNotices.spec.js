import { addMonths, format, parseISO } from 'date-fns';

import { getToday } from '../frontend/utils/dates';
import { readMail } from './support/api';
import { expect, openApp, pressButton, test } from './support/app';
import { createLet, enterNewRent, serveNotice } from './support/rentNotices';
import { drawSignature } from './support/signatures';
import { chooseDate } from './support/tenancyWizard';

const addMonthsToToday = (monthCount) => format(addMonths(parseISO(getToday()), monthCount), 'yyyy-MM-dd');

async function continueToStep(page, stepNumber) {
  await pressButton(page, 'Continue');
  await expect(page.getByText(`Step ${stepNumber} of 5`)).toBeVisible();
}

test('acceptance check 4: a notice within 12 months of the start is refused', async ({ page }) => {
  const { landlord, tenancy } = await createLet({ startDate: addMonthsToToday(-5) });
  await openApp(page, landlord, `/tenancies/${tenancy.id}`);
  await page.getByRole('button', { name: /Increase the rent/ }).click();
  await enterNewRent(page, '1,400');
  await continueToStep(page, 2);

  await chooseDate(page, 'New rent starts', addMonthsToToday(2));

  await expect(page.getByText('Less than 12 months since the tenancy started')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await page.getByRole('button', { name: /^Start on/ }).click();
  await continueToStep(page, 3);
});

test('a landlord previews, signs and emails a notice', async ({ page }) => {
  const { landlord, tenancy, tenant } = await createLet();
  await openApp(page, landlord, `/tenancies/${tenancy.id}/rent-increase`);
  await enterNewRent(page, '1,400');
  for (const stepNumber of [2, 3, 4, 5]) await continueToStep(page, stepNumber);
  await pressButton(page, 'Preview the PDF');
  await expect(page.getByRole('heading', { name: 'Form 4A preview' })).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('textbox', { name: 'Your full name' }).fill('Lena Marsh');
  await drawSignature(page);

  await pressButton(page, 'Serve notice');

  await expect(page.getByText(/^Emailed to tenant-/)).toBeVisible();
  const mail = (await readMail(tenant.email)).find(({ subject }) => subject.includes('Form 4A'));
  expect(mail.attachments).toHaveLength(1);
});

test('a challenge is settled at an agreed rent', async ({ page }) => {
  const { landlord, tenancy, tenant } = await createLet();
  const notice = await serveNotice(landlord, tenancy);
  await openApp(page, tenant, '/home');
  await pressButton(page, 'Challenge');
  await page.getByRole('textbox', { name: 'Note for your landlord' }).fill('Next door pays less');
  await pressButton(page, 'Tell my landlord');
  await expect(page.getByText('Challenged', { exact: true })).toBeVisible();

  await openApp(page, landlord, `/rent-notices/${notice.id}`);
  await expect(page.getByText('Next door pays less')).toBeVisible();
  await pressButton(page, 'Record the outcome');
  await page.getByRole('radio', { name: /We agreed in writing/ }).click();
  await page.getByRole('textbox', { name: 'Agreed rent' }).fill('1350');
  await pressButton(page, 'Record outcome');
  await pressButton(page, 'Record');

  await expect(page.getByText(/^The rent becomes £1,350\.00 a month/)).toBeVisible();
});
