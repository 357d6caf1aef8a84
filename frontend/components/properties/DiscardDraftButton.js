import { useDialog } from '../../contexts/DialogContext';
import { useToast } from '../../contexts/ToastContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useDiscardDraftProperty } from '../../hooks/useProperties';
import { IconButton } from '../ui';

export default function DiscardDraftButton({ draft, onDiscarded }) {
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const discardDraft = useDiscardDraftProperty();

  async function requestDiscard() {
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
        showToast('Draft discarded.');
        onDiscarded();
      },
      onError: showError,
    });
  }

  return <IconButton icon="trash-outline" label="Discard draft" onPress={requestDiscard} />;
}
