import UnsentItemsScreen from '../../screens/offline/UnsentItemsScreen';
import { MEMBER_ROLES } from '../../utils/roles';

export const offlineRoutes = [
  { name: 'UnsentItems', component: UnsentItemsScreen, path: 'unsent-items', roles: MEMBER_ROLES },
];
