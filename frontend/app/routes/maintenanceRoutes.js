import MaintenanceDetailScreen from '../../screens/maintenance/MaintenanceDetailScreen';
import MaintenanceEditScreen from '../../screens/maintenance/MaintenanceEditScreen';
import ManagerRepairFormScreen from '../../screens/maintenance/ManagerRepairFormScreen';
import TenantRepairFormScreen from '../../screens/maintenance/TenantRepairFormScreen';
import { MANAGER_ROLES } from '../../utils/roles';

const FORM_ROUTE = { name: 'MaintenanceForm', path: 'maintenance-requests/new' };

export const maintenanceRoutes = [
  { ...FORM_ROUTE, component: ManagerRepairFormScreen, roles: MANAGER_ROLES },
  { ...FORM_ROUTE, component: TenantRepairFormScreen, roles: ['tenant'] },
  {
    name: 'MaintenanceDetail',
    component: MaintenanceDetailScreen,
    path: 'maintenance-requests/:requestId',
    roles: [...MANAGER_ROLES, 'tenant'],
  },
  {
    name: 'MaintenanceEdit',
    component: MaintenanceEditScreen,
    path: 'maintenance-requests/:requestId/edit',
    roles: MANAGER_ROLES,
  },
];
