import type { ExpoConfig } from 'expo/config';

import packageManifest from './package.json';

const APPLICATION_ID = 'app.verbalreasoning.practice';
const BRAND_COLOR = '#14213D';

/** Permissions that the template or a library declares and this app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Remote push, from the Firebase library inside expo-notifications.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // Launcher badge counts, from the ShortcutBadger library inside expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// A debug build loads its JavaScript over the network, so it alone keeps INTERNET.
const isDebugBuild = process.env.APP_VARIANT === 'debug';

const config: ExpoConfig = {
  name: 'Verbal Reasoning',
  slug: 'verbal-reasoning-practice',
  version: packageManifest.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSPhotoLibraryAddUsageDescription: 'Lets you save your score card to Photos.' },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      ...UNUSED_PERMISSIONS,
      ...(isDebugBuild ? [] : ['android.permission.INTERNET']),
    ],
  },
  plugins: [
    ['expo-notifications', { icon: './assets/icons/notification.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 112,
        backgroundColor: '#FAF8F3',
        dark: { backgroundColor: '#0D1424' },
      },
    ],
  ],
};

export default config;
