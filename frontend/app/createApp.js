import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';

import { configureApiClient } from '../services/apiClient';
import { fontAssets } from '../styles/fonts';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './RootNavigator';

/** Return the root component. `adapters` holds everything that differs between a phone and a stand-in. */
export function createApp({ adapters, apiUrl }) {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the address of the API before bundling.');
  }
  configureApiClient({ apiUrl });
  SplashScreen.preventAutoHideAsync();

  return function App() {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    if (!areFontsLoaded && !fontError) return null;

    return (
      <AppProviders adapters={adapters}>
        <StatusBar style="light" />
        <RootNavigator />
      </AppProviders>
    );
  };
}
