import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

const getTokenPath = (token) => `/invites/${encodeURIComponent(token)}`;

/** @returns {Promise<Schemas['InvitePage']>} */
export const fetchInvites = (params) => api.get('/invites', params);

/** @param {Schemas['InviteCreate']} invite */
export const createInvite = (invite) => api.post('/invites', invite);

export const resendInvite = (inviteId) => api.post(`/invites/${inviteId}/resend`);

export const revokeInvite = (inviteId) => api.post(`/invites/${inviteId}/revoke`);

/** @returns {Promise<Schemas['InvitePreview']>} */
export const fetchInvitePreview = (token) => api.get(`${getTokenPath(token)}/preview`);

/**
 * Accept the invite and return the user in their new role. `sessionToken` is for a session that the
 * API client does not hold yet.
 *
 * @returns {Promise<Schemas['User']>}
 */
export async function acceptInvite(token, sessionToken) {
  const config = sessionToken && { headers: { Authorization: `Bearer ${sessionToken}` } };
  await api.post(`${getTokenPath(token)}/accept`, undefined, config);
  return api.get('/me', undefined, config);
}
