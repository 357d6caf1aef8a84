import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['RentNoticeListItemPage']>} */
export const fetchRentNotices = (params) => api.get('/rent-notices', params);

/** @returns {Promise<Schemas['RentNotice']>} */
export const fetchRentNotice = (noticeId) => api.get(`/rent-notices/${noticeId}`);

/** @returns {Promise<Schemas['RentNoticeAssessment']>} */
export const validateRentNotice = (proposal) => api.post('/rent-notices/validate', proposal);

/** @returns {Promise<Schemas['RentNoticePreview']>} */
export const previewRentNotice = (proposal) => api.post('/rent-notices/preview', proposal);

/** @param {Schemas['RentNoticeCreate']} notice */
export const serveRentNotice = (notice) => api.post('/rent-notices', notice);

/** @param {'accept'|'challenge'|'withdraw'|'record-challenge'|'record-outcome'} action */
export const postRentNoticeAction = (noticeId, action, body) =>
  api.post(`/rent-notices/${noticeId}/${action}`, body);

/** @returns {Promise<Schemas['RentNoticeDefaults']>} */
export const fetchRentNoticeDefaults = (tenancyId) => api.get(`/tenancies/${tenancyId}/rent-notice-defaults`);

/** @returns {Promise<Schemas['RentHistory']>} */
export const fetchRentHistory = (tenancyId) => api.get(`/tenancies/${tenancyId}/rent-history`);

/** @param {Schemas['RentChangeCreate']} change */
export const recordRentChange = (tenancyId, change) =>
  api.post(`/tenancies/${tenancyId}/change-rent`, change);

export const cancelRentChange = (tenancyId) => api.post(`/tenancies/${tenancyId}/cancel-rent-change`);
