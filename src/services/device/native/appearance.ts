import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from '../appearance';

export const nativeAppearance: Appearance = {
  setThemePreference: (preference) =>
    SystemAppearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
