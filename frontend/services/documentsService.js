import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']['Document']} Document */

/** @returns {Promise<import('./schema').components['schemas']['DocumentPage']>} */
export const fetchDocuments = (params) => api.get('/documents', params);

/** @returns {Promise<Document>} */
export const fetchDocument = (documentId) => api.get(`/documents/${documentId}`);

/** @returns {Promise<Document>} */
export const createDocument = (body, config) => api.post('/documents', body, config);

/** @returns {Promise<Document>} */
export const updateDocument = (documentId, changes) => api.patch(`/documents/${documentId}`, changes);

export const deleteDocument = (documentId) => api.delete(`/documents/${documentId}`);
