import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { FilePicker, PickedFile } from '../file-picker';

const PHOTO_OPTIONS = { mediaTypes: 'images', quality: 0.7 } as const;

function convertPhoto({ assets }: ImagePickerResult): PickedFile | 'cancelled' {
  if (!assets?.[0]) return 'cancelled';
  const { uri, extension, size } = new File(assets[0].uri);
  return { uri, name: `Photo ${dayjs().format('YYYY-MM-DD HH.mm')}${extension}`, sizeBytes: size };
}

export const nativeFilePicker: FilePicker = {
  async pickDocuments({ allowsMultiple = false } = {}) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple });
    return (assets ?? []).map(({ uri, name, size }) => ({
      uri,
      name,
      sizeBytes: size ?? new File(uri).size,
    }));
  },

  pickPhoto: async () => convertPhoto(await launchImageLibraryAsync(PHOTO_OPTIONS)),

  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? convertPhoto(await launchCameraAsync(PHOTO_OPTIONS)) : 'denied';
  },
};
