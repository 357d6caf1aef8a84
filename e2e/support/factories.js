import { anonymousClient, createEmail, readInviteToken, signIn } from './api';
import { expect } from './app';

const LANDLORD_ADDRESS = { address1: '4 Mill Lane', town: 'Leeds', postcode: 'LS6 2AB' };

export async function registerLandlord({ name = 'Lena Marsh' } = {}) {
  const landlord = await signIn(createEmail('landlord'), { name, role: 'landlord' });
  await landlord.patch('/me', { address: LANDLORD_ADDRESS });
  return landlord;
}

export function registerAgent({ name = 'Amir Shah', agencyName = 'Harbour Lettings' } = {}) {
  return signIn(createEmail('agent'), { name, role: 'agentAdmin', agencyName });
}

/** Sign in as `email` and accept the invite that `sendInvite` causes. Return the session. */
export async function acceptInvite({ email, name }, sendInvite) {
  const inviteToken = await readInviteToken(email, sendInvite);
  const session = await signIn(email, { name });
  await session.post(`/invites/${inviteToken}/accept`);
  return { ...session, user: await session.get('/me') };
}

/** Return the session of a new user whom `inviter` invited. `invite` holds more `POST /invites` fields. */
export function inviteMember(inviter, { name = 'Sam Okafor', email = createEmail('member'), ...invite }) {
  return acceptInvite({ email, name }, () => inviter.post('/invites', { email, ...invite }));
}

/** Return an active property. An agent's property gets a new owner unless `details.landlordId` is given. */
export async function createProperty(manager, { address1 = '12 Albion Street', ...details } = {}) {
  const { id } = await manager.post('/properties', { address1, town: 'Leeds', postcode: 'LS1 4AP' });
  const needsOwner = manager.user.role !== 'landlord' && !details.landlordId;
  const owner =
    needsOwner && (await manager.post('/contacts', { name: 'Olive Grant', address: LANDLORD_ADDRESS }));
  await manager.patch(`/properties/${id}`, {
    type: 'house',
    bedrooms: 3,
    isHmo: false,
    hasGas: false,
    ...(owner && { landlordId: owner.id }),
    ...details,
  });
  return manager.post(`/properties/${id}/activate`);
}

/** Return `{tenancy, tenant}`: an already signed, active tenancy and the session of its only tenant. */
export async function createActiveTenancy(manager, property, { tenantName = 'Tia Novak', ...terms } = {}) {
  const tenantDetails = { name: tenantName, email: createEmail('tenant') };
  const tenancy = await manager.post('/tenancies', {
    propertyId: property.id,
    tenants: [tenantDetails],
    startDate: '2024-03-01',
    rentPence: 130_000,
    rentPeriod: 'monthly',
    depositPence: 150_000,
    isAlreadySigned: true,
    ...terms,
  });
  const tenant = await acceptInvite(tenantDetails, () => manager.post(`/tenancies/${tenancy.id}/invites`));
  return { tenancy, tenant };
}

/** Return the session of the first demo account with `role`. Demo data exists only in screenshot runs. */
export async function signInAsDemo(role) {
  const { items } = await anonymousClient.get('/dev/demo-accounts');
  const { email } = items.find((account) => account.role === role);
  let session;
  // Another worker's sign-in to the same account replaces this one's code.
  await expect(async () => {
    session = await signIn(email);
  }).toPass({ timeout: 60_000 });
  return session;
}
