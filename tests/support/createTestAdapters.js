import { randomUUID } from 'node:crypto';

import { View } from 'react-native';

import { createFakePushService } from '../../dev/adapters/createFakePushService';
import { fakeSecureStorage } from '../../dev/adapters/fakeSecureStorage';

function createTestNetwork(isInitiallyOnline) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

const createPicker = () => jest.fn(async () => ({ isDenied: false, files: [] }));

/** Return in-memory adapters whose functions are Jest mocks. */
export function createTestAdapters({ isOnline = true } = {}) {
  return {
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    haptics: { playLightImpact: jest.fn(async () => {}) },
    localFiles: {
      copyFile: jest.fn(async (file) => ({ ...file, area: 'document', id: randomUUID() })),
      writeFile: jest.fn(async (file) => file),
      downloadFile: jest.fn(async (file) => file),
      hasFile: jest.fn(async () => true),
      removeFile: jest.fn(async () => {}),
      clearCache: jest.fn(async () => {}),
      getUri: jest.fn(async (file) => `file:///${file.area}/${file.id}`),
      getFormPart: jest.fn(async (file) => file.name),
    },
    network: createTestNetwork(isOnline),
    PdfView: (props) => <View testID="pdf-view" {...props} />,
    pickers: {
      takePhoto: createPicker(),
      pickPhotos: createPicker(),
      pickDocuments: createPicker(),
      openSettings: jest.fn(async () => {}),
    },
    push: createFakePushService(),
    secureStorage: fakeSecureStorage,
    sharing: { shareFile: jest.fn(async () => {}) },
  };
}
