import { createEmail, signIn } from '../support/api';
import { openApp, pressButton, test } from '../support/app';
import { createActiveTenancy, createProperty, registerLandlord, signInAsDemo } from '../support/factories';
import { capture, captureError, captureLoading } from '../support/screenshots';
import { chooseDate, fillTenant, fillTerms, openWizard, skipReferencing } from '../support/tenancyWizard';

async function findDemoTenancy(agent, address1) {
  return (await agent.get('/tenancies')).items.find((tenancy) => tenancy.address1 === address1);
}

async function captureScrolled(page, name, text) {
  await page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate((node) => node.scrollIntoView());
  await capture(page, name);
}

test('wizard for a new tenancy', async ({ page }) => {
  const landlord = await registerLandlord();
  await createProperty(landlord);
  await openApp(page, landlord, '/tenancies/wizard');
  await capture(page, 'tenancy-wizard-property', 'Which home');
  await pressButton(page, /12 Albion Street/);
  await capture(page, 'tenancy-wizard-tenants', 'Who are the tenants?');
  await fillTenant(page, { name: 'Noor Rahman', email: createEmail('noor') });
  await skipReferencing(page);
  await fillTerms(page, { startDate: '2027-03-01', rent: '1,300', deposit: '1,501' });
  await capture(page, 'tenancy-wizard-deposit-above-cap', 'too high');
  await pressButton(page, 'Use the maximum');
  await capture(page, 'tenancy-wizard-terms');
  await pressButton(page, 'Save and continue');
  await capture(page, 'tenancy-wizard-agreement', 'Create the agreement');
  await pressButton(page, 'Do this later');
  await capture(page, 'tenancy-wizard-invite', 'Invite your tenants');
  await pressButton(page, 'Not now');
  await capture(page, 'tenancy-detail-draft', 'Continue setting up');
});

test('wizard for an existing tenancy', async ({ page }) => {
  const landlord = await registerLandlord();
  const property = await createProperty(landlord);
  await createActiveTenancy(landlord, property);
  await openWizard(page, landlord, property);
  await page.getByRole('radio', { name: 'Already signed' }).click();
  await fillTenant(page, { name: 'Ellis Grant', email: '' });
  await pressButton(page, 'Continue');
  await fillTerms(page, { startDate: '2025-03-01', rent: '950', deposit: '1,000' });
  await pressButton(page, 'Continue');
  await capture(page, 'tenancy-wizard-existing-agreement', 'Has the rent gone up?');
  await pressButton(page, 'Add tenancy');
  await capture(page, 'tenancy-wizard-overlap', 'has been let since');
  await page.goto(`/properties/${property.id}`);
  await page.getByRole('tab', { name: 'Tenancies' }).click();
  await capture(page, 'property-tenancies', 'Continue adding tenants');
});

test('tenancy detail for a manager', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  const screenPath = `/tenancies/${(await findDemoTenancy(agent, '14 Albion Terrace')).id}`;
  await captureLoading(page, 'tenancy-detail-loading', { session: agent, screenPath, apiPath: screenPath });
  await captureError(
    page,
    'tenancy-detail-no-access',
    { session: agent, screenPath, apiPath: screenPath },
    403,
  );
  await openApp(page, agent, screenPath);
  await capture(page, 'tenancy-detail', 'Joint tenants');
  await captureScrolled(page, 'tenancy-detail-details', /^Details$/);
  await captureScrolled(page, 'tenancy-detail-history', /^History$/);
  for (const [name, action, heading] of [
    ['tenancy-sharer-change', /Change sharers/, 'Who is leaving?'],
    ['tenancy-correction', /Correct a mistake/, 'Only for typing mistakes'],
    ['tenancy-end', 'End tenancy', 'When does it end?'],
  ]) {
    await pressButton(page, action);
    await capture(page, name, heading);
    await pressButton(page, 'Back');
  }
  await pressButton(page, /sian@example.test/);
  await pressButton(page, 'Correct their details');
  await capture(page, 'tenancy-tenant-correction', 'This is for the same person');
  await openApp(page, agent, `/tenancies/${(await findDemoTenancy(agent, '61 Bishopthorpe Road')).id}`);
  await capture(page, 'tenancy-detail-ending', 'Ends on');
});

test('tenant home', async ({ page }) => {
  await openApp(page, await signInAsDemo('tenant'), '/home');
  await capture(page, 'tenant-home', 'Next rent day');
  await pressButton(page, /Monthly rent/);
  await capture(page, 'tenancy-detail-tenant', 'Joint tenants');
  await pressButton(page, /Give notice/);
  await capture(page, 'tenancy-notice', 'Earliest last day');
  await openApp(page, await signIn('noor@example.test'), '/home');
  await capture(page, 'tenant-home-before-start', 'Starts');
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, await signIn('hannah@example.test'), '/home');
  await capture(page, 'tenant-home-ending-small', 'Your tenancy ends');
});

test('tenant home of a former tenant', async ({ page }) => {
  const landlord = await registerLandlord();
  const { tenancy, tenant } = await createActiveTenancy(landlord, await createProperty(landlord));
  await landlord.post(`/tenancies/${tenancy.id}/end`, { endDate: '2026-02-28' });
  await openApp(page, tenant, '/home');
  await capture(page, 'tenant-home-former', 'Your tenancy has ended');
});

test('a change of sharer', async ({ page }) => {
  const landlord = await registerLandlord();
  const { tenancy } = await createActiveTenancy(landlord, await createProperty(landlord));
  await openApp(page, landlord, `/tenancies/${tenancy.id}`);
  await pressButton(page, /Change sharers/);
  await pressButton(page, 'Add someone moving in');
  await fillTenant(page, { name: 'Ellis Grant', email: createEmail('ellis') });
  await chooseDate(page, 'New tenancy starts', '2027-03-01');
  await pressButton(page, 'Draft the new tenancy');
  await pressButton(page, 'Do this later');
  await pressButton(page, 'Not now');
  await capture(page, 'tenancy-detail-successor', 'takes over its deposit');
  await pressButton(page, 'Cancel tenancy');
  await capture(page, 'tenancy-cancel', 'Cancel this tenancy?');
});
