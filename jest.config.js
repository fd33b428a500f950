const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

const UNTRANSPILED_APP_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase',
  '@gorhom',
  '@shopify/flash-list',
];

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/__tests__/${name}/**/*.test.js`],
    transform: {
      '\\.m?js$': [
        'babel-jest',
        { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] },
      ],
    },
  };
}

function createPhoneProject(name, { watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName: name,
    testMatch: ['<rootDir>/__tests__/{app,screens,acceptance}/**/*.test.js'],
    resolver: '<rootDir>/__tests__/support/phoneResolver.js',
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_APP_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: ['<rootDir>/__tests__/support/phoneEnvironment.js', ...preset.setupFiles],
    setupFilesAfterEnv: [
      '<rootDir>/__tests__/support/nativeModuleMocks.js',
      '<rootDir>/__tests__/support/imageMocks.js',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    ...['domain', 'rules', 'functions', 'tooling', 'browser'].map(createNodeProject),
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
  ],
};
