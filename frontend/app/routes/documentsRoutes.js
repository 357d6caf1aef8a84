import DocumentDetailScreen from '../../screens/documents/DocumentDetailScreen';
import { MANAGER_ROLES } from '../../utils/roles';

export const documentsRoutes = [
  {
    name: 'DocumentDetail',
    component: DocumentDetailScreen,
    path: 'documents/:documentId',
    roles: [...MANAGER_ROLES, 'tenant'],
  },
];
