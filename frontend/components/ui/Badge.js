import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({ label, tone = 'neutral', icon }) {
  // The outer row keeps the badge at its content's width inside a column.
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
        {Boolean(icon) && <Icon name={icon} size={12} tone={tone} />}
        <AppText variant="captionStrong" tone={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
});
