import { useState } from 'react';

import { useDialog } from '../../contexts/DialogContext';
import { useToast } from '../../contexts/ToastContext';
import { useDeleteDocument } from '../../hooks/useDocuments';
import { useErrorToast } from '../../hooks/useErrorToast';
import { ActionSheet } from '../modals';
import RenameDocumentSheet from './RenameDocumentSheet';
import ShareDocumentSheet from './ShareDocumentSheet';

/** A manager's actions on `document`, and the sheets that they open. */
export default function DocumentMenu({ document, sheetProps, ...sharingProps }) {
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const deleteMutation = useDeleteDocument();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this document?',
      message: `“${document.title}” will be removed for everyone who can see it. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(document.id, {
      onSuccess: () => showToast('Document deleted.'),
      onError: showError,
    });
  }

  const actions = [
    { icon: 'people-outline', title: 'Who can see this', onPress: () => setOpenSheet('share') },
    !document.isProtected && {
      icon: 'pencil-outline',
      title: 'Rename',
      onPress: () => setOpenSheet('rename'),
    },
    document.isOwned && {
      icon: 'trash-outline',
      title: 'Delete',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={document.title}
        subtitle={document.isProtected && 'Part of the property’s record, so it can’t be renamed or deleted.'}
        actions={actions}
      />
      {openSheet === 'share' && (
        <ShareDocumentSheet document={document} onClosed={closeSheet} {...sharingProps} />
      )}
      {openSheet === 'rename' && <RenameDocumentSheet document={document} onClosed={closeSheet} />}
    </>
  );
}
