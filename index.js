import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createAppleCredentialProvider } from './api/appleCredentialProvider';
import { createDeviceLocationProvider } from './api/deviceLocationProvider';
import { createDevicePushService } from './api/devicePushService';
import { createDeviceReminderScheduler } from './api/deviceReminderScheduler';
import { createFirebaseServices } from './api/firebaseServices';
import { createGoogleCredentialProvider } from './api/googleCredentialProvider';
import { createHttpMediaStore } from './api/httpMediaStore';
import { createSentryCrashReporter } from './api/sentryCrashReporter';
import App from './App';

const { extra, ios } = Constants.expoConfig;
const { settings, firebaseOptions, googleClientIds, sentryDsn } = extra;

// Sentry starts first, so that it reports a failure to create any other adapter.
const crashReporter = createSentryCrashReporter({ dsn: sentryDsn });
const firebase = createFirebaseServices(firebaseOptions);
const { auth } = firebase;

const adapters = {
  firebase,
  settings,
  crashReporter,
  mediaStore: createHttpMediaStore({ auth, publicBaseUrl: settings.publicBaseUrl }),
  pushService: createDevicePushService(),
  reminderScheduler: createDeviceReminderScheduler(),
  locationProvider: createDeviceLocationProvider(),
  appleCredentialProvider: createAppleCredentialProvider({ auth, bundleId: ios.bundleIdentifier }),
  googleCredentialProvider: createGoogleCredentialProvider(googleClientIds),
};

function ProductionApp() {
  return <App adapters={adapters} />;
}

registerRootComponent(ProductionApp);
