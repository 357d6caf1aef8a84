import { haptics } from './haptics';
import { network } from './network';
import { secureStorage } from './secureStorage';

/** The phone's implementations. `dev/adapters/fakeAdapters.js` has a stand-in under each key. */
export const deviceAdapters = {
  haptics,
  network,
  secureStorage,
};
