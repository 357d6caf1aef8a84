import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../../styles/theme';

export function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Return the distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, sizes.tabBarMargin);
}

/** Return the height at the bottom of the window that the tab bar or the home indicator covers. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  return useIsTabScreen() ? tabBarOffset + sizes.tabBar : insets.bottom;
}
