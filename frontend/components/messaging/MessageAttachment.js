import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../../styles/theme';
import Photo from '../files/Photo';
import { AppText, IconBox, Touchable } from '../ui';

/** `attachment` has a `name` and a `mime`. Without `fileId` it is a LocalFile that is still queued. */
export default function MessageAttachment({ attachment, fileId }) {
  const navigation = useNavigation();
  const isImage = attachment.mime.startsWith('image/');

  return (
    <Touchable
      aria-label={`Open ${attachment.name}`}
      disabled={!fileId}
      onPress={() => navigation.navigate('FileViewer', { fileId, title: attachment.name })}
      style={!isImage && styles.document}
    >
      {isImage ? (
        <Photo photo={fileId ?? attachment} size="preview" style={styles.photo} />
      ) : (
        <>
          <IconBox icon="document-text-outline" tone="info" />
          <AppText variant="bodyStrong" numberOfLines={2}>
            {attachment.name}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { minWidth: 210, height: 180, marginVertical: spacing.xs, borderRadius: radius.iconBox },
  document: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.xs,
  },
});
