import { registerRootComponent } from 'expo';
import { Dimensions, Platform } from 'react-native';

import { createApp } from '../frontend/app/createApp';
import { SignInTools } from './signIn/SignInTools';

// Each list is required on its own platform only: device modules throw when a browser evaluates them.
const adapters =
  Platform.OS === 'web'
    ? require('./adapters/fakeAdapters').fakeAdapters
    : require('../frontend/adapters/deviceAdapters').deviceAdapters;

// Browser tests set `fanlightApiUrl` before the page loads, so that one export serves any API port.
const apiUrl = globalThis.fanlightApiUrl ?? process.env.EXPO_PUBLIC_API_URL;

// A browser has no system text size. Screenshots set `fanlightFontScale`, then resize the window.
Dimensions.addEventListener('change', ({ window: metrics }) => {
  if (globalThis.fanlightFontScale) metrics.fontScale = globalThis.fanlightFontScale;
});

registerRootComponent(createApp({ adapters: { ...adapters, SignInTools }, apiUrl }));
