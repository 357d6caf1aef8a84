import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { splitFileName } from '../utils/localFile';
import { importFile } from './localFiles';

const MAX_PHOTO_SIDE_LENGTH = 2048;
const JPEG_QUALITY = 0.8;
const JPEG = { format: SaveFormat.JPEG, mime: 'image/jpeg', extension: '.jpg' };
const PNG = { format: SaveFormat.PNG, mime: 'image/png', extension: '.png' };
const DENIED_RESULT = { isDenied: true, files: [] };

/** Downscale `asset` and drop its metadata. A PNG stays a PNG, which keeps a logo's transparency. */
async function importPhoto(asset) {
  const { format, mime, extension } = asset.mimeType === PNG.mime ? PNG : JPEG;
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_PHOTO_SIDE_LENGTH) {
    context.resize({ [asset.width > asset.height ? 'width' : 'height']: MAX_PHOTO_SIDE_LENGTH });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  image.release();
  context.release();
  new File(asset.uri).delete();
  return importFile({ uri, mime, name: `${splitFileName(asset.fileName ?? 'Photo').baseName}${extension}` });
}

const importDocument = ({ uri, name, mimeType }) =>
  importFile({ uri, name, mime: mimeType ?? 'application/octet-stream' });

/** Import one asset at a time: a decoded photo can occupy 200 MB. */
async function importAssets({ assets }, importAsset) {
  const files = [];
  for (const asset of assets ?? []) files.push(await importAsset(asset));
  return { isDenied: false, files };
}

/** Each picker resolves to `{isDenied, files}`; `files` holds LocalFiles and is empty after Cancel. */
export const pickers = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return DENIED_RESULT;
    return importAssets(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }), importPhoto);
  },

  async pickPhotos({ maxCount }) {
    // The system's photo picker needs no permission, so none is requested; a refusal is still honoured.
    const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
    if (status === ImagePicker.PermissionStatus.DENIED) return DENIED_RESULT;
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return importAssets(result, importPhoto);
  },

  async pickDocuments({ mimeTypes, maxCount }) {
    const result = await DocumentPicker.getDocumentAsync({ type: mimeTypes, multiple: maxCount > 1 });
    return importAssets(result, importDocument);
  },

  openSettings: () => Linking.openSettings(),
};
