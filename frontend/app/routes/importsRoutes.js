import ImportColumnsScreen from '../../screens/imports/ImportColumnsScreen';
import ImportDetailScreen from '../../screens/imports/ImportDetailScreen';
import ImportOwnerScreen from '../../screens/imports/ImportOwnerScreen';
import ImportUploadScreen from '../../screens/imports/ImportUploadScreen';
import { AGENT_ROLES, MANAGER_ROLES } from '../../utils/roles';

export const importsRoutes = [
  { name: 'ImportUpload', component: ImportUploadScreen, path: 'imports', roles: MANAGER_ROLES },
  { name: 'ImportDetail', component: ImportDetailScreen, path: 'imports/:importId', roles: MANAGER_ROLES },
  {
    name: 'ImportColumns',
    component: ImportColumnsScreen,
    path: 'imports/:importId/columns',
    roles: MANAGER_ROLES,
  },
  { name: 'ImportOwner', component: ImportOwnerScreen, path: 'imports/:importId/owner', roles: AGENT_ROLES },
];
