import { signThroughApp } from './support/agreements';
import { createEmail, readMail, readSignInCode, runJobs } from './support/api';
import { expect, openApp, pressButton, test } from './support/app';
import { enterCode, requestCode } from './support/signInSteps';
import { fillTenant, fillTerms, skipReferencing } from './support/tenancyWizard';

const PAST_START_DATE = '2026-06-01';

const fillField = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

async function registerAsLandlord(page) {
  await openApp(page, null);
  await page.getByRole('button', { name: 'I’m a landlord' }).click();
  await page.getByLabel('Your full name').fill('Lena Marsh');
  await enterCode(page, await requestCode(page, createEmail('landlord')));
}

async function addProperty(page) {
  await pressButton(page, 'Add property');
  await fillField(page, 'Postcode', 'LS6 2AB');
  await fillField(page, 'Address line 1', '14 Ash Grove');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Flat' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'No gas' }).click();
  await pressButton(page, 'Finish');
}

async function addTenants(page, [firstTenant, secondTenant]) {
  await page.getByRole('tab', { name: 'Tenancies' }).click();
  await pressButton(page, 'Add tenants');
  await fillTenant(page, firstTenant);
  await pressButton(page, 'Add a joint tenant');
  await fillTenant(page, secondTenant);
  await skipReferencing(page);
  await fillTerms(page, { startDate: PAST_START_DATE, rent: '1300', deposit: '1500' });
  await pressButton(page, 'Save and continue');
}

async function createAndSendAgreement(page) {
  await page.getByRole('button', { name: 'Create the agreement' }).click();
  await pressButton(page, 'Save and review');
  await fillField(page, 'Address line 1', '4 Mill Lane');
  await fillField(page, 'Town or city', 'Ilkley');
  await fillField(page, 'Postcode', 'LS29 9EG');
  await pressButton(page.getByRole('dialog'), 'Save and continue');
  await pressButton(page, 'Send for signing');
}

async function acceptEmailedInvite(page, { email }) {
  const [invite] = await readMail(email);
  await openApp(page, null, invite.text.match(/\/invites\/[\w-]+/)[0]);
  await enterCode(page, await readSignInCode(email, () => pressButton(page, 'Accept invite')));
}

async function expectSignedCopyToOpen(page) {
  await page.getByRole('button', { name: 'Signed copy' }).click();
  await expect(page.getByText(/^Page 1 of \d/)).toBeVisible();
}

test('a new landlord lets a home to two tenants, and all three open the signed PDF', async ({
  page,
  openPage,
}) => {
  test.slow();
  const tenants = ['Łukasz Żak', 'Siân Ŵyn'].map((name) => ({ name, email: createEmail('tenant') }));
  await registerAsLandlord(page);
  await addProperty(page);
  await addTenants(page, tenants);
  await createAndSendAgreement(page);
  await signThroughApp(page, 'Lena Marsh');
  await runJobs();

  const tenantPages = [];
  for (const tenant of tenants) {
    const tenantPage = await openPage();
    await acceptEmailedInvite(tenantPage, tenant);
    await signThroughApp(tenantPage, tenant.name);
    tenantPages.push(tenantPage);
  }

  for (const partyPage of [page, ...tenantPages]) await expectSignedCopyToOpen(partyPage);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish');
  await expect(page.getByText('Active', { exact: true }).filter({ visible: true })).toBeVisible();
});
