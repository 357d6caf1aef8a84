import BookServiceScreen from '../../screens/marketplace/BookServiceScreen';
import OfferingFormScreen from '../../screens/marketplace/OfferingFormScreen';
import OrderCompletionScreen from '../../screens/marketplace/OrderCompletionScreen';
import OrderDetailScreen from '../../screens/marketplace/OrderDetailScreen';
import OrderFormScreen from '../../screens/marketplace/OrderFormScreen';
import SupplierListScreen from '../../screens/marketplace/SupplierListScreen';
import SupplierProfileScreen from '../../screens/marketplace/SupplierProfileScreen';
import { MANAGER_ROLES } from '../../utils/roles';

const SUPPLIER_ROLES = ['supplier'];

export const marketplaceRoutes = [
  {
    name: 'OrderDetail',
    component: OrderDetailScreen,
    path: 'orders/:orderId',
    roles: [...MANAGER_ROLES, ...SUPPLIER_ROLES],
  },
  { name: 'BookService', component: BookServiceScreen, roles: MANAGER_ROLES },
  { name: 'OrderForm', component: OrderFormScreen, roles: MANAGER_ROLES },
  { name: 'SupplierList', component: SupplierListScreen, path: 'suppliers', roles: MANAGER_ROLES },
  { name: 'OrderCompletion', component: OrderCompletionScreen, roles: SUPPLIER_ROLES },
  { name: 'OfferingForm', component: OfferingFormScreen, roles: SUPPLIER_ROLES },
  { name: 'SupplierProfile', component: SupplierProfileScreen, path: 'supplier', roles: SUPPLIER_ROLES },
];
