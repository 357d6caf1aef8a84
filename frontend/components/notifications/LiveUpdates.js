import { useIncomingNotifications } from '../../hooks/useIncomingNotifications';
import { usePushRegistration } from '../../hooks/usePushToken';
import { useMarkViewedNotificationsRead } from '../../hooks/useViewedNotifications';
import NotificationBanner from './NotificationBanner';

/** Connects the signed-in user's socket and push service, and draws the banner over the navigator. */
export default function LiveUpdates() {
  const { bannerNotification, dismissBanner, openNotification } = useIncomingNotifications();
  usePushRegistration();
  useMarkViewedNotificationsRead();
  if (!bannerNotification) return null;

  function openBannerNotification() {
    dismissBanner();
    openNotification(bannerNotification);
  }

  return (
    <NotificationBanner
      key={bannerNotification.id}
      notification={bannerNotification}
      onPress={openBannerNotification}
      onDismiss={dismissBanner}
    />
  );
}
