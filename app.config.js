const { buildSharePath, SIGN_IN_PATH } = require('@porchling/functions/domain/links');

const { createBaseConfig } = require('./config/baseConfig');
const { parseEnvironment } = require('./config/environment');

/** Google's iOS SDK returns to the app through its client id in reverse-DNS order. */
function getGoogleUrlScheme(iosClientId) {
  return iosClientId.split('.').reverse().join('.');
}

module.exports = function createReleaseConfig() {
  const environment = parseEnvironment(process.env);
  const baseConfig = createBaseConfig({ assetsDirectory: './assets' });
  const linkHost = new URL(environment.PUBLIC_BASE_URL).host;

  return {
    ...baseConfig,
    ios: {
      ...baseConfig.ios,
      bundleIdentifier: environment.IOS_BUNDLE_ID,
      associatedDomains: [`applinks:${linkHost}`],
      usesAppleSignIn: true,
    },
    android: {
      ...baseConfig.android,
      package: environment.ANDROID_PACKAGE_NAME,
      googleServicesFile: environment.GOOGLE_SERVICES_JSON,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [
            { scheme: 'https', host: linkHost, pathPrefix: buildSharePath('') },
            { scheme: 'https', host: linkHost, path: SIGN_IN_PATH },
          ],
        },
      ],
    },
    plugins: [
      ...baseConfig.plugins,
      'expo-apple-authentication',
      ['expo-dev-client', { addGeneratedScheme: false }],
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: getGoogleUrlScheme(environment.GOOGLE_IOS_CLIENT_ID) },
      ],
      [
        '@sentry/react-native/expo',
        { organization: environment.SENTRY_ORG, project: environment.SENTRY_PROJECT },
      ],
    ],
    // index.js reads these through expo-constants. They ship in the binary, so none is a secret.
    extra: {
      settings: {
        publicBaseUrl: environment.PUBLIC_BASE_URL,
        supportEmail: environment.SUPPORT_EMAIL,
      },
      firebaseOptions: {
        projectId: environment.FIREBASE_PROJECT_ID,
        apiKey: environment.FIREBASE_API_KEY,
        appId: environment.FIREBASE_APP_ID,
      },
      googleClientIds: {
        webClientId: environment.GOOGLE_WEB_CLIENT_ID,
        iosClientId: environment.GOOGLE_IOS_CLIENT_ID,
      },
      sentryDsn: environment.SENTRY_DSN,
      eas: { projectId: environment.EAS_PROJECT_ID },
    },
  };
};
