import FileScreen from '../../components/files/FileScreen';
import { useFileMetadata } from '../../hooks/useFiles';
import { formatFileSize } from '../../utils/fileSize';

export default function FileViewerScreen({ route }) {
  const { fileId, title } = route.params;
  const { data: file } = useFileMetadata(fileId);

  return (
    <FileScreen
      fileId={fileId}
      title={title ?? file?.name ?? 'File'}
      subtitle={file && formatFileSize(file.sizeBytes)}
    />
  );
}
