import { AxiosError } from 'axios';

import { configureApiClient } from '../../frontend/services/apiClient';

const TEST_API_URL = 'https://api.example.test';

let handlers = {};
let requests = [];

/** Return a handler that answers with the API's error body. */
export function failWith(status, code = 'failed', details = {}) {
  return (request) => {
    const data = { error: { code, message: `${request.route} failed`, details } };
    throw new AxiosError(data.error.message, undefined, undefined, undefined, { status, data });
  };
}

/** A handler for a request that gets no response. */
export function failWithNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

async function handleRequest(config) {
  const route = `${config.method.toUpperCase()} ${config.url}`;
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const request = { route, params: config.params, body, headers: config.headers };
  requests.push(request);
  const handler = route in handlers ? handlers[route] : failWith(404, 'routeNotMocked');
  const data = typeof handler === 'function' ? await handler(request) : handler;
  return { status: 200, data, headers: {}, config };
}

/**
 * Answer requests from `newHandlers`, such as `{'GET /me': user}`, in addition to earlier ones. A value is
 * a response body or a function of `{params, body, headers}`. Other routes answer 404.
 */
export function mockApi(newHandlers = {}) {
  handlers = { ...handlers, ...newHandlers };
  configureApiClient({ apiUrl: TEST_API_URL, adapter: handleRequest });
}

/** Return the requests sent to `route`, such as `POST /invites`, oldest first. */
export function getRequests(route) {
  return requests.filter((request) => request.route === route);
}

/** Return the route of every request, oldest first. */
export function getRequestedRoutes() {
  return requests.map(({ route }) => route);
}

export function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

beforeEach(() => {
  handlers = {};
  requests = [];
});
