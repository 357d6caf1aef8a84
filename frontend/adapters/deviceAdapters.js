import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { localFiles } from './localFiles';
import { network } from './network';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { pushService } from './pushService';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

/** The phone's implementations. `dev/adapters/fakeAdapters.js` has a stand-in under each key. */
export const deviceAdapters = {
  DatePicker,
  haptics,
  localFiles,
  network,
  PdfView,
  pickers,
  push: pushService,
  secureStorage,
  sharing,
};
