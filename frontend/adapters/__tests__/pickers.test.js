import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { localFiles } from '../localFiles';
import { pickers } from '../pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: async () => ({ status: 'undetermined' }),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write('content');
  return file.uri;
}

async function pickPhoto(overrides) {
  const asset = {
    uri: createCacheFile('original'),
    width: 4000,
    height: 3000,
    fileName: 'IMG_1.HEIC',
    ...overrides,
  };
  const image = { saveAsync: async () => ({ uri: createCacheFile('converted') }), release() {} };
  const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
  const { files } = await pickers.pickPhotos({ maxCount: 1 });
  return { asset, file: files[0], resize: context.resize };
}

test.each([
  ['image/heic', { name: 'IMG_1.jpg', mime: 'image/jpeg' }],
  ['image/png', { name: 'IMG_1.png', mime: 'image/png' }],
])('a photo of type %s is imported as %p', async (mimeType, expectedFile) => {
  expect((await pickPhoto({ mimeType })).file).toMatchObject(expectedFile);
});

test.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [800, 600, []],
])('the longer side of a %p by %p photo is limited to 2048', async (width, height, expectedCalls) => {
  expect((await pickPhoto({ width, height })).resize.mock.calls).toEqual(expectedCalls);
});

test('the original photo, with its location data, is deleted', async () => {
  const { asset } = await pickPhoto();

  expect(new File(asset.uri).exists).toBe(false);
});

test('a refused camera permission is reported', async () => {
  expect(await pickers.takePhoto()).toEqual({ isDenied: true, files: [] });
});

test('a picked document becomes a local file', async () => {
  const asset = { uri: createCacheFile('picked'), name: 'Lease.pdf', mimeType: 'application/pdf' };
  DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: [asset] });

  const { files } = await pickers.pickDocuments({ mimeTypes: ['application/pdf'], maxCount: 1 });

  expect(await localFiles.hasFile(files[0])).toBe(true);
});

test('a cancelled picker returns no files', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickDocuments({ mimeTypes: ['*/*'], maxCount: 1 })).toEqual({
    isDenied: false,
    files: [],
  });
});
