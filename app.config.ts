import type { ExpoConfig } from 'expo/config';
import palettes from './src/theme/colors.json';

const config: ExpoConfig = {
  name: 'Cuebook',
  slug: 'cuebook',
  scheme: 'cuebook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.cuebook' },
  android: {
    package: 'app.cuebook',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.primary,
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: palettes.light.surface,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
    './plugins/with-async-storage-size.js',
  ],
};

export default config;
