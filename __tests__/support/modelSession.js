import { deepStrictEqual } from 'node:assert';

import * as fc from 'fast-check';

import { findStateViolations } from '../../dev/emulators/invariants.mjs';
import { readDatabaseState } from '../../dev/emulators/invariants/databaseState.mjs';
import { buildListing, buildProfile } from '../../dev/emulators/scenarios.mjs';
import { DAY_MS } from '../../functions/src/domain/durations.js';
import { setUserRole } from '../../functions/src/moderation/moderatorRole.js';
import { recordMessage } from '../../functions/src/threads/recordMessage.js';
import { getLatestSignInCode, ignoreRefusal } from './callOutcomes.js';
import { CALLABLE_COMMANDS, COMPOUND_COMMANDS, FIRST_NAMES } from './modelCommands.js';

const COMMANDS = { ...CALLABLE_COMMANDS, ...COMPOUND_COMMANDS };
const START_TIME_MS = Date.UTC(2027, 0, 1);
const STEP_DURATION_MS = DAY_MS;
const MODERATOR_NAME = 'Robin';

/**
 * `selectors` choose the target document and the values. A stale command skips `isApplicable`, as a
 * client with outdated data does. `prefersSuccessor` favors the documents of passed-on items, which
 * lengthens journeys. With `failedCommitNumber`, each call of the command fails just after that many
 * transactions have committed, and is then retried.
 */
export const commandArbitrary = fc.noBias(
  fc.record({
    name: fc.oneof(
      ...Object.entries(COMMANDS).map(([name, { weight }]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    selectors: fc.array(fc.nat(999), { minLength: 3, maxLength: 3 }),
    isStale: fc.nat(5).map((value) => value === 0),
    prefersSuccessor: fc.boolean(),
    failedCommitNumber: fc.constantFrom(null, null, null, 1, 2, 3),
  }),
);

const getEmail = (firstName) => `${firstName.toLowerCase()}@example.com`;

/** Document ids are random, so targets are ordered by time, which makes a seed reproducible. */
function getCreationTime({ createdAt, receivedAt, sentAt }) {
  return (createdAt ?? receivedAt ?? sentAt).toMillis();
}

/** Runs `sendCall(db)`, and again if it reaches the commit numbered `failedCommitNumber`. */
async function retryInterruptedCall(db, failedCommitNumber, sendCall) {
  const interruption = new Error(`injected failure after commit ${failedCommitNumber}`);
  let commitCount = 0;
  const failingDb = Object.assign(Object.create(db), {
    async runTransaction(applyChange) {
      const result = await db.runTransaction(applyChange);
      commitCount += 1;
      if (commitCount === failedCommitNumber) throw interruption;
      return result;
    },
  });
  try {
    return await sendCall(failingDb);
  } catch (error) {
    if (error !== interruption) throw error;
    return sendCall(db);
  }
}

/** Returns the actions and values that one command uses. Each step advances the clock. */
function createStep(session, { selectors = [], failedCommitNumber = null } = {}) {
  const { backend, state, moderatorId, succeededNames } = session;
  session.stepCount += 1;
  const stepId = `step-${session.stepCount}`;
  const now = new Date(START_TIME_MS + session.stepCount * STEP_DURATION_MS);
  const remainingSelectors = [...selectors];
  const select = (values) => values[remainingSelectors.shift() % values.length];
  const selectDocument = (documents) =>
    select([...documents].sort((left, right) => getCreationTime(left) - getCreationTime(right)));

  async function callFunction(callerId, name, payload) {
    const result = await retryInterruptedCall(backend.db, failedCommitNumber, (db) =>
      backend.createClient(callerId).callFunction(name, payload, { db, now }),
    );
    succeededNames.add(name);
    return result;
  }

  return {
    now,
    moderatorId,
    select,
    selectDocument,
    callFunction,
    selectOtherUserId: (userId) =>
      selectDocument(state.users.documents.filter(({ id }) => id !== userId))?.id,
    fileReport: (reporterId, fields) =>
      callFunction(reporterId, 'createReport', { reportId: stepId, reason: 'other', ...fields }),

    buildListing(ownerId, fields) {
      const uploadPhoto = () => backend.createClient(ownerId).uploadPhoto(undefined, { now });
      const category = select(['toys', 'books', 'bike']);
      const details = { itemId: stepId, title: `Outgrown ${category}`, category, ...fields };
      return buildListing({ uploadPhoto }, details);
    },

    /** Creates the account of `firstName` if it is absent or was deleted, and returns its id. */
    async signIn(firstName) {
      const email = getEmail(firstName);
      await callFunction(null, 'sendSignInCode', { email });
      const code = getLatestSignInCode(backend, email);
      await callFunction(null, 'verifySignInCode', { email, code });
      const { uid } = await backend.auth.getUserByEmail(email);
      await callFunction(uid, 'saveProfile', buildProfile({ firstName }));
      return uid;
    },

    async sendMessage({ id: threadId, closed }, senderId) {
      // The security rules refuse this write, but they do not apply to firebase-admin.
      if (closed) return;
      const message = { threadId, senderId, text: 'See you soon.', sentAt: now };
      await backend.db.doc(`threads/${threadId}/messages/${stepId}`).create(message);
      await recordMessage(backend.createContext({ now }), { threadId, messageId: stepId });
    },
  };
}

/** Creates a moderator, and four members with a listing each, in the empty `backend`. */
export async function createSession(backend) {
  const session = { backend, stepCount: 0, succeededNames: new Set() };
  session.moderatorId = await createStep(session).signIn(MODERATOR_NAME);
  await setUserRole(backend, { email: getEmail(MODERATOR_NAME), role: 'moderator' });
  for (const firstName of FIRST_NAMES) await createStep(session).signIn(firstName);
  await verifyState(session);
  for (const index of FIRST_NAMES.keys()) {
    await runCommand(session, { name: 'createItem', selectors: [index + 1, index] });
  }
  await verifyState(session);
  return session;
}

/** Runs a value of `commandArbitrary`, and returns whether it had a target document. */
export async function runCommand(session, { name, isStale, prefersSuccessor, ...stepOptions }) {
  const {
    collectionId,
    isApplicable = () => true,
    buildCall,
    runOnTarget = runCall,
  } = COMMANDS[name];
  async function runCall(target, step) {
    const [callerId, payload] = await buildCall(target, step);
    await step.callFunction(callerId, name, payload);
  }

  const step = createStep(session, stepOptions);
  const { items, [collectionId]: collection } = session.state;
  const candidates = collection.documents.filter((target) => isStale || isApplicable(target, step));
  const preferredCandidates = candidates.filter(
    ({ id, itemId = id }) => prefersSuccessor && items.getById(itemId)?.previousItemId,
  );
  const target = step.selectDocument(
    preferredCandidates.length > 0 ? preferredCandidates : candidates,
  );
  if (target) await ignoreRefusal(runOnTarget(target, step));
  return Boolean(target);
}

/** Reads the database into `session.state`, and throws if it violates an invariant. */
export async function verifyState(session) {
  session.state = await readDatabaseState(session.backend.db);
  const violations = findStateViolations(session.state);
  deepStrictEqual(violations, [], `after step ${session.stepCount}: ${JSON.stringify(violations)}`);
}
