import { api } from './apiClient';

/** @typedef {import('./schema').components['schemas']['ThreadDetail']} ThreadDetail */
/** @typedef {import('./schema').components['schemas']['Message']} Message */
/** @typedef {{items: Message[], nextCursor: string | null, loadedAt: number}} RecentMessages */

const FULL_RELOAD_INTERVAL_MS = 60 * 60 * 1000;

export const getMessagesPath = (threadId) => `/threads/${threadId}/messages`;

export const fetchThreads = (params) => api.get('/threads', params);

/** @returns {Promise<ThreadDetail>} */
export const fetchThread = (threadId) => api.get(`/threads/${threadId}`);

export const fetchUnreadMessageCount = () => api.get('/threads/unread-count');

/** @returns {Promise<ThreadDetail>} */
export const markThreadRead = ({ threadId, messageId }) =>
  api.post(`/threads/${threadId}/read`, { messageId });

export const fetchMessages = (threadId, params) => api.get(getMessagesPath(threadId), params);

/**
 * Return the thread's recent messages, newest first. Only those after `cached` are fetched, unless they
 * exceed one page or `cached` is old, which bounds its size and the age of its senders' names.
 *
 * @param {RecentMessages} [cached]
 * @returns {Promise<RecentMessages>}
 */
export async function fetchRecentMessages(threadId, cached) {
  if (cached?.items.length > 0 && Date.now() - cached.loadedAt < FULL_RELOAD_INTERVAL_MS) {
    const { items, nextCursor } = await fetchMessages(threadId, { after: cached.items[0].id });
    if (nextCursor === null) return { ...cached, items: [...items].reverse().concat(cached.items) };
  }
  return { ...(await fetchMessages(threadId)), loadedAt: Date.now() };
}
