import { useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { useDocumentUploads } from '../../hooks/useDocumentUploads';
import { useTenancies } from '../../hooks/useTenancies';
import { formatShortDate } from '../../utils/dates';
import { getOtherManager, getSharingBadge } from '../../utils/documents';
import { isClosed } from '../../utils/tenancies';
import UploadCard from '../files/UploadCard';
import useFilePicker from '../files/useFilePicker';
import { ActionSheet, useDisclosure } from '../modals';
import { Callout, IconButton } from '../ui';
import AddDocumentSheet from './AddDocumentSheet';
import DocumentCard from './DocumentCard';
import DocumentList from './DocumentList';
import DocumentMenu from './DocumentMenu';

export default function PropertyDocumentsTab({ property }) {
  const { user } = useAuth();
  const params = { propertyId: property.id };
  const { items: tenancies } = useTenancies(params);
  const { uploads, startUpload, removeUpload } = useDocumentUploads(property.id);
  const [pickedFile, setPickedFile] = useState(null);
  const [menuDocument, setMenuDocument] = useState(null);
  const menu = useDisclosure();
  const picker = useFilePicker({
    kind: 'any',
    title: 'Add document',
    onPick: ([file]) => setPickedFile(file),
  });
  const otherManager = getOtherManager(user, property);
  const openTenancies = tenancies.filter((tenancy) => !isClosed(tenancy));

  function openMenu(document) {
    setMenuDocument(document);
    menu.open();
  }

  const renderDocument = ({ item: document }) => (
    <DocumentCard
      document={document}
      badge={getSharingBadge(document, otherManager)}
      caption={document.firstOpenedAt && `Opened ${formatShortDate(document.firstOpenedAt)}`}
      action={
        !document.isSharingLocked && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Options for ${document.title}`}
            variant="plain"
            onPress={() => openMenu(document)}
          />
        )
      }
    />
  );

  const header = Boolean(picker.errorMessage || uploads.length) && (
    <>
      {Boolean(picker.errorMessage) && <Callout tone="danger" message={picker.errorMessage} />}
      {uploads.map((upload) => (
        <UploadCard
          key={upload.file.id}
          title={upload.body.title}
          progress={upload.progress}
          error={upload.error}
          onRetry={() => startUpload(upload)}
          onRemove={() => removeUpload(upload)}
        />
      ))}
    </>
  );

  return (
    <>
      <DocumentList
        params={params}
        header={header}
        renderItem={renderDocument}
        action={<IconButton icon="add" label="Add document" variant="primary" onPress={picker.open} />}
        emptyState={{
          title: 'No documents yet',
          message: 'Keep certificates, licences and invoices here. Each one is private until you share it.',
          action: { title: 'Add document', icon: 'add', onPress: picker.open },
        }}
      />
      <ActionSheet {...picker.sheetProps} />
      {pickedFile && (
        <AddDocumentSheet
          file={pickedFile}
          otherManager={otherManager}
          openTenancies={openTenancies}
          onSubmit={(fields) => startUpload({ file: pickedFile, body: { ...params, ...fields } })}
          onClosed={() => setPickedFile(null)}
        />
      )}
      {menuDocument && (
        <DocumentMenu
          document={menuDocument}
          sheetProps={menu.sheetProps}
          otherManager={otherManager}
          openTenancies={openTenancies}
        />
      )}
    </>
  );
}
