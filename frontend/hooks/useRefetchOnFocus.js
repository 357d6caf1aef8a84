import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** Refetch `query` when the user returns to this screen, which stays mounted under other screens and tabs. */
export function useRefetchOnFocus({ refetch, isEnabled }) {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation?.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [navigation, isEnabled, refetch]);
}
