import {
  MAX_TITLE_LENGTH,
  createSharingSchema,
  detailsSchema,
  getSharingValues,
  toSharingBody,
} from '../../utils/documents';
import { formatFileSize } from '../../utils/fileSize';
import { splitFileName } from '../../utils/localFile';
import { joinDetails } from '../../utils/text';
import { useZodForm } from '../forms';
import DetailsFields from './DetailsFields';
import MountedFormSheet from './MountedFormSheet';
import SharingFields from './SharingFields';

const SCHEMA = createSharingSchema(null, detailsSchema.shape);

/** Asks for the details of the LocalFile `file`, and passes them to `onSubmit` as request fields. */
export default function AddDocumentSheet({ file, otherManager, openTenancies, onSubmit, onClosed }) {
  const form = useZodForm(SCHEMA, {
    title: splitFileName(file.name).baseName.replaceAll('_', ' ').slice(0, MAX_TITLE_LENGTH),
    category: '',
    ...getSharingValues(null, otherManager, openTenancies),
  });

  return (
    <MountedFormSheet
      form={form}
      title="Add document"
      subtitle={joinDetails(file.name, formatFileSize(file.sizeBytes))}
      submitLabel="Upload"
      onSubmit={({ title, category, ...values }) =>
        onSubmit({ title, category, ...toSharingBody(values, null, otherManager) })
      }
      onClosed={onClosed}
    >
      <DetailsFields control={form.control} />
      <SharingFields
        control={form.control}
        document={null}
        otherManager={otherManager}
        openTenancies={openTenancies}
      />
    </MountedFormSheet>
  );
}
