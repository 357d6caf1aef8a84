import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, surfaceStyle } from '../../styles/theme';
import { formatLocality, formatStreet } from '../../utils/addresses';
import { getPropertyBadge } from '../../utils/properties';
import FileImage from '../files/FileImage';
import { AppText, Badge, IconButton, Row, Stack } from '../ui';
import PropertyIllustration from './PropertyIllustration';

const PHOTO_FADE_COLORS = [colors.backgroundClear, colors.scrim, colors.background];
const PHOTO_FADE_LOCATIONS = [0.25, 0.66, 1];

/** The header of Property Detail: the cover photo or a drawing, under the address and the controls. */
export default function PropertyCover({ property, onOpenMenu }) {
  const navigation = useNavigation();

  return (
    <View style={styles.cover}>
      {property.coverFileId ? (
        <>
          <FileImage fileId={property.coverFileId} size="preview" style={styles.fill} />
          <LinearGradient colors={PHOTO_FADE_COLORS} locations={PHOTO_FADE_LOCATIONS} style={styles.fill} />
        </>
      ) : (
        <View style={styles.illustration}>
          <PropertyIllustration type={property.type} width={136} />
        </View>
      )}
      <Row justify="space-between">
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <IconButton icon="ellipsis-horizontal" label="Property options" onPress={onOpenMenu} />
      </Row>
      <Stack gap="none" style={styles.address}>
        <AppText variant="title" role="heading" numberOfLines={2}>
          {formatStreet(property)}
        </AppText>
        <Row justify="space-between">
          <AppText numberOfLines={1}>{formatLocality(property)}</AppText>
          <Badge {...getPropertyBadge(property)} />
        </Row>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...surfaceStyle,
    gap: 50,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', inset: 0 },
  illustration: { position: 'absolute', top: spacing.xs, left: 0, right: 0, alignItems: 'center' },
  address: { paddingHorizontal: spacing.xs },
});
