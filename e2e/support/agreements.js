import { createEmail, runJobs } from './api';
import { acceptInvite } from './factories';
import { STROKES, drawSignature } from './signatures';

/** Return `{tenancy, tenants}`: a draft that starts today, and the sessions of its tenants. */
export async function createDraftTenancy(manager, property, tenantNames = ['Siân Ŵyn']) {
  const people = tenantNames.map((name) => ({ name, email: createEmail('tenant') }));
  const tenancy = await manager.post('/tenancies', {
    propertyId: property.id,
    tenants: people,
    startDate: new Date().toISOString().slice(0, 10),
    rentPence: 130_000,
    rentPeriod: 'monthly',
    depositPence: 150_000,
  });
  const tenants = [];
  for (const [index, person] of people.entries()) {
    const invitePath = `/tenancies/${tenancy.id}/tenants/${tenancy.tenantIds[index]}/invite`;
    tenants.push(await acceptInvite(person, () => manager.post(invitePath)));
  }
  return { tenancy, tenants };
}

export async function sendAgreement(manager, tenancy, options) {
  const { id } = await manager.post('/agreements', { tenancyId: tenancy.id, ...options });
  await runJobs();
  return manager.post(`/agreements/${id}/send`);
}

export function signThroughApi(signer, { id, pdfSha256 }) {
  return signer.post(`/agreements/${id}/sign`, { typedName: signer.user.name, strokes: STROKES, pdfSha256 });
}

/** From a screen that offers "Read and sign", open the signing sheet and type `name`. */
export async function openSigningSheet(page, name) {
  await page.getByRole('button', { name: 'Read and sign' }).click();
  await page.getByRole('button', { name: 'Continue to sign' }).click();
  await page.getByLabel('Your full name').fill(name);
}

export async function signThroughApp(page, name) {
  await openSigningSheet(page, name);
  await drawSignature(page);
  await page.getByRole('button', { name: 'Agree and sign' }).click();
  await page.getByRole('heading', { name: 'Who signs' }).waitFor();
}
