import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { connectAuthEmulator, signInAnonymously, signOut } from 'firebase/auth';

import { createFirebaseServices } from '../../../api/firebaseServices';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/emulators/emulatorSettings.mjs';

async function startAuth(appName) {
  const { auth } = createFirebaseServices(
    { projectId: PROJECT_ID, apiKey: 'api-key' },
    { appName },
  );
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
  await auth.authStateReady();
  return auth;
}

/** Discards the in-memory state of `auth` and starts its app again with the same AsyncStorage. */
async function restartAuth(auth) {
  const appName = auth.app.name;
  await deleteApp(auth.app);
  return startAuth(appName);
}

afterEach(() => Promise.all(getApps().map(deleteApp)));

test('the session survives a restart', async () => {
  const auth = await startAuth(randomUUID());
  const { user } = await signInAnonymously(auth);

  const restartedAuth = await restartAuth(auth);

  expect(restartedAuth.currentUser.uid).toBe(user.uid);
});

test('a session that was signed out does not return after a restart', async () => {
  const auth = await startAuth(randomUUID());
  await signInAnonymously(auth);
  await signOut(auth);

  const restartedAuth = await restartAuth(auth);

  expect(restartedAuth.currentUser).toBeNull();
});
