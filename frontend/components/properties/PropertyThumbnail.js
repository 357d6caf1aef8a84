import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../styles/theme';
import FileImage from '../files/FileImage';
import PropertyIllustration from './PropertyIllustration';

/** The cover photo, or a drawing of the property's type. */
export default function PropertyThumbnail({ property: { coverFileId, type, status }, size }) {
  const frameStyle = [styles.frame, { width: size, height: size }];
  const illustration = (
    <PropertyIllustration type={type} width={size * 1.1} tone={status === 'active' ? 'success' : 'neutral'} />
  );

  if (!coverFileId) return <View style={frameStyle}>{illustration}</View>;
  return <FileImage fileId={coverFileId} fallback={illustration} style={frameStyle} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.iconBox,
    backgroundColor: colors.background,
  },
});
