import { createEmail, readInviteToken } from './support/api';
import { expect, openApp, pressButton, test } from './support/app';
import { createActiveTenancy, createProperty, registerLandlord } from './support/factories';
import { chooseDate, fillTenant, fillTerms, openWizard, skipReferencing } from './support/tenancyWizard';

let landlord;
let property;

const getTenancies = async () => (await landlord.get(`/tenancies?propertyId=${property.id}`)).items;

test.beforeEach(async () => {
  landlord = await registerLandlord();
  property = await createProperty(landlord);
});

test('acceptance check 3: a deposit above the cap blocks saving and shows the cap', async ({ page }) => {
  await openWizard(page, landlord, property);
  await fillTenant(page, { name: 'Sam Reed', email: createEmail('tenant') });
  await skipReferencing(page);

  await fillTerms(page, { startDate: '2027-02-01', rent: '1300', deposit: '1501' });
  await expect(page.getByText('Maximum deposit £1,500.00')).toBeVisible();
  await pressButton(page, 'Save and continue');

  await expect(page.getByText('The deposit can’t be more than £1,500.00 at this rent.')).toBeVisible();
  expect(await getTenancies()).toEqual([]);
});

test('the wizard resumes after a restart and saves a joint draft', async ({ page }) => {
  await openWizard(page, landlord, property);
  await fillTenant(page, { name: 'Łukasz Żak', email: createEmail('tenant') });
  await pressButton(page, 'Add a joint tenant');
  await fillTenant(page, { name: 'Siân Ŵyn', email: createEmail('tenant') });
  await skipReferencing(page);
  await fillTerms(page, { startDate: '2027-02-01', rent: '£1,024.10', deposit: '1000' });

  await page.goto(`/tenancies/wizard?propertyId=${property.id}`);
  await pressButton(page, 'Save and continue');

  await expect(page.getByText('Step 4 of')).toBeVisible();
  expect(await getTenancies()).toMatchObject([
    { status: 'draft', rentPence: 102_410, tenantNames: ['Łukasz Żak', 'Siân Ŵyn'] },
  ]);
});

test('an already signed tenancy is active and its tenant is invited', async ({ page }) => {
  const email = createEmail('tenant');
  await openWizard(page, landlord, property);
  await page.getByRole('radio', { name: 'Already signed' }).click();
  await fillTenant(page, { name: 'Sam Reed', email });
  await pressButton(page, 'Continue');
  await fillTerms(page, { startDate: '2023-04-01', rent: '900', deposit: '0' });
  await pressButton(page, 'Continue');
  await chooseDate(page, 'Latest increase', '2025-04-01');
  await pressButton(page, 'Add tenancy');

  await readInviteToken(email, () => pressButton(page, 'Send invite'));

  await expect(page.getByText('Invite emailed to a tenant')).toBeVisible();
  expect(await getTenancies()).toMatchObject([{ status: 'active', lastRentIncreaseDate: '2025-04-01' }]);
});

test('a tenant gives notice for the earliest valid date', async ({ page }) => {
  const { tenancy, tenant } = await createActiveTenancy(landlord, property);
  await openApp(page, tenant, '/home');

  await pressButton(page, /Monthly rent/);
  await pressButton(page, /Give notice/);
  await pressButton(page, 'Give notice');
  await pressButton(page, 'Yes, give notice');

  await expect(page.getByText('Notice given to end the tenancy on')).toBeVisible();
  expect(await getTenancies()).toMatchObject([{ endDate: tenancy.earliestEndDate }]);
});

test('a tenant becomes a former tenant when the landlord records the end', async ({ page }) => {
  const { tenancy, tenant } = await createActiveTenancy(landlord, property);
  await openApp(page, landlord, `/tenancies/${tenancy.id}`);

  await pressButton(page, 'End tenancy');
  await chooseDate(page, 'Last day', '2025-02-28');
  await pressButton(page, 'Reason');
  await page.getByRole('radio', { name: 'Agreed with the tenant' }).click();
  await pressButton(page, 'Record the end');
  await pressButton(page, 'Yes, end it');
  await expect(page.getByText('Tenancy ended on 28 February 2025')).toBeVisible();

  await openApp(page, tenant, '/home');
  await expect(page.getByText('Your tenancy has ended')).toBeVisible();
});
