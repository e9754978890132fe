import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'tw.baibai.almanac';

const config: ExpoConfig = {
  name: '拜拜農民曆',
  slug: 'baibai-almanac',
  scheme: 'baibai-almanac',
  version: packageJson.version,
  userInterfaceStyle: 'automatic',
  backgroundColor: '#F8F2E7',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      // async-storage is left out of iCloud and device backups by default.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    // Without exact alarms, Android can deliver a reminder an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-font', { fonts: ['./assets/fonts/NotoSerifTC-Bold.ttf'] }],
    ['expo-localization', { supportedLocales: { ios: ['zh-Hant', 'en'] } }],
    ['expo-notifications', { enableRemoteNotifications: false }],
    './plugins/withWidgets',
  ],
};

export default config;
