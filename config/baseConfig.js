const { DARK_COLORS, LIGHT_COLORS } = require('@porchling/functions/domain/brand');

const { description, version } = require('../package.json');
const { PRIVACY_MANIFEST } = require('./privacyManifest');

const LOCATION_PERMISSIONS = {
  locationWhenInUsePermission:
    'Porchling uses your approximate location to show what nearby families are giving away. Neighbors see only a rough distance.',
  locationAlwaysPermission: false,
  locationAlwaysAndWhenInUsePermission: false,
  motionUsagePermission: false,
};

const IMAGE_PICKER_PERMISSIONS = {
  cameraPermission: 'Porchling uses the camera to take photos of the items you give away.',
  photosPermission: 'Porchling adds the photos you choose to the items you give away.',
  microphonePermission: false,
};

/** Permissions that a library or Expo's template declares and that the app never uses. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/**
 * Returns the part of the Expo configuration that depends on no account or domain.
 * `assetsDirectory` is relative to the root of the Expo project.
 */
function createBaseConfig({ assetsDirectory }) {
  return {
    name: 'Porchling',
    slug: 'porchling',
    description,
    version,
    scheme: 'porchling',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: LIGHT_COLORS.primary,
    icon: `${assetsDirectory}/icon.png`,
    ios: {
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSLocationDefaultAccuracyReduced: true },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      // AsyncStorage holds the session's refresh token, which must not be copied to a backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon-foreground.png`,
        backgroundImage: `${assetsDirectory}/adaptive-icon-background.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon-monochrome.png`,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ['expo-location', LOCATION_PERMISSIONS],
      ['expo-image-picker', IMAGE_PICKER_PERMISSIONS],
      [
        'expo-notifications',
        {
          icon: `${assetsDirectory}/notification-icon.png`,
          color: LIGHT_COLORS.primary,
          defaultChannel: 'default',
        },
      ],
      [
        'expo-splash-screen',
        {
          image: `${assetsDirectory}/splash-icon.png`,
          imageWidth: 180,
          backgroundColor: LIGHT_COLORS.headerStart,
          dark: { backgroundColor: DARK_COLORS.background },
        },
      ],
    ],
  };
}

module.exports = { createBaseConfig };
