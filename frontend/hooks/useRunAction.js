import { useDialog } from '../contexts/DialogContext';
import { useToast } from '../contexts/ToastContext';
import { useErrorToast } from './useErrorToast';

/**
 * Return `runAction(action, {confirmation, successMessage})` for an action outside a form. It asks with
 * the dialog options in `confirmation`, reports the outcome in a toast, and resolves to whether it succeeded.
 */
export function useRunAction() {
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const showError = useErrorToast();

  return async function runAction(action, { confirmation, successMessage } = {}) {
    if (confirmation && !(await confirm(confirmation))) return false;
    try {
      await action();
    } catch (error) {
      showError(error);
      return false;
    }
    if (successMessage) showToast(successMessage);
    return true;
  };
}
