import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'tw.baibai.almanac';
const CHINESE_NAME = '拜拜農民曆';
const ENGLISH_NAME = 'Baibai Almanac';

// The same values as in src/theme/colors.ts.
const PRIMARY_COLOR = '#9A1E17';
const LIGHT_BACKGROUND_COLOR = '#F8F2E7';
const DARK_BACKGROUND_COLOR = '#16110E';

const config: ExpoConfig = {
  name: CHINESE_NAME,
  slug: 'baibai-almanac',
  scheme: 'baibai-almanac',
  version: packageJson.version,
  userInterfaceStyle: 'automatic',
  backgroundColor: LIGHT_BACKGROUND_COLOR,
  primaryColor: PRIMARY_COLOR,
  icon: './assets/images/icon.png',
  locales: {
    'zh-Hant': { ios: { CFBundleDisplayName: CHINESE_NAME }, android: { app_name: CHINESE_NAME } },
    en: { ios: { CFBundleDisplayName: ENGLISH_NAME }, android: { app_name: ENGLISH_NAME } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      // A device in neither language gets the Chinese name, as it gets the Chinese interface.
      CFBundleDevelopmentRegion: 'zh-Hant',
      ITSAppUsesNonExemptEncryption: false,
      // async-storage is left out of iCloud and device backups by default.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/icon-foreground.png',
      monochromeImage: './assets/images/icon-monochrome.png',
      backgroundColor: PRIMARY_COLOR,
    },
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
    [
      'expo-notifications',
      {
        enableRemoteNotifications: false,
        icon: './assets/images/notification-icon.png',
        color: PRIMARY_COLOR,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    // The plugin adds build steps that upload source maps, which fail without credentials.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
    './plugins/withWidgets',
  ],
};

export default config;
