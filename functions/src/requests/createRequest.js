import AsyncLock from 'async-lock';
import { HttpsError } from 'firebase-functions/https';

import { getActiveCaller } from '../accounts/users.js';
import { createItemNotFoundError, writeItem } from '../items/itemDocuments.js';
import { buildItemSummary } from '../items/itemSummary.js';
import { buildItemNotification, commitItemChange } from '../items/itemTransaction.js';
import { isItemVisible } from '../items/itemVisibility.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { readDocument } from '../runtime/documents.js';
import { consumeDailyQuota, getQuotaRef } from '../runtime/quotas.js';
import { getRequestRef, OPEN_REQUEST_STATUSES } from './requestDocuments.js';

/**
 * Queues this instance's transactions by the documents that they read and then write. An alert brings
 * many requests for one item at once, and such transactions abort each other, with a backoff of
 * seconds. Correctness does not depend on this lock, which other instances do not share.
 */
const documentLock = new AsyncLock();

async function assertCallerMayRequest(transaction, context, item) {
  if (item?.ownerId === context.userId) {
    throw new HttpsError('failed-precondition', `user ${context.userId} owns item ${item.id}`, {
      errorCode: 'own-item',
    });
  }
  if (!(await isItemVisible(transaction, context, item))) throw createItemNotFoundError();
}

async function storeRequest(transaction, context, { item, requestRef, note, availability }) {
  const requester = await getActiveCaller(transaction, context);
  await assertCallerMayRequest(transaction, context, item);
  const existingRequest = await readDocument(transaction, requestRef);
  if (OPEN_REQUEST_STATUSES.includes(existingRequest?.status)) return;
  if (item.status !== 'available') {
    throw new HttpsError(
      'failed-precondition',
      `item ${item.id} has status "${item.status}", expected "available"`,
      { errorCode: 'item-unavailable' },
    );
  }
  await consumeDailyQuota(transaction, context, 'requests');

  transaction.set(requestRef, {
    itemId: item.id,
    requesterId: requester.id,
    ownerId: item.ownerId,
    ownerFirstName: item.ownerFirstName,
    ...buildItemSummary(item),
    note,
    availability,
    status: 'pending',
    threadId: null,
    closeReason: null,
    declinedByReservation: null,
    createdAt: context.now,
    updatedAt: context.now,
  });
  writeItem(transaction, context, { ...item, pendingRequestCount: item.pendingRequestCount + 1 });
  const notification = buildItemNotification(item, {
    userId: item.ownerId,
    type: 'requestReceived',
    actorFirstName: requester.firstName,
  });
  return { notifications: [notification] };
}

/** Requests an available item. A closed request of the same user is replaced; an open one is kept. */
export async function createRequest(context, { itemId, note, availability }) {
  const requestRef = getRequestRef(context, itemId, context.userId);
  const lockedPaths = [getQuotaRef(context, 'requests', context.userId).path, `items/${itemId}`];
  const { notifications } = await documentLock.acquire(lockedPaths, () =>
    commitItemChange(context, itemId, (transaction, item) =>
      storeRequest(transaction, context, { item, requestRef, note, availability }),
    ),
  );
  await notifyUsers(context, notifications);
  return { requestId: requestRef.id };
}
