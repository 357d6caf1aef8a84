import ChatScreen from '../../screens/messaging/ChatScreen';
import NewMessageScreen from '../../screens/messaging/NewMessageScreen';
import { MANAGER_ROLES, MEMBER_ROLES } from '../../utils/roles';

export const messagingRoutes = [
  { name: 'Chat', component: ChatScreen, path: 'threads/:threadId', roles: MEMBER_ROLES },
  {
    name: 'NewMessage',
    component: NewMessageScreen,
    path: 'threads/new',
    roles: [...MANAGER_ROLES, 'supplier'],
  },
];
