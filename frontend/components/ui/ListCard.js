import { StyleSheet } from 'react-native';

import { spacing, surfaceStyle } from '../../styles/theme';
import ListRow from './ListRow';

/** A `ListRow` on a card of its own. */
export default function ListCard({ style, ...rowProps }) {
  return <ListRow style={[styles.card, style]} {...rowProps} />;
}

const styles = StyleSheet.create({
  card: { ...surfaceStyle, paddingHorizontal: 14, paddingVertical: spacing.xs / 2 },
});
