import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo's reachability probe polls a third-party host; only the link state is used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Call `listener(isOnline)` now and after every change. Return the unsubscribe function. */
  subscribe(listener) {
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS does not report a change that happens while the app is in the background.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  },
};
