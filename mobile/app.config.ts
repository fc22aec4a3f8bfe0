// Expo transpiles this file only. The hook, which must come first, loads the TypeScript it imports.
import 'tsx/cjs';

import { LANGUAGES } from '@tamarindo/core';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { BLOCKED_PERMISSIONS } from './plugins/android/blocked-permissions';
import { readBuildSettings } from './plugins/build-settings';
import { PRIVACY_MANIFEST } from './plugins/ios/privacy-manifest';
import { IOS_LOCALES } from './plugins/ios/with-strings-table';
import { withLocalPlugins } from './plugins/with-local-plugins';
import { PALETTES } from './src/shared/design/palettes';
import { APP_SCHEME } from './src/shared/links/app-link';
import { VOICE_CATALOGUE } from './src/shared/voice';

const settings = readBuildSettings(process.env);
const { bundleId, buildNumber, hasAppActions } = settings;
const { light: lightColors, dark: darkColors } = PALETTES.warm;

const config: ExpoConfig = {
  name: VOICE_CATALOGUE.en.displayName,
  slug: 'tamarindo',
  version,
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  primaryColor: lightColors.accent,
  extra: { hasAppActions },
  ios: {
    bundleIdentifier: bundleId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: bundleId,
    versionCode: buildNumber,
    // Sync restores the recipes. A backup would restore local state without its session token.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: lightColors.tint,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    // An app built with Xcode 27 does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-localization',
      { supportedLocales: { ios: Object.values(IOS_LOCALES), android: LANGUAGES } },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/brand/notification-icon.png',
        color: lightColors.accent,
        sounds: ['./assets/sounds/timer_done.wav'],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          extensionBundleIdentifier: `${bundleId}.share`,
          appGroupId: `group.${bundleId}`,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
        },
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 180,
        backgroundColor: lightColors.page,
        dark: { image: './assets/brand/splash.png', backgroundColor: darkColors.page },
      },
    ],
  ],
};

export default withLocalPlugins(config, settings);
