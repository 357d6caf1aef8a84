import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TenancySummaryPage']>} */
export function fetchTenancies(params) {
  return api.get('/tenancies', params);
}

/** @returns {Promise<Schemas['Tenancy']>} */
export function fetchTenancy(tenancyId) {
  return api.get(`/tenancies/${tenancyId}`);
}

/** @returns {Promise<Schemas['AuditEventPage']>} */
export function fetchTenancyEvents(tenancyId, params) {
  return api.get(`/tenancies/${tenancyId}/events`, params);
}

/** @returns {Promise<Schemas['DepositCap']>} */
export function fetchDepositCap(params) {
  return api.get('/deposit-cap', params);
}

/** @param {Schemas['TenancyCreate']} body */
export function createTenancy(body) {
  return api.post('/tenancies', body);
}

/** @param {Schemas['TenancyUpdate']} changes */
export function updateTenancy(tenancyId, changes) {
  return api.patch(`/tenancies/${tenancyId}`, changes);
}

/**
 * @param {'invites' | 'cancel' | 'give-notice' | 'end' | 'withdraw-end' | 'correct' | 'successors' | 'agreement-file'} action
 * @returns {Promise<Schemas['Tenancy']>}
 */
export function postTenancyAction(tenancyId, action, body) {
  return api.post(`/tenancies/${tenancyId}/${action}`, body);
}

/** @param {Schemas['TenantCorrection']} changes */
export function correctTenant(tenancyId, contactId, changes) {
  return api.patch(`/tenancies/${tenancyId}/tenants/${contactId}`, changes);
}

export function resendTenantInvite(tenancyId, contactId) {
  return api.post(`/tenancies/${tenancyId}/tenants/${contactId}/invite`);
}
