import { createFakePushService } from './createFakePushService';
import { FakeDatePicker } from './FakeDatePicker';
import { fakeHaptics } from './fakeHaptics';
import { fakeLocalFiles } from './fakeLocalFiles';
import { fakeNetwork } from './fakeNetwork';
import { FakePdfView } from './FakePdfView';
import { fakePickers } from './fakePickers';
import { fakeSecureStorage } from './fakeSecureStorage';
import { fakeSharing } from './fakeSharing';

/** Stand-ins for `frontend/adapters/deviceAdapters.js` in the browser preview. */
export const fakeAdapters = {
  DatePicker: FakeDatePicker,
  haptics: fakeHaptics,
  localFiles: fakeLocalFiles,
  network: fakeNetwork,
  PdfView: FakePdfView,
  pickers: fakePickers,
  push: createFakePushService(),
  secureStorage: fakeSecureStorage,
  sharing: fakeSharing,
};
