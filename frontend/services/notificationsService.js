import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']['Notification']} Notification */

export const fetchNotifications = (params) => api.get('/notifications', params);

/** @returns {Promise<Notification>} */
export const fetchNotification = (notificationId) => api.get(`/notifications/${notificationId}`);

export const fetchUnreadNotificationCount = () => api.get('/notifications/unread-count');

/** @returns {Promise<Notification>} */
export const markNotificationRead = (notificationId) => api.post(`/notifications/${notificationId}/read`);

export const markAllNotificationsRead = () => api.post('/notifications/read-all');

export const fetchNotificationPreferences = () => api.get('/me/notification-preferences');

export const updateNotificationPreference = (changes) => api.patch('/me/notification-preferences', changes);

export const updatePushToken = (pushToken) => api.patch('/me', { pushToken });
