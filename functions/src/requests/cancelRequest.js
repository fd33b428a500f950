import { getCaller } from '../accounts/users.js';
import { closeRequests } from './closeRequests.js';
import { createRequestNotPendingError } from './requestDocuments.js';
import { runRequestTransaction } from './requestTransaction.js';

/** Cancels the caller's pending request. A chosen request ends through `cancelReservation`. */
export async function cancelRequest(context, { requestId }) {
  const target = { requestId, callerField: 'requesterId' };
  await runRequestTransaction(context, target, async (transaction, { item, request }) => {
    await getCaller(transaction, context);
    if (request.status === 'cancelled') return;
    if (request.status !== 'pending') throw createRequestNotPendingError(requestId);

    closeRequests(transaction, context, {
      item,
      requests: [request],
      closeReason: 'cancelledByRequester',
    });
  });
}
