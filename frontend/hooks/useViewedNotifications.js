import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { use, useEffect, useRef, useSyncExternalStore } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { fetchNotifications } from '../services/notificationsService';
import { useIsAppActive } from './useIsAppActive';
import { useMarkNotificationRead } from './useNotifications';

/**
 * Return `isRecordOnScreen(notification)`: whether the current route has the id in its path. A thread
 * shares the id of its order, tenancy or property, so only a `threadId` parameter matches a thread.
 */
export function useIsRecordOnScreen() {
  const navigation = use(NavigationContainerRefContext);
  const params = useSyncExternalStore(
    (listener) => navigation.addListener('state', listener),
    () => navigation.getCurrentRoute()?.params,
  );
  const { threadId, ...recordParams } = params ?? {};

  return ({ path }) => {
    const [, collection, recordId = path] = path.split('/');
    return collection === 'threads' ? recordId === threadId : Object.values(recordParams).includes(recordId);
  };
}

/** Mark each unread notification as read once its record is on screen, however that was opened. */
export function useMarkViewedNotificationsRead() {
  const { user } = useAuth();
  const isAppActive = useIsAppActive();
  const isRecordOnScreen = useIsRecordOnScreen();
  const { mutate: markRead } = useMarkNotificationRead();
  const markedIdsRef = useRef(new Set());
  const { data: unreadPage } = useQuery({
    queryKey: ['notifications', 'unread'],
    queryFn: () => fetchNotifications({ isUnread: true }),
    meta: { isPersisted: false },
  });

  useEffect(() => {
    if (!isAppActive) return;
    for (const notification of unreadPage?.items ?? []) {
      // The chat marks its notification as read, together with its messages.
      const isMarkable =
        notification.membershipId === user.membershipId && notification.category !== 'messages';
      if (isMarkable && isRecordOnScreen(notification) && !markedIdsRef.current.has(notification.id)) {
        markedIdsRef.current.add(notification.id);
        markRead(notification.id);
      }
    }
  });
}
