import { runItemTransaction } from '../items/itemTransaction.js';
import { readDocument } from '../runtime/documents.js';
import { createRequestNotFoundError } from './requestDocuments.js';

/**
 * Runs `applyChange(transaction, { item, request })` as `runItemTransaction` does. Throws
 * `not-found` unless the request's `callerField` ("requesterId" or "ownerId") is the caller's id.
 */
export async function runRequestTransaction(context, { requestId, callerField }, applyChange) {
  const requestRef = context.db.doc(`requests/${requestId}`);
  // These fields are immutable, so they can be read before the item is locked.
  const { itemId, [callerField]: allowedUserId } = (await requestRef.get()).data() ?? {};
  if (allowedUserId !== context.userId) throw createRequestNotFoundError(requestId);

  return runItemTransaction(context, itemId, async (transaction, item) => {
    const request = await readDocument(transaction, requestRef);
    if (!item || !request) throw createRequestNotFoundError(requestId);
    return applyChange(transaction, { item, request });
  });
}
