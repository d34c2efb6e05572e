// Expo transpiles this file only. tsx lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidStyles } from 'expo/config-plugins';

import { version } from './package.json';
import { COLORS } from './src/constants/tokens';
import { PERMISSION_TEXTS } from './src/i18n/permissionTexts';
import { parseBuildEnvironment } from './src/platform/buildEnvironment';

/** Android's date and time dialogs and text selection handles are otherwise teal. */
function withAndroidAccentColor(appConfig: ExpoConfig): ExpoConfig {
  return withAndroidStyles(appConfig, (config) => {
    config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return config;
  });
}

// A function, because Expo first loads this module before it sets NODE_ENV and reads .env.
export default function createAppConfig(): ExpoConfig {
  const { applicationId, buildNumber, settings } = parseBuildEnvironment(process.env);

  return withAndroidAccentColor({
    name: 'Sayso',
    slug: 'sayso',
    version,
    platforms: ['ios', 'android'],
    // Google sign-in returns to the app through the application id.
    scheme: ['sayso', applicationId],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: COLORS.dark.accentFill,
    locales: { en: { ios: PERMISSION_TEXTS.en }, 'zh-Hans': { ios: PERMISSION_TEXTS.zh } },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...PERMISSION_TEXTS.en,
        // AsyncStorage holds key-phrases, which must not reach iCloud.
        RCTAsyncStorageExcludeFromBackup: true,
      },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: COLORS.dark.backgroundTint,
      },
      // AsyncStorage holds key-phrases, which must not reach Google Drive.
      allowBackup: false,
      // Libraries and Expo's template declare these. The system pickers need no storage permission.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-camera',
      'expo-image-picker',
      ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 180,
          backgroundColor: COLORS.light.background,
          dark: { backgroundColor: COLORS.dark.background },
        },
      ],
      // Uploads source maps during a native build, which fails without a Sentry account.
      ...(settings.sentryDsn ? ['@sentry/react-native/expo'] : []),
    ],
    extra: settings,
  });
}
