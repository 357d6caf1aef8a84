import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']['Inspection']} Inspection */

export const INSPECTIONS_PATH = '/inspections';

export const fetchInspections = (params) => api.get(INSPECTIONS_PATH, params);

export const fetchBaselines = (params) => api.get('/inspection-baselines', params);

/** @returns {Promise<Inspection>} */
export const fetchInspection = (inspectionId) => api.get(`${INSPECTIONS_PATH}/${inspectionId}`);

export const discardInspection = (inspectionId) => api.delete(`${INSPECTIONS_PATH}/${inspectionId}`);

export const shareReport = (inspectionId, body) =>
  api.post(`${INSPECTIONS_PATH}/${inspectionId}/share`, body);

export const createComment = (inspectionId, body) =>
  api.post(`${INSPECTIONS_PATH}/${inspectionId}/comments`, body);

export const raiseRepair = (inspectionId, itemId) =>
  api.post(`${INSPECTIONS_PATH}/${inspectionId}/items/${itemId}/repair`, {});
