import PropertyDetailScreen from '../../screens/properties/PropertyDetailScreen';
import PropertyEditScreen from '../../screens/properties/PropertyEditScreen';
import PropertyWizardScreen from '../../screens/properties/PropertyWizardScreen';
import { MANAGER_ROLES } from '../../utils/roles';

export const propertiesRoutes = [
  {
    name: 'PropertyWizard',
    component: PropertyWizardScreen,
    path: 'properties/wizard/:propertyId?',
    roles: MANAGER_ROLES,
  },
  {
    name: 'PropertyDetail',
    component: PropertyDetailScreen,
    path: 'properties/:propertyId',
    roles: MANAGER_ROLES,
  },
  {
    name: 'PropertyEdit',
    component: PropertyEditScreen,
    path: 'properties/:propertyId/edit/:section',
    roles: MANAGER_ROLES,
  },
];
