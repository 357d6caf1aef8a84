import { useToast } from '../contexts/ToastContext';
import { getErrorMessage } from '../services/errorMessages';

/** Return `showError(error)`, which shows the user's wording for `error` in a toast. */
export function useErrorToast() {
  const { showToast } = useToast();
  return (error) => showToast(getErrorMessage(error), 'danger');
}
