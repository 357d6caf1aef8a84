import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** Refetch `query` when the user returns to this screen, which stays mounted under other screens and tabs. */
export function useRefetchOnFocus({ refetch, isEnabled }) {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!isEnabled || !navigation) return undefined;
    // A screen that opens also gets a focus event, and its query is already fetching.
    let hasBeenHidden = !navigation.isFocused();
    const removeBlurListener = navigation.addListener('blur', () => {
      hasBeenHidden = true;
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (hasBeenHidden) refetch({ cancelRefetch: false });
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation, isEnabled, refetch]);
}
