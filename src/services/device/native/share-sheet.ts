import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../share-sheet';
import { createNamedCopy } from './temporary-files';

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile(uri, fileName) {
    const copy = await createNamedCopy(uri, fileName);
    await shareAsync(copy.uri);
  },
};
