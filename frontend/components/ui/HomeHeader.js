import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import NotificationBell from '../notifications/NotificationBell';
import AppText from './AppText';
import Avatar from './Avatar';
import Row from './Row';
import Stack from './Stack';
import Touchable from './Touchable';

// Not re-exported by index.js: NotificationBell imports that module, which would form a cycle.

/** Greets the user called `name`, unless `title` is given. */
export default function HomeHeader({ name, title, subtitle }) {
  const navigation = useNavigation();
  const firstName = name?.split(' ')[0];

  return (
    <Row gap="md" style={styles.header}>
      <Touchable aria-label="Account" onPress={() => navigation.navigate('Account')} style={styles.avatar}>
        <Avatar name={name} size={42} hasRing />
      </Touchable>
      <Stack gap="none" flex={1}>
        <AppText variant="title" role="heading" numberOfLines={2}>
          {title ?? (firstName ? `Hello, ${firstName}` : 'Hello')}
        </AppText>
        {Boolean(subtitle) && <AppText numberOfLines={1}>{subtitle}</AppText>}
      </Stack>
      <NotificationBell />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  avatar: { padding: 1 },
});
