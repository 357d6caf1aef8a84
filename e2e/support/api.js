import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

/** Return `{status, body}`. `body` is parsed if it is JSON, and is a Buffer otherwise. */
async function sendRequest(token, method, path, body) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(process.env.E2E_API_URL + path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJsonBody = bytes.length > 0 && response.headers.get('Content-Type')?.includes('json');
  return { status: response.status, body: hasJsonBody ? JSON.parse(bytes) : bytes };
}

/** `get`, `post`, `put`, `patch` and `delete` return the body and throw on an error status; `send` does not. */
function createClient(token) {
  const send = (method, path, body) => sendRequest(token, method, path, body);
  const createMethod = (method) => async (path, body) => {
    const response = await send(method, path, body);
    if (response.status >= 400) {
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  };
  return {
    send,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export const anonymousClient = createClient(null);

export function createEmail(prefix) {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.test`;
}

/** Run the periodic tasks and wait until no job is due or running. */
export const runJobs = () => anonymousClient.post('/dev/jobs/run');

/** Move the server's clock; null resets it. Only tests in `e2e/clock/` may call this. */
export const setClock = (now) => anonymousClient.put('/dev/clock', { now });

/** Return the mail of `email`, newest first. */
export async function readMail(email) {
  return (await anonymousClient.get(`/dev/mail?to=${encodeURIComponent(email)}`)).items;
}

async function findMailMatches(email, pattern) {
  return (await readMail(email)).map(({ text }) => text.match(pattern)?.[1]).filter(Boolean);
}

/** Run `action`, wait for the mail to `email` that it causes, and return the first group of `pattern`. */
async function readNextMailMatch(email, pattern, action) {
  // The inbox lists only its newest messages, so their count stops growing.
  const previousMatches = await findMailMatches(email, pattern);
  await action();
  await expect
    .poll(
      async () => {
        const matches = await findMailMatches(email, pattern);
        return matches.length > previousMatches.length || matches[0] !== previousMatches[0];
      },
      { intervals: [50], timeout: 30_000 },
    )
    .toBe(true);
  return (await findMailMatches(email, pattern))[0];
}

export const readSignInCode = (email, action) =>
  readNextMailMatch(email, /(?:^|\s)(\d{6})(?:\s|\.|$)/, action);

export const readInviteToken = (email, action) => readNextMailMatch(email, /\/invites\/([\w-]+)/, action);

/** Return a session: `{token, user, email}` with the client's methods. */
export async function signIn(email, registration = {}) {
  const code = await readSignInCode(email, () => anonymousClient.post('/auth/request-code', { email }));
  const { token, user } = await anonymousClient.post('/auth/verify', { email, code, ...registration });
  return { ...createClient(token), token, user, email };
}
