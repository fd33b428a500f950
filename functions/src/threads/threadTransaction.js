import { HttpsError } from 'firebase-functions/https';

import { runItemTransaction } from '../items/itemTransaction.js';
import { readDocument } from '../runtime/documents.js';

/** Throws unless `thread` exists and `userId` is a participant, with `role` if one is given. */
export function assertParticipant(thread, { userId, role }) {
  if (!thread?.participantIds.includes(userId)) {
    throw new HttpsError('not-found', `user ${userId} is not a participant of the thread`, {
      errorCode: 'thread-not-found',
    });
  }
  const callerRole = userId === thread.giverId ? 'giver' : 'recipient';
  if (role && callerRole !== role) {
    throw new HttpsError(
      'permission-denied',
      `user ${userId} has role "${callerRole}" in thread ${thread.id}, expected "${role}"`,
      { errorCode: 'thread-role-mismatch' },
    );
  }
}

export function createThreadClosedError(threadId) {
  return new HttpsError('failed-precondition', `thread ${threadId} is closed`, {
    errorCode: 'thread-closed',
  });
}

/** Throws `failed-precondition` if `thread` is closed or both families have confirmed the pickup. */
export function assertPickupOpen(thread) {
  if (thread.closed) throw createThreadClosedError(thread.id);
  if (thread.handedOverAt && thread.receivedAt) {
    throw new HttpsError('failed-precondition', `the pickup of thread ${thread.id} is complete`, {
      errorCode: 'pickup-completed',
    });
  }
}

/**
 * Runs `applyChange(transaction, { item, thread })` as `runItemTransaction` does. The caller must
 * be a participant, and must have `role` ("giver" or "recipient") if one is given.
 */
export async function runThreadTransaction(context, { threadId, role }, applyChange) {
  const threadRef = context.db.doc(`threads/${threadId}`);
  const caller = { userId: context.userId, role };
  // `itemId` is immutable, so it can be read before the item is locked.
  const unlockedThread = await readDocument(context.db, threadRef);
  assertParticipant(unlockedThread, caller);

  return runItemTransaction(context, unlockedThread.itemId, async (transaction, item) => {
    const thread = await readDocument(transaction, threadRef);
    assertParticipant(thread, caller);
    return applyChange(transaction, { item, thread });
  });
}
