import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']['User']} User */

export const requestSignInCode = (email) => api.post('/auth/request-code', { email });

/** @returns {Promise<{token: string, user: User}>} */
export const verifySignInCode = (body) => api.post('/auth/verify', body);

export const revokeSession = () => api.post('/auth/sign-out');

/** @returns {Promise<User>} */
export const fetchCurrentUser = () => api.get('/me');
