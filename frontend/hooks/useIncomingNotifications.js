import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useAuth } from '../contexts/AuthContext';
import { getSessionToken } from '../services/apiClient';
import { refreshEventQueries, refreshNotificationQueries } from '../services/liveQueries';
import { fetchNotification } from '../services/notificationsService';
import { useIsAppActive } from './useIsAppActive';
import { useOpenNotification } from './useNotifications';
import { useOpenPath } from './useOpenPath';
import { useSocket } from './useSocket';
import { useIsRecordOnScreen } from './useViewedNotifications';

// A notification that cannot be fetched has been superseded, or is still in the list.
const findNotification = (notificationId) => fetchNotification(notificationId).catch(() => null);

/**
 * Receive notifications from the socket and from `PushService`. In the foreground one becomes
 * `bannerNotification`, and in the background a notification of the phone.
 */
export function useIncomingNotifications() {
  const { push } = useAdapters();
  const { refreshUser } = useAuth();
  const queryClient = useQueryClient();
  const isRecordOnScreen = useIsRecordOnScreen();
  const isAppActive = useIsAppActive();
  const openNotification = useOpenNotification();
  const openPath = useOpenPath();
  const receivedIdsRef = useRef(new Set());
  const [bannerNotification, setBannerNotification] = useState(null);

  // Opening the record by another route makes its banner redundant.
  if (bannerNotification && !bannerNotification.isUrgent && isRecordOnScreen(bannerNotification)) {
    setBannerNotification(null);
  }

  async function receiveNotification(notificationId, { isDisplayed }) {
    if (receivedIdsRef.current.has(notificationId)) return;
    receivedIdsRef.current.add(notificationId);
    const notification = await findNotification(notificationId);
    if (!notification) return;
    refreshNotificationQueries(queryClient, notification);
    if (notification.category === 'account') refreshUser();
    if (!notification.shouldPush) return;
    if (!isAppActive) {
      // A rejection is ignored, since the notification is still in the list.
      if (!isDisplayed) push.display(notification).catch(() => {});
    } else if (notification.isUrgent || !isRecordOnScreen(notification)) {
      setBannerNotification(notification);
    }
  }

  const handlePushEvent = useEffectEvent(async ({ notificationId, isPressed }) => {
    if (!isPressed) {
      refreshEventQueries(queryClient, 'notification.new');
      await receiveNotification(notificationId, { isDisplayed: true });
      return;
    }
    const notification = await findNotification(notificationId);
    if (notification) openNotification(notification);
    else openPath('notifications');
  });

  useSocket({
    onNotification: (notificationId) => receiveNotification(notificationId, { isDisplayed: false }),
  });

  useEffect(() => {
    const unsubscribe = push.onReceive((event) => handlePushEvent(event));
    return () => {
      unsubscribe();
      const isSignedOut = getSessionToken() === null;
      if (isSignedOut) push.dismissAll();
    };
  }, [push]);

  return { bannerNotification, dismissBanner: () => setBannerNotification(null), openNotification };
}
