import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']['Import']} PortfolioImport */

export const fetchImports = (params) => api.get('/imports', params);

/** @returns {Promise<PortfolioImport>} */
export const fetchImport = (importId) => api.get(`/imports/${importId}`);

/** @returns {Promise<PortfolioImport>} */
export const chooseColumn = ({ importId, ...choice }) => api.patch(`/imports/${importId}`, choice);

/** @returns {Promise<PortfolioImport>} */
export const chooseDefaultLandlord = ({ importId, landlordId }) =>
  api.post(`/imports/${importId}/default-landlord`, { landlordId });

/** @returns {Promise<PortfolioImport>} */
export const confirmImport = (importId) => api.post(`/imports/${importId}/confirm`);

/**
 * @param {{importId: string, role: 'tenant' | 'landlord'}} request
 * @returns {Promise<PortfolioImport>}
 */
export const inviteImported = ({ importId, role }) => api.post(`/imports/${importId}/invite-${role}s`);
