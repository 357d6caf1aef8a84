import RentIncreaseScreen from '../../screens/rentNotices/RentIncreaseScreen';
import RentNoticeDetailScreen from '../../screens/rentNotices/RentNoticeDetailScreen';
import RentNoticeOutcomeScreen from '../../screens/rentNotices/RentNoticeOutcomeScreen';
import { MANAGER_ROLES } from '../../utils/roles';

export const rentNoticesRoutes = [
  {
    name: 'RentIncrease',
    component: RentIncreaseScreen,
    path: 'tenancies/:tenancyId/rent-increase',
    roles: MANAGER_ROLES,
  },
  {
    name: 'RentNoticeDetail',
    component: RentNoticeDetailScreen,
    path: 'rent-notices/:noticeId',
    roles: [...MANAGER_ROLES, 'tenant'],
  },
  {
    name: 'RentNoticeOutcome',
    component: RentNoticeOutcomeScreen,
    path: 'rent-notices/:noticeId/outcome',
    roles: MANAGER_ROLES,
  },
];
