import { HttpsError } from 'firebase-functions/https';

import { getBlockedUserIds } from '../moderation/blockLists.js';
import { readSnapshot } from '../runtime/documents.js';

export const OPEN_REQUEST_STATUSES = ['pending', 'chosen'];

/** The id is derived from both keys, so a user has at most one request per item. */
export function getRequestRef({ db }, itemId, requesterId) {
  return db.doc(`requests/${itemId}_${requesterId}`);
}

export function createRequestNotFoundError(requestId) {
  return new HttpsError('not-found', `request ${requestId} is not visible to the caller`, {
    errorCode: 'request-not-found',
  });
}

export function createRequestNotPendingError(requestId) {
  return new HttpsError('failed-precondition', `request ${requestId} is no longer pending`, {
    errorCode: 'request-not-pending',
  });
}

/** A client can reuse the id of a deleted item, so the query also filters by `ownerId`. */
export function buildItemRequestsQuery({ db }, item) {
  return db
    .collection('requests')
    .where('itemId', '==', item.id)
    .where('ownerId', '==', item.ownerId);
}

/**
 * Call it inside `runItemTransaction`. Every change to the pending requests also writes the item,
 * so the item's lock guards the result, and the query takes no lock that other items could share.
 */
export async function readPendingRequests(context, item) {
  if (item.pendingRequestCount === 0) return [];
  const query = buildItemRequestsQuery(context, item).where('status', '==', 'pending');
  return (await query.get()).docs.map(readSnapshot);
}

/**
 * Returns those of `requests` whose requester is active and has no block with the item's owner,
 * each with that `requester` profile. All `requests` must be for one item.
 */
export async function readEligibleRequests(reader, context, requests) {
  if (requests.length === 0) return [];

  const requesterRefs = requests.map(({ requesterId }) => context.db.doc(`users/${requesterId}`));
  const [requesterSnapshots, blockedUserIds] = await Promise.all([
    reader.getAll(...requesterRefs),
    getBlockedUserIds(reader, context, requests[0].ownerId),
  ]);
  return requests
    .map((request, index) => ({ ...request, requester: readSnapshot(requesterSnapshots[index]) }))
    .filter(({ requester }) => requester?.status === 'active' && !blockedUserIds.has(requester.id));
}

/** Applies `changes` to each `{ itemId, requesterId }` of `requests`. Writes only. */
export function updateRequests(transaction, context, requests, changes) {
  for (const { itemId, requesterId } of requests) {
    transaction.update(getRequestRef(context, itemId, requesterId), {
      ...changes,
      updatedAt: context.now,
    });
  }
}
