import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AgreementSummaryPage']>} */
export function fetchAgreements(params) {
  return api.get('/agreements', params);
}

/** @returns {Promise<Schemas['Agreement']>} */
export function fetchAgreement(agreementId) {
  return api.get(`/agreements/${agreementId}`);
}

/** @param {Schemas['AgreementCreate']} body */
export function createAgreement(body) {
  return api.post('/agreements', body);
}

/** @param {Schemas['AgreementOptions']} options */
export function updateAgreement(agreementId, options) {
  return api.patch(`/agreements/${agreementId}`, options);
}

/** @param {'send' | 'remind' | 'reassign' | 'void' | 'sign' | 'decline'} action */
export function postAgreementAction(agreementId, action, body) {
  return api.post(`/agreements/${agreementId}/${action}`, body);
}
