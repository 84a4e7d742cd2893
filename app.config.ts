import type { ExpoConfig } from 'expo/config';
import palettes from './src/theme/colors.json';

const { GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY } = process.env;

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
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(GOOGLE_MAPS_ANDROID_API_KEY),
      ios: Boolean(GOOGLE_MAPS_IOS_API_KEY),
    },
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-font',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Cuebook uses the camera to add a photo of a document to an event.',
        microphonePermission: false,
        photosPermission: 'Cuebook uses the photo that you choose as a file of an event.',
      },
    ],
    ['expo-notifications', { color: palettes.light.primary }],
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
    [
      'expo-contacts',
      {
        contactsPermission:
          "Cuebook adds your clients to a group in your contacts, so you see who's calling.",
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Cuebook lists the towns nearest to you first when you search for a venue.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    './plugins/with-async-storage-size.js',
  ],
};

export default config;
