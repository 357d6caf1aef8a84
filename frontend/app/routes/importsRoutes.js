import ImportColumnsScreen from '../../screens/imports/ImportColumnsScreen';
import ImportDetailScreen from '../../screens/imports/ImportDetailScreen';
import ImportUploadScreen from '../../screens/imports/ImportUploadScreen';
import { MANAGER_ROLES } from '../../utils/roles';

export const importsRoutes = [
  { name: 'ImportUpload', component: ImportUploadScreen, path: 'imports', roles: MANAGER_ROLES },
  { name: 'ImportDetail', component: ImportDetailScreen, path: 'imports/:importId', roles: MANAGER_ROLES },
  {
    name: 'ImportColumns',
    component: ImportColumnsScreen,
    path: 'imports/:importId/columns',
    roles: MANAGER_ROLES,
  },
];
