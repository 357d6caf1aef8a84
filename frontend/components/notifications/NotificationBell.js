import { useNavigation } from '@react-navigation/native';

import { useUnreadNotificationCount } from '../../hooks/useNotifications';
import { formatBadgeCount } from '../../utils/text';
import IconButton from '../ui/IconButton';

export default function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${formatBadgeCount(unreadCount)} unread` : 'Notifications'}
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
