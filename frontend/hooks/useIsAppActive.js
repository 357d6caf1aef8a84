import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isAppActive = () => focusManager.isFocused();

/** Return whether the app is in the foreground. */
export function useIsAppActive() {
  return useSyncExternalStore(focusManager.subscribe, isAppActive);
}
