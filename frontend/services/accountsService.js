import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['User']>} */
export const updateProfile = (changes) => api.patch('/me', changes);

/** @returns {Promise<Schemas['User']>} */
export const addMembership = (registration) => api.post('/me/memberships', registration);

/** @returns {Promise<Schemas['User']>} */
export const activateMembership = (membershipId) => api.post(`/me/memberships/${membershipId}/activate`);

/** @returns {Promise<Schemas['Agency']>} */
export const fetchAgency = () => api.get('/agency');

export const updateAgency = (changes) => api.patch('/agency', changes);

/** @returns {Promise<Schemas['StaffMemberPage']>} */
export const fetchStaff = (params) => api.get('/agency/staff', params);

export const changeStaffRole = ({ userId, role }) => api.patch(`/agency/staff/${userId}`, { role });

export const removeStaff = (userId) => api.delete(`/agency/staff/${userId}`);
