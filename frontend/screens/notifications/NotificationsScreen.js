import { useState } from 'react';

import NotificationCard from '../../components/notifications/NotificationCard';
import { Button, Chip, IconButton, PagedList, Row, Screen } from '../../components/ui';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useOpenNotification,
  useUnreadNotificationCount,
} from '../../hooks/useNotifications';
import { formatBadgeCount } from '../../utils/text';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
];
const EMPTY_STATES = {
  all: {
    illustration: 'notifications',
    title: 'No notifications yet',
    message: 'When something needs your attention, we’ll tell you here.',
  },
  unread: { illustration: 'done', title: 'You’re all caught up', message: 'You’ve read every notification.' },
};

export default function NotificationsScreen({ navigation }) {
  const [filter, setFilter] = useState('all');
  const notificationsQuery = useNotifications(filter === 'unread' ? { isUnread: true } : {});
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();

  return (
    <Screen
      title="Notifications"
      subtitle={unreadCount > 0 ? `${formatBadgeCount(unreadCount)} unread` : undefined}
      isScrollable={false}
      actions={
        <IconButton
          icon="settings-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationPreferences')}
        />
      }
      toolbar={
        <Row justify="space-between" wrap>
          <Row>
            {FILTERS.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                isSelected={filter === value}
                onPress={() => setFilter(value)}
              />
            ))}
          </Row>
          {unreadCount > 0 && (
            <Button
              title="Mark all as read"
              variant="link"
              isCompact
              isBusy={markAllRead.isPending}
              onPress={() => markAllRead.mutate()}
            />
          )}
        </Row>
      }
    >
      <PagedList
        query={notificationsQuery}
        renderItem={({ item }) => <NotificationCard notification={item} onPress={openNotification} />}
        emptyState={EMPTY_STATES[filter]}
      />
    </Screen>
  );
}
