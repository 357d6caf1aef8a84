import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { useNetwork } from '../contexts/NetworkContext';
import {
  fetchMessages,
  fetchRecentMessages,
  fetchThread,
  fetchThreads,
  fetchUnreadMessageCount,
  getMessagesPath,
  markThreadRead,
} from '../services/messagingService';
import { createUploadReference } from '../services/offlineQueue/uploadReferences';
import { buildChatRows } from '../utils/threads';
import { useApiMutation } from './useApiMutation';
import { useIsAppActive } from './useIsAppActive';
import { useOfflineQueue, useQueueEntries } from './useOfflineQueue';
import { usePagedQuery } from './usePagedQuery';

const getRecordKey = (threadId) => `thread:${threadId}`;

export function useThreads(params) {
  return usePagedQuery({ queryKey: ['threads', 'list'], fetchPage: fetchThreads, params });
}

export function useThread(threadId) {
  return useQuery({ queryKey: ['threads', threadId], queryFn: () => fetchThread(threadId) });
}

export function useUnreadMessageCount() {
  const { data } = useQuery({ queryKey: ['threads', 'unreadCount'], queryFn: fetchUnreadMessageCount });
  return data?.unreadCount ?? 0;
}

export function useQueuedMessages(threadId) {
  return useQueueEntries({ kind: 'message', recordKey: getRecordKey(threadId) });
}

/** Return the thread's `rows`, newest first, with the queries of its recent and its older messages. */
export function useChatRows(threadId) {
  const { user } = useAuth();
  const entries = useQueuedMessages(threadId);
  const recentQuery = useQuery({
    queryKey: ['messages', threadId],
    queryFn: ({ client, queryKey }) => fetchRecentMessages(threadId, client.getQueryData(queryKey)),
  });
  const firstCursor = recentQuery.data?.nextCursor ?? null;
  const olderQuery = useInfiniteQuery({
    queryKey: ['olderMessages', threadId, firstCursor],
    queryFn: ({ pageParam }) => fetchMessages(threadId, { cursor: pageParam }),
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const olderMessages = olderQuery.data?.pages.flatMap((page) => page.items) ?? [];

  return {
    rows: buildChatRows([...(recentQuery.data?.items ?? []), ...olderMessages], entries, user),
    recentQuery,
    olderQuery,
    hasOlderMessages: olderQuery.data ? olderQuery.hasNextPage : firstCursor !== null,
  };
}

/** Return `sendMessage({body, file})`, which resolves once the message is stored in the offline queue. */
export function useSendMessage({ id: threadId, address1 }) {
  const { enqueue } = useOfflineQueue();

  return ({ body, file }) =>
    enqueue({
      kind: 'message',
      recordKey: getRecordKey(threadId),
      title: `Message about ${address1}`,
      method: 'POST',
      path: getMessagesPath(threadId),
      body: { body, clientId: randomUUID(), attachmentFileId: file && createUploadReference(file) },
      staleQueryKeys: [
        ['messages', threadId],
        ['threads', 'list'],
      ],
    });
}

/** Mark `thread` as read up to `messageId` whenever it has unread messages and is on screen. */
export function useMarkThreadRead(thread, messageId) {
  const { isOnline } = useNetwork();
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { mutate } = useApiMutation({
    mutationFn: markThreadRead,
    collection: 'threads',
    invalidates: ['notifications'],
  });
  const shouldMarkRead = thread.unreadCount > 0 && isOnline && isScreenFocused && isAppActive;

  useEffect(() => {
    if (shouldMarkRead && messageId) mutate({ threadId: thread.id, messageId });
  }, [shouldMarkRead, thread.id, messageId, mutate]);
}
