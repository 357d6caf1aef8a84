import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']['MaintenanceRequest']} MaintenanceRequest */
/** @typedef {import('./schema').components['schemas']['MaintenanceHome']} MaintenanceHome */

export const REPAIRS_PATH = '/maintenance-requests';

export const fetchRepairs = (params) => api.get(REPAIRS_PATH, params);

/** @returns {Promise<MaintenanceRequest>} */
export const fetchRepair = (requestId) => api.get(`${REPAIRS_PATH}/${requestId}`);

export const fetchAssignees = (requestId) =>
  api.get(`${REPAIRS_PATH}/${requestId}/assignees`, { limit: 100 });

export const updateRepair = (requestId, changes) => api.patch(`${REPAIRS_PATH}/${requestId}`, changes);

/** @param {'acknowledge' | 'start' | 'resolve' | 'confirm' | 'close' | 'reopen' | 'share'} action */
export const postRepairAction = (requestId, action, body) =>
  api.post(`${REPAIRS_PATH}/${requestId}/${action}`, body);

/**
 * Return the tenant's homes, or the last stored copy if the server cannot be reached. The copy is kept
 * outside the query cache, which expires: an emergency number must be there after weeks without use.
 *
 * @returns {Promise<MaintenanceHome[]>}
 */
export async function fetchReportableHomes(scopeKey) {
  // Sign-out removes every key with the query cache's prefix.
  const key = `queryCache/${scopeKey}/maintenanceHomes`;
  try {
    const { items } = await api.get('/maintenance-homes');
    // Without the copy, the query cache still holds `items`.
    await AsyncStorage.setItem(key, JSON.stringify(items)).catch(() => {});
    return items;
  } catch (error) {
    const storedJson = error.isTransient && (await AsyncStorage.getItem(key));
    if (!storedJson) throw error;
    return JSON.parse(storedJson);
  }
}
