import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import { AppText, IconButton, Row, Stack } from '../ui';

/** Shorter than the standard header, to leave room for messages above the keyboard. */
export default function ChatHeader({ title, subtitle, onOpenDetails }) {
  const navigation = useNavigation();

  return (
    <Row gap="md" style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <Stack gap="none" flex={1}>
        <AppText variant="cardTitle" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {subtitle}
        </AppText>
      </Stack>
      <IconButton icon="people-outline" label="Conversation details" onPress={onOpenDetails} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
