import { StyleSheet } from 'react-native';

import { radius, spacing, tones } from '../../styles/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import { TONE_ICONS } from './toneIcons';
import useAnnouncement from './useAnnouncement';

export default function Callout({ tone = 'info', icon, title, message, action, children }) {
  useAnnouncement(tone === 'danger' && [title, message].filter(Boolean).join('. '));
  const toneStyle = { backgroundColor: tones[tone].tint, borderColor: tones[tone].border };

  return (
    <Row
      gap="md"
      align="flex-start"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, toneStyle]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />
      <Stack gap="xs" flex={1}>
        {Boolean(title) && (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        )}
        {Boolean(message) && <AppText color="textPrimary">{message}</AppText>}
        {children}
        {action && <Button variant="secondary" isCompact style={styles.action} {...action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { padding: 14, borderWidth: 1, borderRadius: radius.control },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
