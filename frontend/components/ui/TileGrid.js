import { Children } from 'react';
import { View } from 'react-native';

import Row from './Row';
import useIsLargeText from './useIsLargeText';

/** Lays out its children in two equal columns, or one with large text. An odd last child takes the full width. */
export default function TileGrid({ gap = 'md', children }) {
  const cellStyle = { flexGrow: 1, flexBasis: useIsLargeText() ? '100%' : '40%' };

  return (
    <Row wrap gap={gap} align="stretch">
      {Children.toArray(children).map((tile) => (
        <View key={tile.key} style={cellStyle}>
          {tile}
        </View>
      ))}
    </Row>
  );
}
