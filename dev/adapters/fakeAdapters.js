import { fakeHaptics } from './fakeHaptics';
import { fakeNetwork } from './fakeNetwork';
import { fakeSecureStorage } from './fakeSecureStorage';

/** Stand-ins for `frontend/adapters/deviceAdapters.js`, used by the browser preview and by Jest. */
export const fakeAdapters = {
  haptics: fakeHaptics,
  network: fakeNetwork,
  secureStorage: fakeSecureStorage,
};
