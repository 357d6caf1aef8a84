import { useDialog } from '../../contexts/DialogContext';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardDraftProperty } from '../../hooks/useProperties';
import { getErrorMessage } from '../../services/errorMessages';

/** Returns a function that confirms, deletes `draft` and then calls `onDiscarded`. */
export default function useDiscardDraft(draft, onDiscarded) {
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const discardDraft = useDiscardDraftProperty();

  return async function requestDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: `Everything you’ve entered for ${draft.address1} will be deleted.`,
      confirmLabel: 'Discard draft',
      cancelLabel: 'Keep it',
      icon: 'trash-outline',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft.mutate(draft.id, {
      onSuccess() {
        showToast('Draft discarded');
        onDiscarded();
      },
      onError: (error) => showToast(getErrorMessage(error), 'danger'),
    });
  };
}
