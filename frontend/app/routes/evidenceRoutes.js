import EvidencePackScreen from '../../screens/evidence/EvidencePackScreen';
import { MANAGER_ROLES } from '../../utils/roles';

export const evidenceRoutes = [
  {
    name: 'EvidencePack',
    component: EvidencePackScreen,
    path: 'tenancies/:tenancyId/evidence-pack',
    roles: MANAGER_ROLES,
  },
];
