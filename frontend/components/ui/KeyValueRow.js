import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import AppText from './AppText';
import Row from './Row';

/** Shows `value`, or `children` in its place. A long value wraps below `label`. */
export default function KeyValueRow({ label, value, tone, children }) {
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <AppText>{label}</AppText>
      {children ?? (
        <AppText variant="bodyStrong" tone={tone} selectable>
          {value}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg, rowGap: 2, paddingVertical: spacing.md },
});
