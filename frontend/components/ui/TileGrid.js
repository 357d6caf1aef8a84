import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import Row from './Row';

/** Lays out its children in two equal columns. An odd last child takes the full width. */
export default function TileGrid({ children }) {
  return (
    <Row wrap gap="md" align="stretch">
      {Children.toArray(children).map((tile) => (
        <View key={tile.key} style={styles.cell}>
          {tile}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
});
