import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CertificatePage']>} */
export const fetchCertificates = (params) => api.get('/certificates', params);

/** @returns {Promise<Schemas['PropertyCertificatePage']>} */
export const fetchPropertyCertificates = (propertyId) => api.get(`/properties/${propertyId}/certificates`);

/** @returns {Promise<Schemas['PropertyCertificate']>} */
export const createCertificate = (propertyId, body) =>
  api.post(`/properties/${propertyId}/certificates`, body);

/** @returns {Promise<Schemas['MoveInChecklist']>} */
export const fetchMoveInChecklist = (tenancyId) => api.get(`/tenancies/${tenancyId}/move-in`);

/** @returns {Promise<Schemas['MoveInChecklist']>} */
export const updateMoveInChecklist = (tenancyId, changes) =>
  api.patch(`/tenancies/${tenancyId}/move-in`, changes);

/** @returns {Promise<Schemas['MoveInChecklist']>} */
export const sendCertificate = (tenancyId, kind) =>
  api.post(`/tenancies/${tenancyId}/move-in/send-certificate`, { kind });

/** @returns {Promise<Schemas['DepositProtection']>} */
export const fetchDepositProtection = (tenancyId) => api.get(`/tenancies/${tenancyId}/deposit-protection`);
