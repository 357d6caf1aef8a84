import { randomUUID } from 'expo-crypto';

import { writeBlob } from './fakeLocalFiles';

/** While this localStorage key is set, the camera and the photo library are denied. */
const DENIAL_KEY = 'fanlight.dev.isPhotoAccessDenied';

function openFileChooser({ mimeTypes, maxCount }) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, accept: mimeTypes.join(), multiple: maxCount > 1 });
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function importBrowserFile(browserFile) {
  const file = { area: 'cache', id: randomUUID(), name: browserFile.name, mime: browserFile.type };
  return writeBlob(file, await browserFile.arrayBuffer());
}

async function pickDocuments(options) {
  const browserFiles = await openFileChooser(options);
  return { isDenied: false, files: await Promise.all(browserFiles.map(importBrowserFile)) };
}

async function pickPhotos({ maxCount }) {
  if (localStorage.getItem(DENIAL_KEY)) return { isDenied: true, files: [] };
  return pickDocuments({ mimeTypes: ['image/*'], maxCount });
}

/** Every picker is the browser's file chooser. Photos are not downscaled. */
export const fakePickers = {
  takePhoto: () => pickPhotos({ maxCount: 1 }),
  pickPhotos,
  pickDocuments,
  openSettings: async () => localStorage.removeItem(DENIAL_KEY),
};
