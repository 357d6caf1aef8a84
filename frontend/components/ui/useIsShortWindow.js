import { useWindowDimensions } from 'react-native';

// The window height, in points at 100% text size, below which fixed bars would cover about half of it.
const MIN_SCALED_HEIGHT = 460;

/** Return whether the system's text size is too large for a fixed header and footer. */
export default function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_SCALED_HEIGHT;
}
