import FileViewerScreen from '../../screens/files/FileViewerScreen';
import { SIGNED_IN_ROLES } from '../../utils/roles';

export const filesRoutes = [
  { name: 'FileViewer', component: FileViewerScreen, roles: SIGNED_IN_ROLES, path: 'files/:fileId' },
];
