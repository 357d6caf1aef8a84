import { createDraftTenancy, openSigningSheet, sendAgreement, signThroughApp } from './support/agreements';
import { expect, openApp, test } from './support/app';
import { createProperty, registerAgent, registerLandlord } from './support/factories';
import { drawSignature, getSignaturePad } from './support/signatures';

async function createSentAgreement() {
  const landlord = await registerLandlord();
  const { tenancy, tenants } = await createDraftTenancy(landlord, await createProperty(landlord));
  return { landlord, tenant: tenants[0], tenancy, agreement: await sendAgreement(landlord, tenancy) };
}

test('acceptance check 8: two signers sign, and the tenancy becomes active', async ({ page }) => {
  const { landlord, tenant, tenancy, agreement } = await createSentAgreement();

  await openApp(page, tenant, '/home');
  await signThroughApp(page, 'Siân Ŵyn');
  await expect(page.getByText('1 of 2 signed').filter({ visible: true })).toBeVisible();
  await openApp(page, landlord, `/agreements/${agreement.id}`);
  await signThroughApp(page, 'Lena Marsh');

  await expect(page.getByText(/^Signed by everyone on/)).toBeVisible();
  await page.getByRole('button', { name: 'Open the tenancy' }).click();
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  expect((await landlord.get(`/agreements/${agreement.id}`)).status).toBe('signed');
  expect((await landlord.get(`/tenancies/${tenancy.id}`)).status).toBe('active');
});

test('a single dot is refused, and the typed name is kept', async ({ page }) => {
  const { tenant, agreement } = await createSentAgreement();
  await openApp(page, tenant, `/agreements/${agreement.id}`);
  await openSigningSheet(page, 'Siân Ŵyn');

  await getSignaturePad(page).click();
  await page.getByRole('button', { name: 'Agree and sign' }).click();

  await expect(page.getByText('A dot isn’t enough. Draw your full signature.')).toBeVisible();
  await expect(page.getByLabel('Your full name')).toHaveValue('Siân Ŵyn');
});

test('a version that replaced the one on screen is not signed unread', async ({ page }) => {
  const { landlord, tenant, agreement } = await createSentAgreement();
  await openApp(page, tenant, `/agreements/${agreement.id}`);
  await openSigningSheet(page, 'Siân Ŵyn');
  await drawSignature(page);

  await page.route('**/sign', async (route) => {
    await landlord.patch(`/agreements/${agreement.id}`, { extraClauses: ['No candles.'] });
    await landlord.post(`/agreements/${agreement.id}/send`);
    await route.continue();
  });
  await page.getByRole('button', { name: 'Agree and sign' }).click();

  await expect(page.getByLabel('Your full name')).toBeHidden();
  await expect(page.getByText('The agreement changed while you were reading it')).toBeVisible();
  expect((await tenant.get(`/agreements/${agreement.id}`)).status).toBe('sent');
});

test('an agent is asked for the owner’s address, and the draft is then saved', async ({ page }) => {
  const agent = await registerAgent();
  const owner = await agent.post('/contacts', { name: 'Olive Grant' });
  const { tenancy } = await createDraftTenancy(agent, await createProperty(agent, { landlordId: owner.id }));
  await openApp(page, agent, `/tenancies/${tenancy.id}/agreement`);

  await page.getByRole('button', { name: 'Save and review' }).click();
  await page.getByLabel('Address line 1').fill('2 The Grove');
  await page.getByLabel('Town or city').fill('Ilkley');
  await page.getByLabel('Postcode').fill('ls299eg');
  await page.getByRole('button', { name: 'Save and continue' }).click();

  await expect(page.getByRole('button', { name: 'Send for signing' })).toBeEnabled();
  expect((await agent.get(`/contacts/${owner.id}`)).address.postcode).toBe('LS29 9EG');
});
