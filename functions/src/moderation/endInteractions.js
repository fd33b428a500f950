import { buildItemNotification, runItemTransaction } from '../items/itemTransaction.js';
import { closeRequests } from '../requests/closeRequests.js';
import { readDocument } from '../runtime/documents.js';
import { visitDocuments, visitDocumentsConcurrently } from '../runtime/pagination.js';
import { endReservation } from '../threads/endReservation.js';
import { buildUserThreadsQuery, closeThread } from '../threads/threadDocuments.js';

/*
 * Commit the block or the user's status before calling these functions, so that no new request or
 * thread can appear behind their queries. Each document is one transaction, so a second run
 * completes an interrupted one. `actorId` is the participant who appears to have cancelled.
 */

function closeOpenThreads(context, threadsQuery, actorId) {
  return visitDocumentsConcurrently(threadsQuery.where('closed', '==', false), (snapshot) =>
    runItemTransaction(context, snapshot.get('itemId'), async (transaction, item) => {
      const thread = await readDocument(transaction, snapshot.ref);
      if (!thread || thread.closed) return;
      if (!thread.handedOverAt) {
        return endReservation(transaction, context, { item, transitionName: 'release', actorId });
      }
      closeThread(transaction, context, { threadId: thread.id, actorId });
    }),
  );
}

function closePendingRequests(context, requestsQuery, actorId) {
  return visitDocuments(requestsQuery.where('status', '==', 'pending'), (snapshot) =>
    runItemTransaction(context, snapshot.get('itemId'), async (transaction, item) => {
      const request = await readDocument(transaction, snapshot.ref);
      if (request?.status !== 'pending') return;

      const userId = request.requesterId;
      const isOwnCancellation = userId === actorId && userId === context.userId;
      const closeReason = isOwnCancellation ? 'cancelledByRequester' : 'itemUnavailable';
      closeRequests(transaction, context, { item, requests: [request], closeReason });
      if (userId === actorId) return;
      return { notifications: [buildItemNotification(item, { userId, type: 'requestClosed' })] };
    }),
  );
}

/** Ends the threads and requests between the caller and `otherUserId`, in both directions. */
export async function endPairInteractions(context, otherUserId) {
  const { db, userId } = context;
  for (const [giverId, recipientId] of [
    [userId, otherUserId],
    [otherUserId, userId],
  ]) {
    const threadsQuery = db
      .collection('threads')
      .where('giverId', '==', giverId)
      .where('recipientId', '==', recipientId);
    const requestsQuery = db
      .collection('requests')
      .where('ownerId', '==', giverId)
      .where('requesterId', '==', recipientId);
    await closeOpenThreads(context, threadsQuery, userId);
    await closePendingRequests(context, requestsQuery, userId);
  }
}

/** Ends every thread of `userId`, and the pending requests from and to that user. */
export async function endUserInteractions(context, userId) {
  const requests = context.db.collection('requests');
  await closeOpenThreads(context, buildUserThreadsQuery(context, userId), userId);
  await closePendingRequests(context, requests.where('requesterId', '==', userId), userId);
  await closePendingRequests(context, requests.where('ownerId', '==', userId), userId);
}
