import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PropertyManagement']>} */
export const fetchPropertyManagement = (propertyId) => api.get(`/properties/${propertyId}/management`);

export const endAppointment = (propertyId) => api.post(`/properties/${propertyId}/end-appointment`);

export const removeOwnerAccess = (propertyId) => api.post(`/properties/${propertyId}/remove-owner-access`);

/** @returns {Promise<Schemas['AppointmentPage']>} */
export const fetchAppointments = (params) => api.get('/appointments', params);

/** @returns {Promise<Schemas['Appointment']>} */
export const fetchAppointment = (appointmentId) => api.get(`/appointments/${appointmentId}`);

/** @param {Schemas['AppointmentCreate']} request */
export const requestAppointment = (request) => api.post('/appointments', request);

/** `action` is accept, decline or withdraw. */
export const resolveAppointment = ({ id, action }) => api.post(`/appointments/${id}/${action}`);
