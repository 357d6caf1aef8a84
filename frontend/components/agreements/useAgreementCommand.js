import { useAgreementAction } from '../../hooks/useAgreements';
import { useRunAction } from '../../hooks/useRunAction';

/** Return a function that posts `action`, reports the outcome in a toast and resolves to its success. */
export default function useAgreementCommand(agreementId, action, successMessage) {
  const mutation = useAgreementAction(agreementId, action);
  const runAction = useRunAction();

  return async function runCommand() {
    if (mutation.isPending) return false;
    return runAction(() => mutation.mutateAsync(), { successMessage });
  };
}
