import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { Camera, PickedFile } from '../types/device';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

function toPickedFiles(result: ImagePicker.ImagePickerResult): PickedFile[] {
  return (result.assets ?? []).map(({ uri, mimeType }) => ({
    uri,
    mime: mimeType ?? 'image/jpeg',
  }));
}

export const camera: Camera = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    return toPickedFiles(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickedFiles(result) : [];
  },

  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return toPickedFiles(result);
  },

  async pickFiles() {
    const { assets } = await getDocumentAsync({
      type: ['application/pdf', 'image/jpeg', 'image/png'],
      multiple: true,
    });
    return (assets ?? []).map(({ uri, mimeType, name, size }) => ({
      uri,
      name,
      mime: mimeType ?? 'application/octet-stream',
      sizeBytes: size,
    }));
  },

  async compressImage(uri) {
    const context = ImageManipulator.manipulate(uri);
    // The rendered size accounts for EXIF orientation.
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > MAX_EDGE_PIXELS) {
      context.resize(
        original.width >= original.height
          ? { width: MAX_EDGE_PIXELS }
          : { height: MAX_EDGE_PIXELS },
      );
    }
    const resized = await context.renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A decoded photo holds tens of megabytes of native memory until it is released.
    [original, resized, context].forEach((sharedObject) => sharedObject.release());
    return { uri: result.uri, mime: 'image/jpeg' };
  },
};
