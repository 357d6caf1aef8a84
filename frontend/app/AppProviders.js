import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import DialogProvider from '../components/modals/DialogProvider';
import ToastProvider from '../components/ui/ToastProvider';
import { AdaptersProvider } from '../contexts/AdaptersContext';
import { AuthProvider, useAuth } from '../contexts/AuthContext';
import { NetworkProvider } from '../contexts/NetworkContext';
import { PendingLinkProvider } from '../contexts/PendingLinkContext';
import { ErrorBoundary } from './ErrorBoundary';
import { QueryProvider } from './QueryProvider';

export function AppProviders({ adapters, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersProvider adapters={adapters}>
            <NetworkProvider>
              <ToastProvider>
                <AuthProvider>
                  <PendingLinkProvider>
                    <ScopedProviders>{children}</ScopedProviders>
                  </PendingLinkProvider>
                </AuthProvider>
              </ToastProvider>
            </NetworkProvider>
          </AdaptersProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Remounts `children` with a separate query cache when the user or the active membership changes. */
function ScopedProviders({ children }) {
  const { scopeKey } = useAuth();

  return (
    <ErrorBoundary key={scopeKey}>
      <QueryProvider>
        <DialogProvider>{children}</DialogProvider>
      </QueryProvider>
    </ErrorBoundary>
  );
}
