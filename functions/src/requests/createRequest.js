import { HttpsError } from 'firebase-functions/https';

import { getActiveCaller } from '../accounts/users.js';
import { createItemNotFoundError, writeItem } from '../items/itemDocuments.js';
import { buildItemSummary } from '../items/itemSummary.js';
import { buildItemNotification, runItemTransaction } from '../items/itemTransaction.js';
import { isItemPublic } from '../items/itemVisibility.js';
import { getBlockedUserIds } from '../moderation/blockLists.js';
import { readSnapshot } from '../runtime/documents.js';
import { consumeDailyQuota } from '../runtime/quotas.js';
import { getRequestRef, OPEN_REQUEST_STATUSES } from './requestDocuments.js';

async function assertCallerMayRequest(transaction, context, item) {
  if (!item) throw createItemNotFoundError();
  if (item.ownerId === context.userId) {
    throw new HttpsError('failed-precondition', `user ${context.userId} owns item ${item.id}`, {
      errorCode: 'own-item',
    });
  }
  const [isPublic, blockedUserIds] = await Promise.all([
    isItemPublic(transaction, context, item),
    getBlockedUserIds(transaction, context, context.userId),
  ]);
  if (!isPublic || blockedUserIds.has(item.ownerId)) throw createItemNotFoundError();
}

/** Requests an available item. A closed request of the same user is replaced; an open one is kept. */
export async function createRequest(context, { itemId, note, availability }) {
  const requestRef = getRequestRef(context, itemId, context.userId);

  await runItemTransaction(context, itemId, async (transaction, item) => {
    const requester = await getActiveCaller(transaction, context);
    await assertCallerMayRequest(transaction, context, item);
    const existingRequest = readSnapshot(await transaction.get(requestRef));
    if (OPEN_REQUEST_STATUSES.includes(existingRequest?.status)) return;
    if (item.status !== 'available') {
      throw new HttpsError(
        'failed-precondition',
        `item ${itemId} has status "${item.status}", expected "available"`,
        { errorCode: 'item-unavailable' },
      );
    }
    await consumeDailyQuota(transaction, context, 'requests');

    transaction.set(requestRef, {
      itemId,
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
  });
  return { requestId: requestRef.id };
}
