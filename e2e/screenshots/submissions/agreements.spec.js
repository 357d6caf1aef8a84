import { createDraftTenancy, openSigningSheet, sendAgreement } from '../../support/agreements';
import { openApp, pressButton, test } from '../../support/app';
import { createProperty, registerAgent, registerLandlord } from '../../support/factories';
import { drawSignature } from '../../support/signatures';
import { captureSubmission, fillAddress, fillField } from '../../support/submissions';

async function openAgreementAsTenant(page) {
  const landlord = await registerLandlord();
  const { tenancy, tenants } = await createDraftTenancy(landlord, await createProperty(landlord));
  await openApp(page, tenants[0], `/agreements/${(await sendAgreement(landlord, tenancy)).id}`);
}

test('drafting and sending an agreement', async ({ page }) => {
  const landlord = await registerLandlord();
  const { tenancy } = await createDraftTenancy(landlord, await createProperty(landlord));
  await openApp(page, landlord, `/tenancies/${tenancy.id}/agreement`);
  await pressButton(page, 'Add a clause');
  await fillField(page, 'Clause 1', 'You may use one parking space on the drive.');
  await captureSubmission(page, 'agreement-draft', ['Save and review'], /^Page 1 of/);
  await captureSubmission(page, 'agreement-send', ['Send for signing'], 'Who signs');
});

test('adding the landlord’s address', async ({ page }) => {
  const agent = await registerAgent();
  const owner = await agent.post('/contacts', { name: 'Olive Grant' });
  const { tenancy } = await createDraftTenancy(agent, await createProperty(agent, { landlordId: owner.id }));
  await openApp(page, agent, `/tenancies/${tenancy.id}/agreement`);
  await pressButton(page, 'Save and review');
  await fillAddress(page);
  await captureSubmission(page, 'landlord-address', ['Save and continue'], /^Page 1 of/);
});

test('signing an agreement', async ({ page }) => {
  await openAgreementAsTenant(page);
  await openSigningSheet(page, 'Siân Ŵyn');
  await drawSignature(page);
  await captureSubmission(page, 'agreement-sign', ['Agree and sign'], '1 of 2 signed');
});

test('declining an agreement', async ({ page }) => {
  await openAgreementAsTenant(page);
  await pressButton(page, 'Read and sign');
  await pressButton(page, 'Decline');
  await fillField(page, 'Reason', 'We agreed to move in a week later.');
  await captureSubmission(page, 'agreement-decline', ['Decline to sign'], 'Who signs');
});
