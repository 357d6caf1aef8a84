import { randomUUID } from 'expo-crypto';

import { api } from './apiClient';
import { ApiError } from './ApiError';

/** @typedef {import('./schema').components['schemas']['Reference']} Reference */

const PAYMENT_TIMEOUT_MS = 45_000;

/** @returns {Promise<import('./schema').components['schemas']['ReferenceCatalog']>} */
export const fetchReferenceProducts = () => api.get('/reference-products');

export const fetchReferences = (params) => api.get('/references', params);

/** @returns {Promise<Reference>} */
export const fetchReference = (referenceId) => api.get(`/references/${referenceId}`);

/** @returns {Promise<Reference>} */
export const createReference = (body) => api.post('/references', body);

/** @returns {Promise<Reference>} */
export const createExternalReference = (body) => api.post('/references/external', body);

export const deleteReference = (referenceId) => api.delete(`/references/${referenceId}`);

/** @returns {Promise<Reference>} */
export const refundReference = (referenceId) => api.post(`/references/${referenceId}/refund`);

/**
 * An explicit key keeps `card` out of the client's map of unconfirmed requests. A repeat with another key
 * is safe, because the server charges a reference at most once.
 *
 * @returns {Promise<Reference>}
 */
export async function payForReference(referenceId, card) {
  const config = { idempotencyKey: randomUUID(), timeout: PAYMENT_TIMEOUT_MS };
  try {
    return await api.post(`/references/${referenceId}/pay`, { card }, config);
  } catch (error) {
    if (!error.isTransient || error.code === 'referencingUnavailable') throw error;
    throw new ApiError({ status: error.status, code: 'paymentUnconfirmed', message: error.message });
  }
}
