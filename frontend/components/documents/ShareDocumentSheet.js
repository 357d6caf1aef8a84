import { useToast } from '../../contexts/ToastContext';
import { useUpdateDocument } from '../../hooks/useDocuments';
import { createSharingSchema, getSharingValues, toSharingBody } from '../../utils/documents';
import { useZodForm } from '../forms';
import MountedFormSheet from './MountedFormSheet';
import SharingFields from './SharingFields';

export default function ShareDocumentSheet({ document, otherManager, openTenancies, onClosed }) {
  const { showToast } = useToast();
  const updateMutation = useUpdateDocument(document.id);
  const form = useZodForm(
    createSharingSchema(document),
    getSharingValues(document, otherManager, openTenancies),
  );

  async function saveSharing(values) {
    await updateMutation.mutateAsync(toSharingBody(values, document, otherManager));
    showToast('Sharing saved.');
  }

  return (
    <MountedFormSheet
      form={form}
      title="Who can see this"
      subtitle={document.title}
      submitLabel="Save"
      onSubmit={saveSharing}
      onClosed={onClosed}
    >
      <SharingFields
        control={form.control}
        document={document}
        otherManager={otherManager}
        openTenancies={openTenancies}
      />
    </MountedFormSheet>
  );
}
