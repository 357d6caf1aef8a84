import AgreementBuilderScreen from '../../screens/agreements/AgreementBuilderScreen';
import AgreementDetailScreen from '../../screens/agreements/AgreementDetailScreen';
import AgreementListScreen from '../../screens/agreements/AgreementListScreen';
import AgreementReviewScreen from '../../screens/agreements/AgreementReviewScreen';
import AgreementSigningScreen from '../../screens/agreements/AgreementSigningScreen';
import { MANAGER_ROLES } from '../../utils/roles';

const SIGNER_ROLES = [...MANAGER_ROLES, 'tenant'];

export const agreementsRoutes = [
  { name: 'AgreementList', component: AgreementListScreen, path: 'agreements', roles: MANAGER_ROLES },
  {
    name: 'AgreementDetail',
    component: AgreementDetailScreen,
    path: 'agreements/:agreementId',
    roles: SIGNER_ROLES,
  },
  {
    name: 'AgreementBuilder',
    component: AgreementBuilderScreen,
    path: 'tenancies/:tenancyId/agreement',
    roles: MANAGER_ROLES,
  },
  {
    name: 'AgreementReview',
    component: AgreementReviewScreen,
    path: 'agreements/:agreementId/review',
    roles: MANAGER_ROLES,
  },
  {
    name: 'AgreementSigning',
    component: AgreementSigningScreen,
    path: 'agreements/:agreementId/sign',
    roles: SIGNER_ROLES,
  },
];
