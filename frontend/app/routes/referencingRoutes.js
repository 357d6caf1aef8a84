import ExternalReferenceScreen from '../../screens/referencing/ExternalReferenceScreen';
import ReferenceDetailScreen from '../../screens/referencing/ReferenceDetailScreen';
import ReferenceOrderScreen from '../../screens/referencing/ReferenceOrderScreen';
import ReferencePaymentScreen from '../../screens/referencing/ReferencePaymentScreen';
import { MANAGER_ROLES } from '../../utils/roles';

export const referencingRoutes = [
  { name: 'ReferenceOrder', component: ReferenceOrderScreen, path: 'references/new' },
  { name: 'ExternalReference', component: ExternalReferenceScreen, path: 'references/external' },
  { name: 'ReferenceDetail', component: ReferenceDetailScreen, path: 'references/:referenceId' },
  { name: 'ReferencePayment', component: ReferencePaymentScreen, path: 'references/:referenceId/pay' },
].map((route) => ({ ...route, roles: MANAGER_ROLES }));
