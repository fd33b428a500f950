import { getNextStatus, writeItem } from '../items/itemDocuments.js';
import { buildItemNotification } from '../items/itemTransaction.js';
import { isItemPublic } from '../items/itemVisibility.js';
import {
  buildItemRequestsQuery,
  readEligibleRequests,
  updateRequests,
} from '../requests/requestDocuments.js';
import { readDocument, readSnapshot } from '../runtime/documents.js';
import { buildThreadNotification, closeThread } from './threadDocuments.js';

async function readReopenableRequests(transaction, context, item) {
  const query = buildItemRequestsQuery(context, item)
    .where('status', '==', 'declined')
    .where('declinedByReservation', '==', item.reservationNumber);
  // A declined request changes only after its item or requester does, and `transaction` locks both.
  const { docs } = await query.get();
  return readEligibleRequests(transaction, context, docs.map(readSnapshot));
}

/**
 * Ends the reservation of the reserved `item`: applies `transitionName` ("release", "withdraw" or
 * "hide"), closes the thread and cancels the chosen request. If the item becomes browsable, the
 * requests that this reservation declined become pending again, except those of blocked or
 * non-active requesters.
 *
 * `actorId` is the participant who appears to have cancelled; the other one is notified.
 * Reads and then writes. Returns `{ notifications }`.
 */
export async function endReservation(transaction, context, { item, transitionName, actorId }) {
  const status = getNextStatus(item, transitionName);
  const thread = await readDocument(transaction, context.db.doc(`threads/${item.threadId}`));
  const isBrowsable = status === 'available' && (await isItemPublic(transaction, context, item));
  const reopenedRequests = isBrowsable
    ? await readReopenableRequests(transaction, context, item)
    : [];

  closeThread(transaction, context, { threadId: thread.id, actorId });
  updateRequests(transaction, context, [{ itemId: item.id, requesterId: item.recipientId }], {
    status: 'cancelled',
    closeReason: 'pickupCancelled',
  });
  updateRequests(transaction, context, reopenedRequests, {
    status: 'pending',
    closeReason: null,
    declinedByReservation: null,
  });
  writeItem(transaction, context, {
    ...item,
    ...(status === 'available' && { isOwnerActive: isBrowsable }),
    status,
    recipientId: null,
    threadId: null,
    pendingRequestCount: reopenedRequests.length,
  });

  return {
    notifications: [
      buildThreadNotification(thread, { type: 'pickupCancelled', actorId }),
      ...reopenedRequests.map(({ requesterId }) =>
        buildItemNotification(item, { userId: requesterId, type: 'requestReopened' }),
      ),
    ],
  };
}
