import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PrivacyContact']>} */
export const fetchPrivacyContact = () => api.get('/privacy-contact');

/** @returns {Promise<Schemas['DataExportPage']>} */
export const fetchExports = () => api.get('/me/exports');

/** @returns {Promise<Schemas['DataExport']>} */
export const createExport = () => api.post('/me/exports');

/** @returns {Promise<Schemas['DeletionPreview']>} */
export const fetchDeletionPreview = () => api.get('/me/deletion-preview');

/** @returns {Promise<Schemas['Erasure']>} */
export const requestDeletion = () => api.post('/me/deletion-request');

/** @returns {Promise<Schemas['Erasure']>} */
export const eraseContact = (contactId) => api.post(`/contacts/${contactId}/erasure`);

/** @returns {Promise<Schemas['Erasure']>} */
export const eraseApplicant = (referenceId) => api.post(`/references/${referenceId}/erasure`);

/** @returns {Promise<Schemas['DataExport']>} */
export const fetchExport = (exportId) => api.get(`/me/exports/${exportId}`);
