import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { FilePicker } from '../file-picker';

const PHOTO_QUALITY = 0.7;

export const nativeFilePicker: FilePicker = {
  async pickDocuments({ allowsMultiple = false } = {}) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple });
    return (assets ?? []).map(({ uri, name, size }) => ({
      uri,
      name,
      sizeBytes: size ?? new File(uri).size,
    }));
  },

  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    const { assets } = await launchCameraAsync({ mediaTypes: 'images', quality: PHOTO_QUALITY });
    if (!assets?.[0]) return 'cancelled';
    const { uri, extension, size } = new File(assets[0].uri);
    const name = `Photo ${dayjs().format('YYYY-MM-DD HH.mm')}${extension}`;
    return { uri, name, sizeBytes: size };
  },
};
