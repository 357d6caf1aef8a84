import { formatAddress } from '../utils/addresses';
import { api } from './apiClient';

const MAX_SEARCH_LENGTH = 100;

/** @typedef {import('./schema').components['schemas']['Property']} Property */

/** @returns {Promise<import('./schema').components['schemas']['PropertySummaryPage']>} */
export const fetchProperties = (params) => api.get('/properties', params);

/** Resolves to whether the caller has an unarchived property at exactly `address`. */
export async function hasPropertyAt(address) {
  const search = `${address.postcode} ${address.address1}`.slice(0, MAX_SEARCH_LENGTH);
  const { items } = await fetchProperties({ search });
  const toKey = (candidate) => formatAddress({ ...candidate, town: null }).toLowerCase();
  return items.some((property) => toKey(property) === toKey(address));
}

/** @returns {Promise<Property>} */
export const fetchProperty = (propertyId) => api.get(`/properties/${propertyId}`);

/** @returns {Promise<Property>} */
export const createProperty = (address) => api.post('/properties', address);

/** @returns {Promise<Property>} */
export const updateProperty = ({ propertyId, ...changes }) => api.patch(`/properties/${propertyId}`, changes);

/** @returns {Promise<Property>} */
export const activateProperty = (propertyId) => api.post(`/properties/${propertyId}/activate`);

/** @returns {Promise<Property>} */
export const archiveProperty = (propertyId) => api.post(`/properties/${propertyId}/archive`);

/** @returns {Promise<Property>} */
export const restoreProperty = (propertyId) => api.post(`/properties/${propertyId}/restore`);

export const discardDraftProperty = (propertyId) => api.delete(`/properties/${propertyId}`);
