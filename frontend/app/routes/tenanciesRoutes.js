import SharerChangeScreen from '../../screens/tenancies/SharerChangeScreen';
import TenancyCorrectionScreen from '../../screens/tenancies/TenancyCorrectionScreen';
import TenancyDetailScreen from '../../screens/tenancies/TenancyDetailScreen';
import TenancyEndScreen from '../../screens/tenancies/TenancyEndScreen';
import TenancyWizardScreen from '../../screens/tenancies/TenancyWizardScreen';
import TenantCorrectionScreen from '../../screens/tenancies/TenantCorrectionScreen';
import TenantNoticeScreen from '../../screens/tenancies/TenantNoticeScreen';
import { MANAGER_ROLES } from '../../utils/roles';

export const tenanciesRoutes = [
  {
    name: 'TenancyWizard',
    component: TenancyWizardScreen,
    path: 'tenancies/wizard/:tenancyId?',
    roles: MANAGER_ROLES,
  },
  {
    name: 'TenancyDetail',
    component: TenancyDetailScreen,
    path: 'tenancies/:tenancyId',
    roles: [...MANAGER_ROLES, 'tenant'],
  },
  { name: 'TenancyEnd', component: TenancyEndScreen, roles: MANAGER_ROLES },
  { name: 'TenancyCorrection', component: TenancyCorrectionScreen, roles: MANAGER_ROLES },
  { name: 'TenantCorrection', component: TenantCorrectionScreen, roles: MANAGER_ROLES },
  { name: 'SharerChange', component: SharerChangeScreen, roles: MANAGER_ROLES },
  { name: 'TenantNotice', component: TenantNoticeScreen, roles: ['tenant'] },
];
