import { useToast } from '../../contexts/ToastContext';
import { useAgreementAction } from '../../hooks/useAgreements';
import { getErrorMessage } from '../../services/errorMessages';

/** Returns a function that posts `action`, reports the outcome in a toast and resolves to its success. */
export default function useAgreementCommand(agreementId, action, successMessage) {
  const mutation = useAgreementAction(agreementId, action);
  const { showToast } = useToast();

  return async function runCommand() {
    if (mutation.isPending) return false;
    try {
      await mutation.mutateAsync();
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
      return false;
    }
    showToast(successMessage);
    return true;
  };
}
