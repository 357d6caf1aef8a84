import FileScreen from '../../components/files/FileScreen';
import { QueryScreen } from '../../components/ui';
import { useDocument } from '../../hooks/useDocuments';
import { formatFileSize } from '../../utils/fileSize';
import { joinDetails } from '../../utils/text';

export default function DocumentDetailScreen({ route }) {
  const documentQuery = useDocument(route.params.documentId);

  return (
    <QueryScreen query={documentQuery} title="Document">
      {({ fileId, title, propertyAddress1, sizeBytes }) => (
        <FileScreen
          fileId={fileId}
          title={title}
          subtitle={joinDetails(propertyAddress1, formatFileSize(sizeBytes))}
        />
      )}
    </QueryScreen>
  );
}
