const { DARK_COLORS, LIGHT_COLORS } = require('@porchling/functions/domain/brand');
const { APP_URL_SCHEME } = require('@porchling/functions/domain/links');
const { ANDROID_CHANNEL_ID } = require('@porchling/functions/domain/notificationTypes');

const { description, version } = require('../package.json');
const {
  BLOCKED_ANDROID_PERMISSIONS,
  IMAGE_PICKER_PERMISSIONS,
  LOCATION_PERMISSIONS,
} = require('./permissions');
const { PRIVACY_MANIFEST } = require('./privacyManifest');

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
    scheme: APP_URL_SCHEME,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: LIGHT_COLORS.primary,
    icon: `${assetsDirectory}/icon.png`,
    ios: {
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        NSLocationDefaultAccuracyReduced: true,
      },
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
          defaultChannel: ANDROID_CHANNEL_ID,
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
