import { HttpsError } from 'firebase-functions/https';

import { getCaller } from '../accounts/users.js';
import { endReservation } from './endReservation.js';
import { runThreadTransaction } from './threadTransaction.js';

/** Cancels a pickup from either side, which makes the item available again. */
export async function cancelReservation(context, { threadId }) {
  await runThreadTransaction(context, { threadId }, async (transaction, { item, thread }) => {
    const caller = await getCaller(transaction, context);
    if (thread.handedOverAt) {
      throw new HttpsError('failed-precondition', `item ${thread.itemId} is already handed over`, {
        errorCode: 'pickup-completed',
      });
    }
    if (thread.closed) return;

    return endReservation(transaction, context, {
      item,
      transitionName: 'release',
      actorId: caller.id,
    });
  });
}
