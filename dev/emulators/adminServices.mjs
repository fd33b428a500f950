import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './emulatorSettings.mjs';

/** Returns firebase-admin's `{ app, db, auth }` for `projectId` on the local emulators. */
export function connectAdminServices(projectId = PROJECT_ID) {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  const app = initializeApp({ projectId }, projectId);
  return { app, db: getFirestore(app), auth: getAuth(app) };
}
