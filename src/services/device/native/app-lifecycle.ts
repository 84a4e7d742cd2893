import { AppState } from 'react-native';
import type { AppLifecycle } from '../app-lifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` for overlays such as a permission or Face ID prompt.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
