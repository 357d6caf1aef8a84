import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersProvider } from '../contexts/AdaptersContext';
import { NetworkProvider } from '../contexts/NetworkContext';
import { configureApiClient } from '../services/apiClient';

export function createApp({ adapters, apiUrl, children }) {
  configureApiClient({ apiUrl });

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AdaptersProvider adapters={adapters}>
              <NetworkProvider>{children}</NetworkProvider>
            </AdaptersProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
