import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { use, useEffect, useRef, useSyncExternalStore } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { fetchNotifications } from '../services/notificationsService';
import { useIsAppActive } from './useIsAppActive';
import { useMarkNotificationRead } from './useNotifications';

/** Return `isRecordOnScreen(notification)`: whether the current route has the id in its path. */
export function useIsRecordOnScreen() {
  const navigation = use(NavigationContainerRefContext);
  const params = useSyncExternalStore(
    (listener) => navigation.addListener('state', listener),
    () => navigation.getCurrentRoute()?.params,
  );
  return ({ path }) => Object.values(params ?? {}).includes(path.split('/')[2] ?? path);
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
      // A thread shares its id with its order or tenancy, and only the chat marks it as read.
      const isMarkable =
        notification.membershipId === user.membershipId && notification.category !== 'messages';
      if (isMarkable && isRecordOnScreen(notification) && !markedIdsRef.current.has(notification.id)) {
        markedIdsRef.current.add(notification.id);
        markRead(notification.id);
      }
    }
  });
}
