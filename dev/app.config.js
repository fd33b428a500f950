const { createBaseConfig } = require('../config/baseConfig');

const APPLICATION_ID = 'app.porchling.dev';

const baseConfig = createBaseConfig({ assetsDirectory: '../assets' });

module.exports = {
  ...baseConfig,
  name: 'Porchling Dev',
  platforms: [...baseConfig.platforms, 'web'],
  ios: {
    ...baseConfig.ios,
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      ...baseConfig.ios.infoPlist,
      // The emulators serve cleartext HTTP. On Android, Expo's debug manifest already allows it.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: { ...baseConfig.android, package: APPLICATION_ID },
  web: { name: baseConfig.name, favicon: baseConfig.icon },
  // Only `eas build` needs the project id.
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};
