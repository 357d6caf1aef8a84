import DashboardScreen from '../screens/dashboard/DashboardScreen';
import TenantDocumentListScreen from '../screens/documents/TenantDocumentListScreen';
import MaintenanceListScreen from '../screens/maintenance/MaintenanceListScreen';
import OfferingListScreen from '../screens/marketplace/OfferingListScreen';
import ServicesScreen from '../screens/marketplace/ServicesScreen';
import SupplierOrderListScreen from '../screens/marketplace/SupplierOrderListScreen';
import ThreadListScreen from '../screens/messaging/ThreadListScreen';
import PropertyListScreen from '../screens/properties/PropertyListScreen';
import TenantHomeScreen from '../screens/tenancies/TenantHomeScreen';

const HOME_TAB = { name: 'Home', icon: 'home', path: 'home' };
const REPAIRS_TAB = {
  name: 'Repairs',
  icon: 'construct',
  path: 'maintenance-requests',
  component: MaintenanceListScreen,
};
const MESSAGES_TAB = { name: 'Messages', icon: 'chatbubbles', path: 'threads', component: ThreadListScreen };

const MANAGER_TABS = [
  { ...HOME_TAB, component: DashboardScreen },
  { name: 'Properties', icon: 'business', path: 'properties', component: PropertyListScreen },
  { name: 'Services', icon: 'storefront', path: 'services', component: ServicesScreen },
  REPAIRS_TAB,
  MESSAGES_TAB,
];

export const TABS_BY_ROLE = {
  agentAdmin: MANAGER_TABS,
  agentStaff: MANAGER_TABS,
  landlord: MANAGER_TABS,
  tenant: [
    { ...HOME_TAB, component: TenantHomeScreen },
    REPAIRS_TAB,
    { name: 'Documents', icon: 'document-text', path: 'documents', component: TenantDocumentListScreen },
    MESSAGES_TAB,
  ],
  supplier: [
    { name: 'Orders', icon: 'clipboard', path: 'orders', component: SupplierOrderListScreen },
    { name: 'Prices', icon: 'pricetags', path: 'offerings', component: OfferingListScreen },
    MESSAGES_TAB,
  ],
};
