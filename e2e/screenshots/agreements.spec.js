import { createDraftTenancy, openSigningSheet, sendAgreement, signThroughApi } from '../support/agreements';
import { expect, openApp, test } from '../support/app';
import { createProperty, registerAgent, signInAsDemo } from '../support/factories';
import { capture, captureError, captureLoading, captureOffline } from '../support/screenshots';
import { drawSignature } from '../support/signatures';

const FIRST_PAGE = /^Page 1 of/;

async function createLetting(propertyDetails) {
  const agent = await registerAgent();
  const property = await createProperty(agent, propertyDetails);
  return { agent, ...(await createDraftTenancy(agent, property, ['Łukasz Żak', 'Siân Ŵyn'])) };
}

test('agreement builder', async ({ page }) => {
  const owner = { name: 'Olive Grant' };
  const agent = await registerAgent();
  const property = await createProperty(agent, { landlordId: (await agent.post('/contacts', owner)).id });
  const { tenancy } = await createDraftTenancy(agent, property);
  await openApp(page, agent, `/tenancies/${tenancy.id}/agreement`);
  await capture(page, 'agreement-builder', 'Use our template');

  await page.getByRole('checkbox', { name: 'Water' }).click();
  await page.getByRole('radio', { name: 'Fixed extra' }).click();
  await page.getByLabel('Amount each month').fill('32');
  await page.getByRole('button', { name: 'Add a clause' }).click();
  await page.getByLabel('Clause 1', { exact: true }).fill('You may use one parking space on the drive.');
  await capture(page, 'agreement-builder-filled');
  await page.getByText('Supported accommodation').scrollIntoViewIfNeeded();
  await capture(page, 'agreement-builder-end');

  await page.getByRole('button', { name: 'Save and review' }).click();
  await capture(page, 'agreement-landlord-address', 'The landlord’s address');
  await page.getByLabel('Address line 1').fill('2 The Grove');
  await page.getByLabel('Town or city').fill('Ilkley');
  await page.getByLabel('Postcode').fill('LS29 9EG');
  await page.getByRole('button', { name: 'Save and continue' }).click();
  await capture(page, 'agreement-review', FIRST_PAGE);
});

test('agreement builder outside England', async ({ page }) => {
  const { agent, tenancy } = await createLetting({ nation: 'wales' });
  await openApp(page, agent, `/tenancies/${tenancy.id}/agreement`);
  await capture(page, 'agreement-builder-own-pdf', 'Use your own agreement');
});

test('agreement signing', async ({ page }) => {
  const { agent, tenancy, tenants } = await createLetting();
  const agreement = await sendAgreement(agent, tenancy);
  await signThroughApi(tenants[0], agreement);
  await openApp(page, tenants[1], '/home');
  await capture(page, 'agreement-tenant-home', 'Read and sign');

  await openSigningSheet(page, 'Siân Ŵyn');
  await drawSignature(page);
  await capture(page, 'agreement-signature');
  await captureOffline(page, 'agreement-signature-offline');
  await page.getByRole('button', { name: 'Close' }).click();
  await capture(page, 'agreement-signing', FIRST_PAGE);
  await page.getByRole('button', { name: 'Decline' }).click();
  await capture(page, 'agreement-decline', 'This makes the agreement void');

  await signThroughApi(tenants[1], agreement);
  await signThroughApi(agent, agreement);
  await openApp(page, tenants[1], `/agreements/${agreement.id}`);
  await capture(page, 'agreement-signed', 'Signed copy');
});

test('agreement declined after an edit', async ({ page }) => {
  const { agent, tenancy, tenants } = await createLetting();
  const agreement = await sendAgreement(agent, tenancy);
  const path = `/agreements/${agreement.id}`;
  await signThroughApi(tenants[0], agreement);
  await agent.patch(path, { extraClauses: ['No candles.'] });
  await agent.post(`${path}/send`);
  await tenants[1].post(`${path}/decline`, { reason: 'We agreed to move in a week later.' });

  await openApp(page, agent, path);
  await capture(page, 'agreement-declined', 'Start a new agreement');
  await page.getByText('Version 1 (replaced)').scrollIntoViewIfNeeded();
  await capture(page, 'agreement-history');
});

test('agreement list and detail', async ({ page }) => {
  const session = await signInAsDemo('agentAdmin');
  await openApp(page, session, '/agreements');
  await capture(page, 'agreement-list', /Victoria Gardens/);
  await page.getByRole('button', { name: /Victoria Gardens/ }).click();
  await capture(page, 'agreement-detail', 'Who signs');
  await page.getByText('Key terms').scrollIntoViewIfNeeded();
  await capture(page, 'agreement-detail-manage');

  await expect(page).toHaveURL(/agreements\/.+/);
  const { pathname } = new URL(page.url());
  const target = { session, screenPath: pathname, apiPath: pathname };
  await captureLoading(page, 'agreement-loading', target);
  await captureError(page, 'agreement-error', target);
  await captureError(page, 'agreement-no-access', target, 403);
  await openApp(page, await registerAgent(), '/agreements');
  await capture(page, 'agreement-list-empty', 'Nothing is waiting to be signed');
});
