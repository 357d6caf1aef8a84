import InspectionDetailScreen from '../../screens/inspections/InspectionDetailScreen';
import InspectionFinaliseScreen from '../../screens/inspections/InspectionFinaliseScreen';
import InspectionListScreen from '../../screens/inspections/InspectionListScreen';
import InspectionRoomScreen from '../../screens/inspections/InspectionRoomScreen';
import InspectionStartScreen from '../../screens/inspections/InspectionStartScreen';
import TenantReportListScreen from '../../screens/inspections/TenantReportListScreen';
import { MANAGER_ROLES } from '../../utils/roles';

const LIST_ROUTE = { name: 'InspectionList', path: 'inspections' };

export const inspectionsRoutes = [
  { ...LIST_ROUTE, component: InspectionListScreen, roles: MANAGER_ROLES },
  { ...LIST_ROUTE, component: TenantReportListScreen, roles: ['tenant'] },
  {
    name: 'InspectionStart',
    component: InspectionStartScreen,
    path: 'inspections/new',
    roles: MANAGER_ROLES,
  },
  {
    name: 'InspectionDetail',
    component: InspectionDetailScreen,
    path: 'inspections/:inspectionId',
    roles: [...MANAGER_ROLES, 'tenant'],
  },
  {
    name: 'InspectionRoom',
    component: InspectionRoomScreen,
    path: 'inspections/:inspectionId/room',
    roles: MANAGER_ROLES,
  },
  {
    name: 'InspectionFinalise',
    component: InspectionFinaliseScreen,
    path: 'inspections/:inspectionId/finalise',
    roles: MANAGER_ROLES,
  },
];
