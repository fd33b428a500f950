import { Platform } from 'react-native';

import { createFakeAppleProvider, createFakeGoogleProvider } from './fakeCredentialProviders';
import { createFakeLocationProvider } from './fakeLocationProvider';
import { createFakePushService } from './fakePushService';
import { createFakeReminderScheduler } from './fakeReminderScheduler';

/** Returns stand-ins for the adapters that need a device permission or a vendor account. */
export function createDeviceFakes({ selectAccount, location, push }) {
  return {
    locationProvider: createFakeLocationProvider(location),
    pushService: createFakePushService(push),
    reminderScheduler: createFakeReminderScheduler(),
    googleCredentialProvider: createFakeGoogleProvider(selectAccount),
    appleCredentialProvider:
      Platform.OS === 'android' ? null : createFakeAppleProvider(selectAccount),
  };
}
