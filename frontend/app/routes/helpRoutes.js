import HelpScreen from '../../screens/help/HelpScreen';
import IntroductionScreen from '../../screens/help/IntroductionScreen';
import { MEMBER_ROLES, SIGNED_IN_ROLES } from '../../utils/roles';

export const helpRoutes = [
  { name: 'Help', component: HelpScreen, path: 'help', roles: SIGNED_IN_ROLES },
  { name: 'Introduction', component: IntroductionScreen, path: 'introduction', roles: MEMBER_ROLES },
];
