import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const LIGHT_BACKGROUND = '#F7F3EA';
const DARK_BACKGROUND = '#161412';

// Only the development variant may use the network, to reach Metro. Its identifier differs, so
// that it cannot be published in place of the release.
const isDevelopmentVariant = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopmentVariant ? 'com.tejun.app.dev' : 'com.tejun.app';

/** Permissions that Expo's template and libraries declare and the app does not use. */
const blockedPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  ...(isDevelopmentVariant ? [] : ['android.permission.INTERNET']),
];

/** The union of the reason codes in the PrivacyInfo.xcprivacy files of the dependencies. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Tejun',
  slug: 'tejun',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon-light.png',
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: applicationId,
    icon: { light: './assets/icon-light.png', dark: './assets/icon-dark.png' },
    supportsTablet: true,
    // An iPad app that supports multitasking must support all four orientations.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    permissions: ['android.permission.VIBRATE'],
    blockedPermissions,
    allowBackup: false,
    // With 'resize', the keyboard covers the text fields of a bottom sheet.
    softwareKeyboardLayoutMode: 'pan',
    // Sheets, dialogs and correction rely on BackHandler.
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 192,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

/** Android 16 ignores `orientation` on large screens unless the manifest sets this property. */
function withAndroidTabletOrientation(baseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(baseConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const attributes = {
      'android:name': 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
      'android:value': 'true',
    };
    Object.assign(application, { property: [{ $: attributes }] });
    return manifestConfig;
  });
}

export default withAndroidTabletOrientation(config);
