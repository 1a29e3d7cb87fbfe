// Expo's description of the app. docs/phones.md lists the settings that it reads.
import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';
import { FIREBASE_FILES, hasFirebase } from './config/firebase';
import PERMISSIONS from './config/permissions.json';
import { version } from './package.json';

const { APP_ID = 'ca.carpool.app', EXPO_PUBLIC_API_URL, GOOGLE_MAPS_KEY, WEB_BASE_URL } = process.env;
const GREEN = '#047857';
const linkHost = EXPO_PUBLIC_API_URL && new URL(EXPO_PUBLIC_API_URL).hostname;

const FIREBASE_PLUGINS: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

const config: ExpoConfig = {
  name: 'Carpool',
  slug: 'carpool',
  version,
  scheme: 'carpool',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSIONS.en }, fr: { ios: PERMISSIONS.fr } },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    infoPlist: PERMISSIONS.en,
  },
  android: {
    package: APP_ID,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: GREEN,
    },
    // The saved trips and chats stay on the device.
    allowBackup: false,
    // expo-task-manager schedules a persisted job, which Android refuses without this.
    permissions: ['RECEIVE_BOOT_COMPLETED'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/app' },
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: WEB_BASE_URL },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: GREEN, dark: { backgroundColor: '#064E3B' } },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSIONS) }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        // A foreground service follows the car behind other apps, with no need for "all the time".
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: GREEN }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
    '@react-native-community/datetimepicker',
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
};

/** Runs at prebuild only. Without these a build succeeds, then shows a blank map or reaches no server. */
function requireSettings<Mod>(mod: Mod): Mod {
  const missing = Object.entries({ EXPO_PUBLIC_API_URL, GOOGLE_MAPS_KEY }).filter(([, value]) => !value);
  if (missing.length > 0) throw new Error(`A phone build needs ${missing.map(([name]) => name).join(' and ')}.`);
  return mod;
}

export default withInfoPlist(withAndroidManifest(config, requireSettings), requireSettings);
