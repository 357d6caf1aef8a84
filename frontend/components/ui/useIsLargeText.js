import { useWindowDimensions } from 'react-native';

// The window width, in points at 100% text size, below which words no longer fit side by side.
const MIN_SCALED_WIDTH = 270;

/** Return whether the system's text size is too large for layouts with columns. */
export default function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
