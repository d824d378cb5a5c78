import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.airmark.mobile';
const ACCENT_COLOR = '#2F45E8';

const SPLASH_SCREEN = {
  image: './assets/icons/splash-light.png',
  imageWidth: 112,
  backgroundColor: '#ECEAE6',
  dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#101114' },
};

/** Expo's template and the libraries' own manifests add these. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const PLUGINS: ExpoConfig['plugins'] = [
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-splash-screen', SPLASH_SCREEN],
  [
    'react-native-ble-plx',
    {
      neverForLocation: true,
      bluetoothAlwaysPermission: 'Airmark uses Bluetooth to connect to your jump mat.',
    },
  ],
];

/** Fails the build, because a release with such an address would send passwords in clear text. */
function checkReleaseApiUrl(apiUrl = ''): void {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`A release build requires an https EXPO_PUBLIC_API_URL, got "${apiUrl}"`);
  }
}

export default function createAppConfig(): ExpoConfig {
  const { NODE_ENV, EXPO_PUBLIC_API_URL } = process.env;
  if (NODE_ENV === 'production') checkReleaseApiUrl(EXPO_PUBLIC_API_URL);
  return {
    name: 'Airmark',
    slug: 'airmark',
    version,
    platforms: ['ios', 'android'],
    icon: './assets/icons/app.png',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: ACCENT_COLOR,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      // The server is the backup of an account's records, which include athletes' personal data.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-foreground.png',
        monochromeImage: './assets/icons/adaptive-monochrome.png',
        backgroundColor: ACCENT_COLOR,
      },
    },
    plugins: PLUGINS,
  };
}
