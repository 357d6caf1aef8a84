import NotificationPreferencesScreen from '../../screens/notifications/NotificationPreferencesScreen';
import NotificationsScreen from '../../screens/notifications/NotificationsScreen';
import { SIGNED_IN_ROLES } from '../../utils/roles';

export const notificationsRoutes = [
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications', roles: SIGNED_IN_ROLES },
  {
    name: 'NotificationPreferences',
    component: NotificationPreferencesScreen,
    path: 'account/notifications',
    roles: SIGNED_IN_ROLES,
  },
];
