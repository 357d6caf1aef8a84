import { api } from './apiClient';

/** @returns {Promise<import('./schema').components['schemas']['ContactPage']>} */
export const fetchContacts = (params) => api.get('/contacts', params);

/** @returns {Promise<import('./schema').components['schemas']['Contact']>} */
export const fetchContact = (contactId) => api.get(`/contacts/${contactId}`);

/** @returns {Promise<import('./schema').components['schemas']['Contact']>} */
export const createContact = (details) => api.post('/contacts', details);

export const updateContact = ({ id, ...changes }) => api.patch(`/contacts/${id}`, changes);
