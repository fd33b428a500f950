import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseServices } from '../../api/firebaseServices';
import {
  getFunctionUrl,
  PORTS,
  PROJECT_ID,
  SERVER_SETTINGS,
} from '../emulators/emulatorSettings.mjs';

/** Returns the `firebase` and `settings` adapters for the emulators on `host`. */
export function connectToEmulators(host, serviceOptions) {
  const firebase = createFirebaseServices(
    { projectId: PROJECT_ID, apiKey: 'emulator-key' },
    serviceOptions,
  );
  connectAuthEmulator(firebase.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, host, PORTS.functions);
  return {
    firebase,
    settings: {
      publicBaseUrl: getFunctionUrl('handleHttpRequest', host),
      supportEmail: SERVER_SETTINGS.supportEmail,
    },
  };
}
