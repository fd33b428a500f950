import { randomBytes, randomUUID } from 'node:crypto';

import { doc, setDoc } from 'firebase/firestore';

import { PROJECT_ID } from '../../dev/emulators/emulatorSettings.mjs';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../../functions/src/domain/notificationTypes.js';
import { initializeRulesProject } from '../support/rulesProject.js';

let environment;

beforeAll(async () => {
  environment = await initializeRulesProject(
    `${PROJECT_ID}-rules-${randomBytes(4).toString('hex')}`,
  );
});

afterAll(() => environment.cleanup());

/** Writes `data` to `documentPath` with the rules disabled. */
export function seedDocument(documentPath, data) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), documentPath), data),
  );
}

export function createGuest() {
  return { db: environment.unauthenticatedContext().firestore() };
}

/**
 * Returns `{ id, db }` of a new signed-in user. With the status "deleted" the user has a valid
 * token and no profile.
 */
export async function createUser({ status = 'active', role = 'member' } = {}) {
  const id = randomUUID();
  if (status !== 'deleted') {
    await seedDocument(`users/${id}`, buildUserDocument({ status, role }));
  }
  return { id, db: environment.authenticatedContext(id).firestore() };
}

export function buildUserDocument(overrides) {
  return {
    firstName: 'Maya',
    radiusMi: 5,
    status: 'active',
    role: 'member',
    givenItemCount: 0,
    savedWeightKg: 0,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    ...overrides,
  };
}

/** Returns `{ threadId, giver, recipient }` of a new thread. */
export async function createThread({ giverStatus, closed = false } = {}) {
  const threadId = randomUUID();
  const [giver, recipient] = await Promise.all([createUser({ status: giverStatus }), createUser()]);
  await seedDocument(`threads/${threadId}`, {
    participantIds: [giver.id, recipient.id],
    pickupSpot: '12 Alder Street',
    pickupTime: { startsAt: new Date(2000) },
    updatedAt: new Date(1000),
    closed,
  });
  return { threadId, giver, recipient };
}
