import type { ExpoConfig } from 'expo/config';
import palettes from './src/theme/colors.json';

const GOOGLE_MAPS_ANDROID_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const GOOGLE_MAPS_IOS_API_KEY = process.env.GOOGLE_MAPS_IOS_API_KEY;

/** Both stores require a higher number with each upload. */
const BUILD_NUMBER = 2;

const APPLICATION_ID = 'app.cuebook';

/** Apple's reason codes, from the privacy manifests of React Native and the installed libraries. */
const PRIVACY_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Cuebook',
  slug: 'cuebook',
  scheme: 'cuebook',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" action needs it.
      NSPhotoLibraryAddUsageDescription:
        'Cuebook saves a picture to your photos when you ask it to.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // A backup would copy the cache, the outbox and this phone's contact ids to another phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
        // Never requested, but the App Store requires the text because the library links to Photos.
        photosPermission: 'Cuebook uses the photo that you choose as a file of an event.',
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Cuebook uses Face ID to unlock without your password.' },
    ],
    // Plugins apply in reverse order, so this one must precede expo-notifications.
    './plugins/without-push-entitlement.js',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.primary },
    ],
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
