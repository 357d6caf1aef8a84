import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']['EvidencePack']} EvidencePack */

/** @returns {Promise<EvidencePack>} */
export const createEvidencePack = (tenancyId) => api.post('/evidence-packs', { tenancyId });

/** @returns {Promise<EvidencePack>} */
export const fetchEvidencePack = (packId) => api.get(`/evidence-packs/${packId}`);
