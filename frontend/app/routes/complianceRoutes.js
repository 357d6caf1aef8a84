import CertificateDetailScreen from '../../screens/compliance/CertificateDetailScreen';
import CertificateListScreen from '../../screens/compliance/CertificateListScreen';
import CertificateUploadScreen from '../../screens/compliance/CertificateUploadScreen';
import DepositProtectionScreen from '../../screens/compliance/DepositProtectionScreen';
import MoveInChecklistScreen from '../../screens/compliance/MoveInChecklistScreen';
import { MANAGER_ROLES } from '../../utils/roles';

export const complianceRoutes = [
  { name: 'CertificateList', component: CertificateListScreen, path: 'certificates' },
  {
    name: 'CertificateDetail',
    component: CertificateDetailScreen,
    path: 'properties/:propertyId/certificates/:kind(gasSafety|epc|eicr|hmoLicence)',
  },
  { name: 'CertificateUpload', component: CertificateUploadScreen },
  { name: 'MoveInChecklist', component: MoveInChecklistScreen, path: 'tenancies/:tenancyId/move-in' },
  {
    name: 'DepositProtection',
    component: DepositProtectionScreen,
    path: 'tenancies/:tenancyId/deposit-protection',
  },
].map((route) => ({ ...route, roles: MANAGER_ROLES }));
