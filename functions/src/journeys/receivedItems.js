import { HttpsError } from 'firebase-functions/https';

import { readDocument } from '../runtime/documents.js';

export function getReceivedItemRef({ db }, userId, itemId) {
  return db.doc(`users/${userId}/receivedItems/${itemId}`);
}

/** Returns the record of `userId` receiving `itemId`, or throws `not-found`. */
export async function readReceivedItem(reader, context, { userId, itemId }) {
  const receivedItem = await readDocument(reader, getReceivedItemRef(context, userId, itemId));
  if (!receivedItem) {
    throw new HttpsError('not-found', `user ${userId} has not received item ${itemId}`, {
      errorCode: 'item-not-received',
    });
  }
  return receivedItem;
}

/** Returns a snapshot of each remaining record of an earlier hand-over in `journey`. */
export async function readJourneyReceivedItems(transaction, context, { steps }) {
  const refs = steps
    .filter(({ userId, previousItemId }) => userId && previousItemId)
    .map(({ userId, previousItemId }) => getReceivedItemRef(context, userId, previousItemId));
  if (refs.length === 0) return [];
  return (await transaction.getAll(...refs)).filter((snapshot) => snapshot.exists);
}

/** Returns the recipient's own copy of `item`, which outlives the giver's listing. */
export function buildReceivedItem(item, { homeCount, now }) {
  return {
    itemId: item.id,
    journeyId: item.journeyId,
    threadId: item.threadId,
    giverId: item.ownerId,
    giverFirstName: item.ownerFirstName,
    title: item.title,
    description: item.description,
    category: item.category,
    ageRange: item.ageRange,
    condition: item.condition,
    photoUrls: item.photoUrls,
    copiedPhotoUrls: null,
    receivedAt: now,
    successorItemId: null,
    successorStatus: null,
    homeCount,
  };
}
