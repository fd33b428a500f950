import { HttpsError } from 'firebase-functions/https';

import { getActiveCaller } from '../accounts/users.js';
import {
  exceedsPickupLeadTime,
  hasPickupTimePassed,
  MAX_PICKUP_LEAD_DAYS,
} from '../domain/pickupTime.js';
import { buildThreadNotification, updateThread } from './threadDocuments.js';
import { assertPickupOpen, runThreadTransaction } from './threadTransaction.js';

function assertPickupTimeInRange(startsAt, now) {
  if (hasPickupTimePassed(startsAt, now)) {
    throw new HttpsError('out-of-range', `startsAt ${startsAt} is not in the future`, {
      errorCode: 'pickup-time-passed',
    });
  }
  if (exceedsPickupLeadTime(startsAt, now)) {
    throw new HttpsError(
      'out-of-range',
      `startsAt ${startsAt} is more than ${MAX_PICKUP_LEAD_DAYS} days in the future`,
      { errorCode: 'pickup-time-too-far' },
    );
  }
}

function writePickupTime(transaction, context, thread, { startsAt, proposedBy, isAccepted }) {
  assertPickupTimeInRange(startsAt, context.now);
  const pickupTime = { startsAt: new Date(startsAt), proposedBy, isAccepted };
  const changes = { pickupTime, pickupUpdatedAt: context.now };
  updateThread(transaction, context, { threadId: thread.id, changes });
  const type = isAccepted ? 'pickupTimeAccepted' : 'pickupTimeProposed';
  return { notifications: [buildThreadNotification(thread, { type, actorId: context.userId })] };
}

/** Replaces the thread's pickup time. Proposing the other family's own proposal accepts it. */
export async function proposePickupTime(context, { threadId, startsAt }) {
  await runThreadTransaction(context, { threadId }, async (transaction, { thread }) => {
    const caller = await getActiveCaller(transaction, context);
    assertPickupOpen(thread);
    const { pickupTime } = thread;
    const isSameTime = pickupTime?.startsAt.toMillis() === startsAt;
    if (isSameTime && (pickupTime.isAccepted || pickupTime.proposedBy === caller.id)) return;

    return writePickupTime(transaction, context, thread, {
      startsAt,
      proposedBy: isSameTime ? pickupTime.proposedBy : caller.id,
      isAccepted: isSameTime,
    });
  });
}

/** Accepts the other family's proposal. `startsAt` guards against a proposal changed meanwhile. */
export async function acceptPickupTime(context, { threadId, startsAt }) {
  await runThreadTransaction(context, { threadId }, async (transaction, { thread }) => {
    const caller = await getActiveCaller(transaction, context);
    assertPickupOpen(thread);
    const { pickupTime } = thread;
    if (pickupTime?.startsAt.toMillis() !== startsAt || pickupTime.proposedBy === caller.id) {
      throw new HttpsError(
        'failed-precondition',
        `thread ${threadId} has no proposal of startsAt ${startsAt} by the other participant`,
        { errorCode: 'pickup-time-changed' },
      );
    }
    if (pickupTime.isAccepted) return;

    return writePickupTime(transaction, context, thread, {
      startsAt,
      proposedBy: pickupTime.proposedBy,
      isAccepted: true,
    });
  });
}
