import { getActiveCaller } from '../accounts/users.js';
import { getNextStatus, writeItem } from '../items/itemDocuments.js';
import { buildItemNotification } from '../items/itemTransaction.js';
import { createThread } from '../threads/threadDocuments.js';
import {
  createRequestNotPendingError,
  readEligibleRequests,
  readPendingRequests,
  updateRequests,
} from './requestDocuments.js';
import { runRequestTransaction } from './requestTransaction.js';

/** Reserves an item for one requester, opens their thread and declines the other requests. */
export function chooseRecipient(context, { requestId }) {
  const target = { requestId, callerField: 'ownerId' };
  return runRequestTransaction(context, target, async (transaction, { item, request }) => {
    const giver = await getActiveCaller(transaction, context);
    if (request.status === 'chosen') return { result: { threadId: request.threadId } };

    const status = getNextStatus(item, 'reserve');
    const [[chosenRequest], pendingRequests] = await Promise.all([
      readEligibleRequests(transaction, context, [request]),
      readPendingRequests(context, item),
    ]);
    if (chosenRequest?.status !== 'pending') throw createRequestNotPendingError(requestId);

    const recipient = chosenRequest.requester;
    const otherRequests = pendingRequests.filter(({ id }) => id !== requestId);
    const reservationNumber = item.reservationNumber + 1;
    const threadId = createThread(transaction, context, { item, requestId, giver, recipient });
    updateRequests(transaction, context, [request], { status: 'chosen', threadId });
    updateRequests(transaction, context, otherRequests, {
      status: 'declined',
      closeReason: 'otherFamilyChosen',
      declinedByReservation: reservationNumber,
    });
    writeItem(transaction, context, {
      ...item,
      status,
      recipientId: recipient.id,
      threadId,
      reservationNumber,
      pendingRequestCount: 0,
    });

    const notifications = [
      { userId: recipient.id, type: 'requestChosen', threadId, actorFirstName: giver.firstName },
      ...otherRequests.map(({ requesterId }) => ({ userId: requesterId, type: 'requestDeclined' })),
    ].map((fields) => buildItemNotification(item, fields));
    return { result: { threadId }, notifications };
  });
}
