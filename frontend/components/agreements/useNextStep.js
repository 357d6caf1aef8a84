import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../contexts/AuthContext';
import { needsOwnSignature } from '../../utils/agreements';
import { isManager } from '../../utils/roles';

/** Return the Button props of what the user should do next with `agreement`, or null. */
export default function useNextStep(agreement, { canReplace = false } = {}) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const { id: agreementId, tenancyId, status } = agreement;

  function createStep(title, icon, screenName, params) {
    return { title, icon, onPress: () => navigation.navigate(screenName, { agreementId, ...params }) };
  }

  if (needsOwnSignature(agreement)) return createStep('Read and sign', 'create-outline', 'AgreementSigning');
  if (!isManager(user)) return null;
  if (status === 'draft') return createStep('Review and send', 'paper-plane-outline', 'AgreementReview');
  if (status === 'voided' && canReplace) {
    return createStep('Start a new agreement', 'add', 'AgreementBuilder', { tenancyId });
  }
  return null;
}
