const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

const UNTRANSPILED_APP_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'p-timeout',
];

/** Reading a global is slow in Jest's sandbox, so each module receives these as parameters. */
const INJECTED_GLOBALS = ['Array', 'Math', 'Object'];

const STACK_LIMIT_SETUP = '<rootDir>/__tests__/support/stackTraceLimit.js';

/** These test files cover no platform-specific code, so one of the two presets skips each. */
const SKIPPED_TESTS = {
  ios: [
    'screens/browse',
    'screens/browseSearch',
    'screens/give',
    'screens/itemDetail',
    'screens/myLoop',
  ],
  android: [
    'app/adapters/crashReporter',
    'app/adapters/firebaseServices',
    'app/adapters/mediaStore',
    'app/browseOrigin',
    'screens/alerts',
    'screens/chat',
    'screens/chatComposer',
    'screens/giveDrafts',
    'screens/updates',
  ],
};

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    setupFiles: [STACK_LIMIT_SETUP],
    testMatch: [`<rootDir>/__tests__/${name}/**/*.test.js`],
    transform: {
      '\\.m?js$': [
        'babel-jest',
        { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] },
      ],
    },
    transformIgnorePatterns: ['/node_modules/(?!p-timeout/)'],
  };
}

function createPhoneProject(name, { watchPlugins, ...preset }) {
  // Metro also compiles for Hermes, which needs fewer transforms than the preset's default engine.
  const [transformer, { caller }] = preset.transform['\\.[jt]sx?$'];
  const scriptTransform = [transformer, { caller: { ...caller, engine: 'hermes' } }];
  return {
    ...preset,
    displayName: name,
    clearMocks: true,
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    testMatch: ['<rootDir>/__tests__/{app,screens,acceptance}/**/*.test.js'],
    testPathIgnorePatterns: SKIPPED_TESTS[name].map((testPath) => `/${testPath}.test.js`),
    resolver: '<rootDir>/__tests__/support/phoneResolver.js',
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    transform: { ...preset.transform, '\\.[jt]sx?$': scriptTransform, '\\.mjs$': scriptTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_APP_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: [
      STACK_LIMIT_SETUP,
      '<rootDir>/__tests__/support/phoneEnvironment.js',
      ...preset.setupFiles,
    ],
    setupFilesAfterEnv: [
      '<rootDir>/__tests__/support/timerSetup.js',
      '<rootDir>/__tests__/support/nativeModuleMocks.js',
      '<rootDir>/__tests__/support/imageMocks.js',
      '<rootDir>/__tests__/support/storeRegistry.js',
      '<rootDir>/__tests__/support/consoleGuard.js',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    ...['domain', 'rules', 'functions', 'tooling', 'browser'].map(createNodeProject),
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
  ],
};
