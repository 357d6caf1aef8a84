import DataExportScreen from '../../screens/privacy/DataExportScreen';
import DeleteAccountScreen from '../../screens/privacy/DeleteAccountScreen';
import PrivacyNoticeScreen from '../../screens/privacy/PrivacyNoticeScreen';
import { SIGNED_IN_ROLES, SIGNED_OUT } from '../../utils/roles';

export const privacyRoutes = [
  {
    name: 'PrivacyNotice',
    component: PrivacyNoticeScreen,
    path: 'privacy',
    roles: [SIGNED_OUT, ...SIGNED_IN_ROLES],
  },
  { name: 'DataExport', component: DataExportScreen, path: 'account/data', roles: SIGNED_IN_ROLES },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'account/delete', roles: SIGNED_IN_ROLES },
];
