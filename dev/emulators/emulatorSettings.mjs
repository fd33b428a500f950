import { FUNCTIONS_REGION } from '@porchling/functions/domain/region';

export const PROJECT_ID = 'demo-porchling';
export const LOOPBACK_HOST = '127.0.0.1';

/** The emulator ports equal those in firebase.dev.json. */
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, smtp: 2525, metro: 8081 };

export function getFunctionUrl(functionName, host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

/** The `context.settings` of server code that runs against the emulators. */
export const SERVER_SETTINGS = {
  publicBaseUrl: getFunctionUrl('handleHttpRequest'),
  supportEmail: 'help@porchling.example',
  hashKey: 'emulator-hash-key',
  appleTeamId: 'ABCDE12345',
  iosBundleId: 'app.porchling',
  androidPackageName: 'app.porchling',
  androidCertificateFingerprints: [Array(32).fill('AB').join(':')],
  appStoreUrl: 'https://apps.apple.com/app/id0000000000',
};
