import { useIsModalOpen } from '../../contexts/ToastContext';
import { useIncomingNotifications } from '../../hooks/useIncomingNotifications';
import { usePushRegistration } from '../../hooks/usePushToken';
import { useMarkViewedNotificationsRead } from '../../hooks/useViewedNotifications';
import NotificationBanner from './NotificationBanner';

/** Connects the signed-in user's socket and push service, and draws the banner over the navigator. */
export default function LiveUpdates() {
  const { bannerNotification, dismissBanner, openNotification } = useIncomingNotifications();
  const isModalOpen = useIsModalOpen();
  usePushRegistration();
  useMarkViewedNotificationsRead();
  // Behind a Modal the banner would time out unseen, so it waits for the Modal to close.
  if (!bannerNotification || isModalOpen) return null;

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
