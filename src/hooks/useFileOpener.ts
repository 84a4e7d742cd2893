import { useState } from 'react';
import { showToast } from '@/utils/toast';
import { useServices } from './useServices';

/** `getUri` may download the file. Each failure is shown as a toast. */
export function useFileOpener(fileName: string, getUri: () => Promise<string> | string) {
  const { fileViewer, shareSheet } = useServices();
  const [isLoading, setIsLoading] = useState(false);

  async function loadUri(): Promise<string | undefined> {
    if (isLoading) return undefined;
    setIsLoading(true);
    try {
      return await getUri();
    } catch {
      showToast(
        "This file couldn't be downloaded. Check your connection and free storage.",
        'error',
      );
      return undefined;
    } finally {
      setIsLoading(false);
    }
  }

  async function handOverFile(sendFile: (uri: string) => Promise<void>) {
    const uri = await loadUri();
    if (!uri) return;
    await sendFile(uri).catch(() => showToast('No app on this phone can open this file.', 'error'));
  }

  return {
    isLoading,
    openFile: () => void handOverFile((uri) => fileViewer.openFile(uri, fileName)),
    shareFile: () => void handOverFile((uri) => shareSheet.shareFile(uri, fileName)),
  };
}
