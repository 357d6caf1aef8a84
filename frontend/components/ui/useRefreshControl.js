import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../../styles/theme';

// Offline, a refetch is paused and its promise does not settle until reconnection.
const MAX_SPINNER_MS = 5000;

/** Return a pull-to-refresh control that spins during `onRefresh`; undefined without `onRefresh`. */
export default function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  function handleRefresh() {
    setIsRefreshing(true);
    const timeoutId = setTimeout(() => setIsRefreshing(false), MAX_SPINNER_MS);
    Promise.resolve(onRefresh()).finally(() => {
      clearTimeout(timeoutId);
      setIsRefreshing(false);
    });
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
