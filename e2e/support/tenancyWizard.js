import { openApp, pressButton } from './app';

export async function chooseDate(page, label, isoDate) {
  await page.getByRole('button', { name: new RegExp(`^${label}`, 'i') }).click();
  await page.getByLabel('Date (YYYY-MM-DD)').fill(isoDate);
  await pressButton(page, 'Done');
}

export function openWizard(page, manager, property) {
  return openApp(page, manager, `/tenancies/wizard?propertyId=${property.id}`);
}

/** Fill the last tenant's fields. */
export async function fillTenant(page, { name, email }) {
  await page.getByRole('textbox', { name: 'Full name' }).last().fill(name);
  await page.getByRole('textbox', { name: 'Email' }).last().fill(email);
}

/** Go from a new tenancy's tenants to its rent, past the optional referencing step. */
export async function skipReferencing(page) {
  await pressButton(page, 'Continue');
  await page.getByText('Check your tenants').waitFor();
  await pressButton(page, 'Continue');
}

export async function fillTerms(page, { startDate, rent, deposit }) {
  await chooseDate(page, '(Original )?start date', startDate);
  await page.getByRole('textbox', { name: 'Rent', exact: true }).fill(rent);
  await page.getByRole('textbox', { name: 'Deposit' }).fill(deposit);
}
