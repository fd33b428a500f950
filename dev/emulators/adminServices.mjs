import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './emulatorSettings.mjs';

/**
 * When a query in a transaction times out on a lock, the emulator reports INVALID_ARGUMENT, which
 * firebase-admin does not retry. This gives the error Firestore's code for contention, ABORTED.
 */
function translateLockTimeouts(db) {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (updateFunction, options) =>
    runTransaction(async (transaction) => {
      try {
        return await updateFunction(transaction);
      } catch (error) {
        if (/Transaction is invalid or closed/.test(error.message)) error.code = GrpcStatus.ABORTED;
        throw error;
      }
    }, options);
}

/** Returns firebase-admin's `{ app, db, auth }` for `projectId` on the local emulators. */
export function connectAdminServices(projectId = PROJECT_ID) {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  const app = initializeApp({ projectId }, projectId);
  const db = getFirestore(app);
  translateLockTimeouts(db);
  return { app, db, auth: getAuth(app) };
}
