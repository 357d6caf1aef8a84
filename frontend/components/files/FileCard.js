import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useFileMetadata } from '../../hooks/useFiles';
import { radius } from '../../styles/theme';
import { formatFileSize } from '../../utils/fileSize';
import { IconBox, ListCard } from '../ui';
import FileImage from './FileImage';

/** A file on the server, with its name and size. It opens the viewer. Other props go to ListCard. */
export default function FileCard({ fileId, title, ...cardProps }) {
  const navigation = useNavigation();
  const { data: file } = useFileMetadata(fileId);
  const isImage = Boolean(file?.mime.startsWith('image/'));

  return (
    <ListCard
      leading={
        isImage ? (
          <FileImage fileId={fileId} style={styles.thumbnail} />
        ) : (
          <IconBox icon="document-text-outline" />
        )
      }
      title={title ?? file?.name ?? 'File'}
      subtitle={file && formatFileSize(file.sizeBytes)}
      onPress={() => navigation.navigate('FileViewer', { fileId, title })}
      {...cardProps}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: radius.iconBox },
});
