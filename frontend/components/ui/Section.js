import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/theme';
import AppText from './AppText';
import Row from './Row';
import Stack from './Stack';
import Touchable from './Touchable';

/** A section label in tracked capitals, an optional `action` link, and `children` below. */
export default function Section({ title, action, children }) {
  return (
    <Stack style={styles.section}>
      <Row wrap justify="space-between">
        <AppText variant="label" role="heading">
          {title}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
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
});
