import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'org.offlinemapper.app';

/** Without a token the Android release has neither New Relic's instrumentation nor a network. */
const hasAndroidToken = Boolean(process.env.EXPO_PUBLIC_NEW_RELIC_ANDROID_TOKEN);

const LOCATION_USAGE =
  'Your location shows where you are on the map, places the points you collect and records your ' +
  'tracks, also with the screen off. It stays on this device.';
const CAMERA_USAGE = 'The camera takes the photos and videos that you attach to your features.';
const MICROPHONE_USAGE = 'The microphone records your voice comments and the sound of your videos.';
const PHOTO_LIBRARY_USAGE = 'Choose photos and videos to attach to your features.';
const PHOTO_SAVING_USAGE = 'Save a copy of an attached photo or video to your library.';

const config: ExpoConfig = {
  name: 'Offline Mapper',
  slug: 'offline-mapper',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#14191F',
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      // MapLibre starts to load a default style from this server before it receives the app's.
      MLNTileServerBaseURL: 'file:///dev/null',
      // The share sheet and Quick Look offer to save an image, and crash without this text.
      NSPhotoLibraryAddUsageDescription: PHOTO_SAVING_USAGE,
    },
  },
  plugins: [
    './plugins/with-minimal-permissions.ts',
    '@maplibre/maplibre-react-native',
    'react-native-quick-crypto',
    ['expo-audio', { microphonePermission: MICROPHONE_USAGE, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: MICROPHONE_USAGE,
        photosPermission: PHOTO_LIBRARY_USAGE,
      },
    ],
    [
      'expo-location',
      {
        // A recording that starts in the foreground continues with "while using the app" alone.
        locationWhenInUsePermission: LOCATION_USAGE,
        // The app never asks for "always", but App Store validation finds the call in the library.
        locationAlwaysAndWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/monochrome-icon.png',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F5F4EF',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0E1216' },
      },
    ],
    './plugins/with-file-types.ts',
    './plugins/with-left-to-right-layout.ts',
    ['./plugins/with-on-device-data.ts', { isNetworkAllowed: hasAndroidToken }],
    ...(hasAndroidToken ? ['./plugins/with-diagnostics.ts'] : []),
  ],
};

export default config;
