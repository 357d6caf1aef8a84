import { runJobs } from './api';
import { createActiveTenancy, createProperty, registerLandlord } from './factories';
import { STROKES } from './signatures';

/** Return `{landlord, tenancy, tenant}` for a tenancy at £1,300 a month that allows service by email. */
export async function createLet(terms) {
  const landlord = await registerLandlord();
  const property = await createProperty(landlord);
  const { tenancy, tenant } = await createActiveTenancy(landlord, property, {
    allowsEmailService: true,
    ...terms,
  });
  return { landlord, tenancy, tenant };
}

/** Serve a notice for £1,400 from the earliest valid date, and wait for its emails. */
export async function serveNotice(manager, tenancy, serviceMethod = 'email') {
  const { serviceOptions } = await manager.get(`/tenancies/${tenancy.id}/rent-notice-defaults`);
  const option = serviceOptions.find(({ method }) => method === serviceMethod);
  const notice = await manager.post('/rent-notices', {
    tenancyId: tenancy.id,
    proposedRentPence: 140_000,
    effectiveDate: option.earliestEffectiveDate,
    servedDate: option.earliestServedDate,
    serviceMethod,
    typedName: manager.user.name,
    strokes: STROKES,
  });
  await runJobs();
  return notice;
}

export async function enterNewRent(page, rentText) {
  await page.getByRole('textbox', { name: 'New rent' }).fill(rentText);
  await page.getByRole('checkbox', { name: /checked that there has been no increase/ }).click();
}
