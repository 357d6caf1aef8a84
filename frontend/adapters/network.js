import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability probe polls a third-party host; only the link state is used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Call `listener(isOnline)` now and after every change. Return the unsubscribe function. */
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
