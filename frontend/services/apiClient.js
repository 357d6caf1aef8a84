import axios, { create, isAxiosError, isCancel } from 'axios';
import { randomUUID } from 'expo-crypto';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

/** Idempotency keys of POST requests whose outcome is unknown, by path and body. */
const unconfirmedKeys = new Map();
let activeSession = null;

/** Set the server's address. Tests pass an axios `adapter` in place of the network. */
export function configureApiClient({ apiUrl, adapter = axios.defaults.adapter }) {
  httpClient.defaults.baseURL = apiUrl;
  httpClient.defaults.adapter = adapter;
}

/** @param {{token: string, onUnauthorized: () => void} | null} session */
export function setApiSession(session) {
  activeSession = session;
  unconfirmedKeys.clear();
}

export function getSessionToken() {
  return activeSession?.token ?? null;
}

/** Return the absolute URL of `path`, for a request that axios does not send. */
export function getApiUrl(path = '') {
  return httpClient.getUri({ url: path });
}

export function getAuthorizationHeaders() {
  return activeSession ? { Authorization: `Bearer ${activeSession.token}` } : {};
}

function createApiError({ response, code, message }) {
  if (!response) {
    return new ApiError({ status: null, code: code === 'ETIMEDOUT' ? 'timeout' : 'networkError', message });
  }
  return new ApiError({
    code: 'unexpectedResponse',
    message,
    ...response.data?.error,
    status: response.status,
  });
}

async function sendRequest(config) {
  const requestSession = activeSession;
  try {
    const headers = { ...getAuthorizationHeaders(), ...config.headers };
    const response = await httpClient.request({ ...config, headers });
    return response.data;
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    // A late 401 for an earlier session must not end the current one.
    if (error.response?.status === 401 && requestSession === activeSession) activeSession?.onUnauthorized();
    throw createApiError(error);
  }
}

function sendPost(url, data, { idempotencyKey, ...config }) {
  const headers = idempotencyKey ? { ...config.headers, 'Idempotency-Key': idempotencyKey } : config.headers;
  return sendRequest({ ...config, method: 'post', url, data, headers });
}

/** POST with a generated key, which a repeat of the same request reuses until the outcome is known. */
async function sendPostOnce(url, data, config) {
  const signature = JSON.stringify([url, data]);
  const idempotencyKey = unconfirmedKeys.get(signature) ?? randomUUID();
  unconfirmedKeys.set(signature, idempotencyKey);
  try {
    const result = await sendPost(url, data, { ...config, idempotencyKey });
    unconfirmedKeys.delete(signature);
    return result;
  } catch (error) {
    if (!error.isTransient) unconfirmedKeys.delete(signature);
    throw error;
  }
}

/** Each method resolves to the response body or rejects with an `ApiError`. `config` is axios's. */
export const api = {
  get: (url, params, config) => sendRequest({ ...config, method: 'get', url, params }),
  post(url, data, config = {}) {
    const needsKey = activeSession && !config.idempotencyKey && !(data instanceof FormData);
    return needsKey ? sendPostOnce(url, data, config) : sendPost(url, data, config);
  },
  put: (url, data, config) => sendRequest({ ...config, method: 'put', url, data }),
  patch: (url, data, config) => sendRequest({ ...config, method: 'patch', url, data }),
  delete: (url, config) => sendRequest({ ...config, method: 'delete', url }),
};
