import { registerRootComponent } from 'expo';

import { deviceAdapters } from './frontend/adapters/deviceAdapters';
import { createApp } from './frontend/app/createApp';

registerRootComponent(createApp({ adapters: deviceAdapters, apiUrl: process.env.EXPO_PUBLIC_API_URL }));
