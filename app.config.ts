import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.sodiary.app';

// Expo evaluates this file without the app's module resolver, so these tokens are repeated from
// src/constants/colors.ts. A test keeps the two equal.
const LIGHT_COLORS = { background: '#F6F8FA', accent: '#1F5BD8' };
const DARK_COLORS = { background: '#0D1117', accent: '#64B5F6' };

/** Apple's required-reason APIs, as declared by React Native and the linked Expo modules. */
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Sodiary',
  slug: 'sodiary',
  scheme: 'sodiary',
  version: '1.1.1',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_COLORS.accent,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true, typedRoutes: true },
  // ios.backgroundColor is unset, because its one colour would flash in the other scheme. The root
  // view then follows the system scheme until the app sets its token through expo-system-ui.
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '3',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 3,
    backgroundColor: LIGHT_COLORS.background,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // React Native forwards predictive back to BackHandler only from Android 16. On Android 13 to
    // 15, enabling it would bypass BackHandler, and with it the router and usePreventRemove.
    predictiveBackGestureEnabled: false,
    allowBackup: false,
    // The native template, expo-file-system and ML Kit request these.
    blockedPermissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // The router's list of routes is a development aid, which a link could otherwise open.
    ['expo-router', { sitemap: false }],
    // The interface is in English only, so a right-to-left device language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'Sodiary uses the camera to read barcodes on food packages. No picture is saved or sent.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    './plugins/withAndroidBarcodeScanner',
    ['./plugins/withAndroidThemeColors', { light: LIGHT_COLORS, dark: DARK_COLORS }],
    './plugins/withAndroidDebugInternet',
    './plugins/withAndroidBackupRules',
    './plugins/withIosBackupExclusion',
    './plugins/withIosSourceMap',
  ],
};

export default config;
