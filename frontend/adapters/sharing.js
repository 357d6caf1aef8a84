import * as Sharing from 'expo-sharing';

import { getDeviceFile } from './localFiles';

export const sharing = {
  /** Open the system's share sheet for the LocalFile `file`. */
  shareFile: (file) =>
    Sharing.shareAsync(getDeviceFile(file).uri, { mimeType: file.mime, dialogTitle: file.name }),
};
