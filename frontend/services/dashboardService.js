import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Dashboard']>} */
export const fetchDashboard = () => api.get('/dashboard');

/** @returns {Promise<Schemas['TaskPage']>} */
export const fetchTasks = (params) => api.get('/tasks', params);
