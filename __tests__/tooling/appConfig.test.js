import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv, promisify } from 'node:util';

import sharp from 'sharp';

import { parseEnvironment } from '../../config/environment';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const EXAMPLE_ENVIRONMENT = parseEnv(
  readFileSync(path.join(ROOT_DIRECTORY, '.env.example'), 'utf8'),
);

/** Runs `expo config --type introspect` with no variables other than `environment`. */
async function introspectConfig(projectDirectory, environment) {
  const { stdout } = await promisify(execFile)(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'),
    ['config', projectDirectory, '--type', 'introspect', '--json'],
    {
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        ...environment,
      },
    },
  );
  const { _internal, ...config } = JSON.parse(stdout);
  const { ios, android } = _internal.modResults;
  return {
    config,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    manifest: android.manifest.manifest,
  };
}

function listAndroidPermissions(manifest, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function expectImagesToExist(config, projectDirectory) {
  const imagePaths = JSON.stringify(config).match(/[^"]+\.png/g);
  const missingPaths = imagePaths.filter(
    (imagePath) => !existsSync(path.join(projectDirectory, imagePath)),
  );
  expect(missingPaths).toEqual([]);
}

describe('release configuration', () => {
  let release;

  beforeAll(async () => {
    release = await introspectConfig(ROOT_DIRECTORY, EXAMPLE_ENVIRONMENT);
  });

  test('the Android manifest declares only permissions that the app uses', () => {
    expect(listAndroidPermissions(release.manifest, { isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("the Android manifest removes the libraries' unused permissions", () => {
    expect(listAndroidPermissions(release.manifest, { isRemoved: true })).toEqual(
      expect.arrayContaining([
        'ACCESS_FINE_LOCATION',
        'READ_APP_BADGE',
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
      ]),
    );
  });

  test('iOS has only the intended purpose strings', () => {
    const purposeStrings = Object.entries(release.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(purposeStrings)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('photos of the items'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photos you choose'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('approximate location'),
      NSMotionUsageDescription: expect.stringContaining('does not use'),
      // A build phase of expo-dev-client removes this entry from a release binary.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('iOS requests approximate location', () => {
    expect(release.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  test('iOS is entitled to the link domain, Apple sign-in and push', () => {
    expect(release.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:porchling.example'],
      'com.apple.developer.applesignin': ['Default'],
      'aps-environment': expect.any(String),
    });
  });

  test('Android verifies app links for the share and sign-in paths only', () => {
    const intentFilters = release.manifest.application[0].activity[0]['intent-filter'];
    const verifiedLinks = intentFilters
      .filter(({ $ }) => $?.['android:autoVerify'] === 'true')
      .flatMap(({ data }) => data.map(({ $ }) => $));

    const origin = { 'android:scheme': 'https', 'android:host': 'porchling.example' };
    expect(verifiedLinks).toEqual([
      { ...origin, 'android:pathPrefix': '/s/' },
      { ...origin, 'android:path': '/sign-in' },
    ]);
  });

  test("iOS registers the app's URL schemes and Google's redirect scheme", () => {
    expect(release.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual([
      'porchling',
      'app.porchling',
      'com.googleusercontent.apps.000000000000-ios',
    ]);
  });

  test('neither platform allows cleartext HTTP to the internet', () => {
    expect(release.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(release.manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  test('the privacy manifest declares location as coarse, linked and not used for tracking', () => {
    const locationTypes = release.config.ios.privacyManifests.NSPrivacyCollectedDataTypes.filter(
      (dataType) => dataType.NSPrivacyCollectedDataType.endsWith('Location'),
    );

    expect(locationTypes).toMatchObject([
      {
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCoarseLocation',
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
      },
    ]);
  });

  test('every configured image exists', () => {
    expectImagesToExist(release.config, ROOT_DIRECTORY);
  });

  test('the store icon is 1024 pixels square with no alpha channel', async () => {
    const metadata = await sharp(path.join(ROOT_DIRECTORY, release.config.icon)).metadata();

    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});

describe('release environment', () => {
  test('expo config fails and names a missing variable', async () => {
    const { SENTRY_DSN, ...environment } = EXAMPLE_ENVIRONMENT;

    await expect(introspectConfig(ROOT_DIRECTORY, environment)).rejects.toThrow(
      'SENTRY_DSN is not set',
    );
  });

  test.each(Object.keys(EXAMPLE_ENVIRONMENT))('a blank %s is refused by name', (name) => {
    expect(() => parseEnvironment({ ...EXAMPLE_ENVIRONMENT, [name]: ' ' })).toThrow(
      `${name} is empty`,
    );
  });

  test.each([
    ['PUBLIC_BASE_URL', 'porchling.example'],
    ['PUBLIC_BASE_URL', 'http://porchling.example'],
    ['PUBLIC_BASE_URL', 'https://functions.example/handleHttpRequest'],
    ['SUPPORT_EMAIL', 'help'],
    ['GOOGLE_IOS_CLIENT_ID', 'com.googleusercontent.apps.1-ios'],
    ['SENTRY_DSN', 'publickey'],
  ])('%s=%s is refused by name', (name, value) => {
    expect(() => parseEnvironment({ ...EXAMPLE_ENVIRONMENT, [name]: value })).toThrow(
      `${name} must`,
    );
  });

  test('PUBLIC_BASE_URL is normalized to its origin', () => {
    const environment = { ...EXAMPLE_ENVIRONMENT, PUBLIC_BASE_URL: ' https://Porchling.example/ ' };

    expect(parseEnvironment(environment).PUBLIC_BASE_URL).toBe('https://porchling.example');
  });
});

describe('development configuration without environment variables', () => {
  let development;

  beforeAll(async () => {
    development = await introspectConfig(DEV_DIRECTORY, {});
  });

  test('the web platform is enabled', () => {
    expect(development.config.platforms).toEqual(['ios', 'android', 'web']);
  });

  test('iOS allows cleartext HTTP to the emulators', () => {
    expect(development.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('every configured image exists', () => {
    expectImagesToExist(development.config, DEV_DIRECTORY);
  });
});
