import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/theme';
import AppText from './AppText';
import Row from './Row';
import Stack from './Stack';
import Touchable from './Touchable';
import useIsLargeText from './useIsLargeText';

/** A section label in tracked capitals, an optional `action` link, and `children` below. */
export default function Section({ title, action, children }) {
  const isLargeText = useIsLargeText();

  return (
    <Stack style={styles.section}>
      <Row wrap justify="space-between">
        <AppText variant="label" role="heading">
          {title}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={[styles.action, isLargeText && styles.largeAction]}>
            <AppText variant="bodyStrong" color="primary">
              {action.title}
            </AppText>
          </Touchable>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  largeAction: { marginBottom: 0 },
});
