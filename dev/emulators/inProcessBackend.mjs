import { randomBytes, randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase-admin/app';

import { readSnapshot } from '../../functions/src/runtime/documents.js';
import { invokeCallable } from '../../functions/src/runtime/invokeCallable.js';
import { createFakeMailSender, createFakePushSender } from '../functions/fakeSenders.mjs';
import { connectAdminServices } from './adminServices.mjs';
import { CALLABLES } from './callables.mjs';
import { PROJECT_ID, SERVER_SETTINGS } from './emulatorSettings.mjs';
import { buildProfile, SAMPLE_PHOTO_BYTES } from './scenarios.mjs';

/**
 * Runs the server's logic in this process against the Auth and Firestore emulators, with recorded
 * pushes and emails and a settable clock. The default `projectId` is a new, empty project.
 */
export function createInProcessBackend(
  projectId = `${PROJECT_ID}-${randomBytes(6).toString('hex')}`,
) {
  const { app, db, auth } = connectAdminServices(projectId);
  const sentPushes = [];
  const sentEmails = [];
  const adapters = {
    db,
    auth,
    settings: SERVER_SETTINGS,
    pushSender: createFakePushSender((push) => sentPushes.push(push)),
    mailSender: createFakeMailSender((email) => sentEmails.push(email)),
  };

  function createContext(overrides) {
    return { ...adapters, now: new Date(), userId: null, clientAddress: null, ...overrides };
  }

  /** `contextOverrides` replaces context fields for one call, such as `now` or `mailSender`. */
  function createClient(userId) {
    return {
      id: userId,
      callFunction: (name, payload, contextOverrides) =>
        invokeCallable(CALLABLES[name], createContext({ userId, ...contextOverrides }), payload),
      async uploadPhoto(imageBytes = SAMPLE_PHOTO_BYTES, contextOverrides = {}) {
        const { storePhoto } = await import('../../functions/src/media/storePhoto.js');
        const { url } = await storePhoto(
          createContext({ userId, ...contextOverrides }),
          imageBytes,
        );
        return url;
      },
    };
  }

  /** Creates an Auth user without a profile. */
  async function createAccount(email = `${randomUUID()}@example.com`) {
    const { uid } = await auth.createUser({ email, emailVerified: true });
    return { ...createClient(uid), email };
  }

  async function createMember({ email, ...profileOverrides } = {}) {
    const account = await createAccount(email);
    const profile = buildProfile(profileOverrides);
    await account.callFunction('saveProfile', profile);
    return { ...account, ...profile };
  }

  return {
    ...adapters,
    sentPushes,
    sentEmails,
    guest: createClient(null),
    createContext,
    createClient,
    createAccount,
    createMember,
    getDocument: async (path) => readSnapshot(await db.doc(path).get()),
    async closeConnections() {
      await db.terminate();
      await deleteApp(app);
    },
  };
}
