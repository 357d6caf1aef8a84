import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import AppText from './AppText';
import Button from './Button';
import { ILLUSTRATION_PATHS } from './illustrationPaths';
import LineDrawing from './LineDrawing';
import Stack from './Stack';

/** `action` and `secondaryAction` are Button props. */
export default function EmptyState({
  illustration = 'home',
  tone,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
}) {
  return (
    <Stack gap="sm" align="center" style={isCompact ? styles.compact : styles.full}>
      <LineDrawing paths={ILLUSTRATION_PATHS[illustration]} width={isCompact ? 112 : 184} tone={tone} />
      <AppText variant={isCompact ? 'cardTitle' : 'statistic'} role="heading" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button isCompact={isCompact} style={styles.action} {...action} />}
      {secondaryAction && <Button variant="link" isCompact {...secondaryAction} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  full: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, paddingBottom: spacing.xxl },
  compact: { padding: spacing.lg },
  message: { maxWidth: 300 },
  action: { minWidth: 180, marginTop: spacing.md },
});
