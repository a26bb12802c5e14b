import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID || 'app.triprecording';
const ACCENT = '#0A48B3';
/** Black by day too: it is drawn before the app can know that the user chose the night theme. */
const LAUNCH_GROUND = '#000000';
const NOTIFICATION_ICON = './assets/icons/notification.png';

const WHY_LOCATION =
  'Your location draws the track of a journey and gives its speed and distance, also with the screen off. Journeys stay on this phone.';
const WHY_BLUETOOTH =
  'Bluetooth connects your GPS receiver, heart rate monitor and health sensors, to record their readings with a journey.';
const WHY_MOTION =
  'Motion is recorded with a journey, and tilts the aircraft that is shown in plane mode.';

const android = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

/** What Expo's template, our libraries and their own Android dependencies ask for in vain. */
const UNUSED_PERMISSIONS = [
  ...android('ACTIVITY_RECOGNITION', 'SYSTEM_ALERT_WINDOW'),
  ...android('READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'),
  // All the rest come with expo-notifications: push, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...android('READ_APP_BADGE'),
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

const config: ExpoConfig = {
  name: 'Trip Recording',
  slug: 'trip-recording',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: LAUNCH_GROUND,
  icon: './assets/icons/icon.png',
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/icons/icon.png', dark: './assets/icons/icon-night.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/adaptive.png',
      backgroundColor: ACCENT,
    },
    permissions: android(
      // Without it Android 12 gives about five readings a second, not ten.
      'HIGH_SAMPLING_RATE_SENSORS',
      'POST_NOTIFICATIONS',
      // The location task's jobs are persisted, and without it the first fix crashes the app.
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ),
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    './plugins/without-unused-capabilities',
    './plugins/without-device-transfer',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHY_LOCATION,
        // The app never asks for "Always", but the library links that call and the store looks.
        locationAlwaysAndWhenInUsePermission: WHY_LOCATION,
        locationAlwaysPermission: false,
        motionUsagePermission: WHY_MOTION,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['react-native-ble-plx', { modes: ['central'], bluetoothAlwaysPermission: WHY_BLUETOOTH }],
    ['expo-sensors', { motionPermission: WHY_MOTION }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: ACCENT }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: LAUNCH_GROUND },
    ],
    '@maplibre/maplibre-react-native',
    // This plugin only uploads symbols and source maps, and fails a build that has no key.
    ...(process.env.DATADOG_API_KEY ? ['expo-datadog'] : []),
  ],
};

export default config;
