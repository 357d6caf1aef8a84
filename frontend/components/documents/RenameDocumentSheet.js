import { useToast } from '../../contexts/ToastContext';
import { useUpdateDocument } from '../../hooks/useDocuments';
import { detailsSchema } from '../../utils/documents';
import { useZodForm } from '../forms';
import DetailsFields from './DetailsFields';
import MountedFormSheet from './MountedFormSheet';

export default function RenameDocumentSheet({ document, onClosed }) {
  const { showToast } = useToast();
  const updateMutation = useUpdateDocument(document.id);
  const form = useZodForm(detailsSchema, { title: document.title, category: document.category });

  async function saveDetails(values) {
    await updateMutation.mutateAsync(values);
    showToast('Document saved.');
  }

  return (
    <MountedFormSheet
      form={form}
      title="Rename document"
      submitLabel="Save"
      onSubmit={saveDetails}
      onClosed={onClosed}
    >
      <DetailsFields control={form.control} />
    </MountedFormSheet>
  );
}
