import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']['Offering']} Offering */
/** @typedef {import('./schema').components['schemas']['Order']} Order */
/** @typedef {import('./schema').components['schemas']['Supplier']} Supplier */

/** @returns {Promise<Supplier>} */
export const fetchSupplier = () => api.get('/supplier');

/** @returns {Promise<Supplier>} */
export const updateSupplier = (changes) => api.patch('/supplier', changes);

export const fetchOwnSuppliers = (params) => api.get('/suppliers', params);

export const withdrawApproval = (supplierId) => api.delete(`/suppliers/${supplierId}/approval`);

export const fetchOfferings = (params) => api.get('/offerings', params);

/** @returns {Promise<Offering>} */
export const saveOffering = ({ id, ...values }) =>
  id ? api.patch(`/offerings/${id}`, values) : api.post('/offerings', values);

export const fetchOrders = (params) => api.get('/orders', params);

/** @returns {Promise<Order>} */
export const fetchOrder = (orderId) => api.get(`/orders/${orderId}`);

/** @returns {Promise<Order>} */
export const createOrder = (body) => api.post('/orders', body);

/**
 * @param {Order['allowedActions'][number]} action
 * @returns {Promise<Order>}
 */
export function sendOrderAction(orderId, action, body) {
  const actionPath = action.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  return api.post(`/orders/${orderId}/${actionPath}`, body);
}

export const fetchVisits = (params) => api.get('/visits', params);
