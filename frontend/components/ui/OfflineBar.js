import { StyleSheet } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useNetwork } from '../../contexts/NetworkContext';
import { spacing, tones } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function OfflineBar() {
  const { isOnline } = useNetwork();
  const { user } = useAuth();
  if (isOnline) return null;

  return (
    <Row role="status" aria-live="polite" justify="center" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={14} tone="warning" />
      <AppText variant="captionStrong" tone="warning">
        {user ? 'You’re offline. Showing saved information.' : 'You’re offline.'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: 6, backgroundColor: tones.warning.tint },
});
