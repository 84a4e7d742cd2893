import { openSettings, openURL } from 'expo-linking';
import type { Links } from '../links';

export const nativeLinks: Links = {
  async open(url) {
    await openURL(url);
  },
  openSettings,
};
