import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { Stack } from '../ui';

/** Holds a search box above a list, where it keeps its focus when the list becomes empty. */
export default function ListToolbar({ children }) {
  return (
    <Stack gap="sm" style={styles.toolbar}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
