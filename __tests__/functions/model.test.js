import * as fc from 'fast-check';

import { createInProcessBackend } from '../../dev/emulators/inProcessBackend.mjs';
import { findInvariantViolations } from '../../dev/emulators/invariants.mjs';
import { getStoredItem, setUserStatus } from '../support/giveawayState.js';
import {
  commandArbitrary,
  createSession,
  runCommand,
  verifyState,
} from '../support/modelSession.js';
import {
  createHandOver,
  createItemWithRequests,
  createReservation,
  db,
  passOnItem,
} from '../support/serverBackend.js';
import { MUTATION_BUILDERS } from '../support/validCalls.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const MAX_SEQUENCE_COUNT = 10;
const SEQUENCE_LENGTH = 220;
const MIN_HOME_COUNT = 4;
const TIMEOUT_MS = 300_000;

test(
  'random sequences of every mutation violate no invariant',
  async () => {
    const unreachedMutationNames = new Set(Object.keys(MUTATION_BUILDERS));
    const homeCounts = new Set();
    // Sequences run until each mutation has succeeded and a journey has reached MIN_HOME_COUNT.
    async function runSequence(commands) {
      if (unreachedMutationNames.size === 0 && homeCounts.has(MIN_HOME_COUNT)) return;
      const backend = createInProcessBackend();
      try {
        const session = await createSession(backend);
        for (const command of commands) {
          if (await runCommand(session, command)) await verifyState(session);
          for (const { homeCount } of session.state.journeys.documents) homeCounts.add(homeCount);
        }
        for (const name of session.succeededNames) unreachedMutationNames.delete(name);
      } finally {
        await backend.closeConnections();
      }
    }
    const lengthLimits = { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH };
    const property = fc.asyncProperty(fc.array(commandArbitrary, lengthLimits), runSequence);

    // Shrinking would replay hundreds of sequences. A failure names its step instead.
    await fc.assert(property, { seed: SEED, numRuns: MAX_SEQUENCE_COUNT, endOnFailure: true });

    expect([...unreachedMutationNames]).toEqual([]);
    expect(homeCounts).toContain(MIN_HOME_COUNT);
  },
  TIMEOUT_MS,
);

describe('findInvariantViolations', () => {
  async function createCancelledReservation() {
    const scenario = await createReservation({ requestCount: 2 });
    await scenario.giver.callFunction('cancelReservation', { threadId: scenario.threadId });
    return scenario;
  }

  /** Each entry violates its invariant by a direct write, and returns the path to be reported. */
  const VIOLATION_BUILDERS = {
    async 'has at most one chosen request'() {
      const { item, requests } = await createReservation({ requestCount: 2 });
      await db.doc(`requests/${requests[1].id}`).update({ status: 'chosen' });
      return `items/${item.id}`;
    },
    async 'has at most one open reservation'() {
      const { giver, item, requests, threadId } = await createCancelledReservation();
      await giver.callFunction('chooseRecipient', { requestId: requests[1].id });
      await db.doc(`threads/${threadId}`).update({ closed: false });
      return `items/${item.id}`;
    },
    async 'has totals equal to the sum over the journeys of its given items'() {
      const { giver } = await createHandOver();
      await db.doc(`users/${giver.id}`).update({ savedWeightKg: 2 });
      return `users/${giver.id}`;
    },
    async 'has no fork'() {
      const { item, recipient } = await createHandOver();
      await passOnItem(recipient, item);
      await db
        .doc(`users/${recipient.id}/receivedItems/${item.id}`)
        .update({ successorItemId: null });
      await passOnItem(recipient, item);
      return `journeys/${(await getStoredItem(item)).journeyId}`;
    },
    async 'has no pickup details once closed'() {
      const { threadId } = await createCancelledReservation();
      await db.doc(`threads/${threadId}`).update({ pickupSpot: '12 Elm St' });
      return `threads/${threadId}`;
    },
    async 'is in Browse exactly while it is available and its owner is active'() {
      const { giver, item } = await createItemWithRequests({ requestCount: 0 });
      await setUserStatus(giver, 'suspended');
      return `items/${item.id}`;
    },
  };

  test.each(Object.keys(VIOLATION_BUILDERS))('detects a violation of "%s"', async (invariant) => {
    const path = await VIOLATION_BUILDERS[invariant]();

    expect(await findInvariantViolations(db)).toContainEqual({ path, invariant });
  });
});
