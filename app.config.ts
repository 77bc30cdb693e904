import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 1;

// A development build loads its code from Metro, so it needs the network. Its own application id
// keeps it out of the stores and away from the data of an installed release.
const isDevelopment = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopment ? 'com.drawsheet.app.dev' : 'com.drawsheet.app';

/** Expo's template and modules declare these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: isDevelopment ? 'Drawsheet Dev' : 'Drawsheet',
  slug: 'drawsheet',
  scheme: 'drawsheet',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#125338',
    },
    allowBackup: false,
    blockedPermissions: isDevelopment
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: '#061A13' },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
