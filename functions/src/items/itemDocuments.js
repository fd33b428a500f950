import { HttpsError } from 'firebase-functions/https';

import { buildBrowseFields } from '../browse/browseFields.js';
import { getUserPoint } from '../domain/distance.js';
import { isTransitionAllowed, ITEM_TRANSITIONS } from '../domain/itemStatus.js';

/** Returns the one error for an item that is absent or concealed, so the two look the same. */
export function createItemNotFoundError() {
  return new HttpsError('not-found', 'item does not exist or is not visible to the caller', {
    errorCode: 'item-not-found',
  });
}

/** Throws `not-found` unless `item` exists and belongs to `userId`. */
export function assertItemOwner(item, userId) {
  if (item?.ownerId !== userId) throw createItemNotFoundError();
}

/** Returns the status of `item` after `transitionName`, or throws `failed-precondition`. */
export function getNextStatus(item, transitionName) {
  if (!isTransitionAllowed(item.status, transitionName)) {
    throw new HttpsError(
      'failed-precondition',
      `item ${item.id} has status "${item.status}", which does not allow "${transitionName}"`,
      { errorCode: 'item-status-mismatch' },
    );
  }
  return ITEM_TRANSITIONS[transitionName].to;
}

/** Returns the fields that an active item copies from its owner's `users` document. */
export function buildOwnerFields(owner) {
  return {
    ownerFirstName: owner.firstName,
    neighborhoodName: owner.neighborhoodName,
    ...getUserPoint(owner),
    isOwnerActive: owner.status === 'active',
  };
}

/** Stores the whole of `item` with freshly derived browse fields, and returns it. Writes only. */
export function writeItem(transaction, { db }, item) {
  const { id, ...fields } = { ...item, ...buildBrowseFields(item) };
  transaction.set(db.doc(`items/${id}`), fields);
  return { id, ...fields };
}

/** Returns the fields of `item` that callables add for its owner alone. */
export function projectOwnerOnlyFields({ pendingRequestCount, threadId, hiddenAt }) {
  return { pendingRequestCount, threadId, isHidden: Boolean(hiddenAt) };
}
