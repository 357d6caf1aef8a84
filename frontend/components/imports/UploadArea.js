import { StyleSheet } from 'react-native';

import { radius, spacing, tones } from '../../styles/theme';
import { AppText, IconBox, Touchable } from '../ui';

export default function UploadArea({ onPress, isDisabled }) {
  return (
    <Touchable
      role="button"
      aria-label="Choose a file"
      onPress={onPress}
      isDisabled={isDisabled}
      style={styles.area}
    >
      <IconBox icon="cloud-upload-outline" tone="success" size={56} />
      <AppText variant="cardTitle" align="center">
        Choose a file
      </AppText>
      <AppText align="center">XLSX or CSV, up to 10 MB and 20,000 rows</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  area: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: tones.success.border,
    backgroundColor: tones.success.tint,
  },
});
