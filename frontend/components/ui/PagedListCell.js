import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList 2.0 throws "index out of bounds" when a layout event arrives for a row that has since been
 * removed. This cell sends such an event to the handler of its current row, or drops it once unmounted.
 */
export default function PagedListCell({ onLayout, index: _index, ...viewProps }) {
  const handlerRef = useRef(null);

  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = null;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => handlerRef.current?.(event)} />;
}
