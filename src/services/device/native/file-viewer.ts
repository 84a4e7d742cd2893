import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileViewer } from '../file-viewer';
import { createNamedCopy } from './temporary-files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const nativeFileViewer: FileViewer = {
  async openFile(uri, fileName) {
    const copy = await createNamedCopy(uri, fileName);
    // On iOS, the apps that can open a file are listed in the share sheet.
    if (Platform.OS === 'ios') return shareAsync(copy.uri);
    await startActivityAsync('android.intent.action.VIEW', {
      data: copy.contentUri,
      type: copy.type,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
