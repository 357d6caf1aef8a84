import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, surfaceStyle } from '../../styles/theme';
import Divider from './Divider';

/** A card that separates its row children with dividers. */
export default function RowGroup({ children }) {
  const rows = Children.toArray(children).filter(Boolean);

  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...surfaceStyle, paddingHorizontal: spacing.lg, paddingVertical: 2 },
});
