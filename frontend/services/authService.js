import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']['CurrentUser']} CurrentUser */

export const requestSignInCode = (email) => api.post('/auth/request-code', { email });

/** @returns {Promise<{token: string, user: CurrentUser}>} */
export const verifySignInCode = (body) => api.post('/auth/verify', body);

export const revokeSession = () => api.post('/auth/sign-out');

/** @returns {Promise<CurrentUser>} */
export const fetchCurrentUser = () => api.get('/me');
