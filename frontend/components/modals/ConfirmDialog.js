import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { colors, durations, radius, spacing, surfaceStyle } from '../../styles/theme';
import { AppText, Button, IconBox, Stack, ToastOutlet } from '../ui';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  icon = isDestructive ? 'warning-outline' : 'help-circle-outline',
  onAnswer,
}) {
  const content = (
    <Animated.View entering={FadeIn.duration(durations.fast)} style={styles.scrim}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <Stack gap="md" align="center">
            <IconBox icon={icon} tone={isDestructive ? 'danger' : 'success'} size={52} />
            <AppText variant="statistic" role="heading" align="center">
              {title}
            </AppText>
            {Boolean(message) && <AppText align="center">{message}</AppText>}
          </Stack>
          <Stack gap="sm">
            <Button
              title={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            {cancelLabel !== null && (
              <Button title={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
            )}
          </Stack>
        </ScrollView>
      </View>
      <ToastOutlet />
    </Animated.View>
  );

  // iOS cannot present a root-level Modal while a sheet's Modal is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    ...surfaceStyle,
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: radius.card,
  },
  content: { gap: spacing.xl, padding: spacing.xl },
});
