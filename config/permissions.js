const LOCATION_PERMISSIONS = {
  locationWhenInUsePermission:
    'Porchling uses your approximate location to show what nearby families are giving away. Neighbors see only a rough distance.',
  locationAlwaysPermission: false,
  locationAlwaysAndWhenInUsePermission: false,
  // Never requested, but expo-location links CoreMotion, and App Store Connect rejects such a
  // binary without this purpose string (ITMS-90683).
  motionUsagePermission: 'Porchling does not use your motion or fitness activity.',
};

const IMAGE_PICKER_PERMISSIONS = {
  cameraPermission: 'Porchling uses the camera to take photos of the items you give away.',
  photosPermission: 'Porchling adds the photos you choose to the items you give away.',
  microphonePermission: false,
};

/** Declared by ShortcutBadger, a dependency of expo-notifications. The app sets no icon badge. */
const LAUNCHER_BADGE_PERMISSIONS = [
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

/**
 * Permissions that a library or Expo's template declares and that the app never uses.
 * WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it before Android 10.
 */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  ...LAUNCHER_BADGE_PERMISSIONS,
];

module.exports = { BLOCKED_ANDROID_PERMISSIONS, IMAGE_PICKER_PERMISSIONS, LOCATION_PERMISSIONS };
