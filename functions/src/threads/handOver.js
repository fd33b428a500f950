import { getActiveCaller, getCaller } from '../accounts/users.js';
import { getNextStatus, writeItem } from '../items/itemDocuments.js';
import { recordHandOver } from '../journeys/recordHandOver.js';
import { buildThreadNotification, EMPTY_PICKUP_FIELDS, updateThread } from './threadDocuments.js';
import {
  assertPickupOpen,
  createThreadClosedError,
  runThreadTransaction,
} from './threadTransaction.js';

/** Marks the item as given. The pickup details remain until the recipient also confirms. */
export function markItemHandedOver(context, { threadId }) {
  const { db, now } = context;
  const target = { threadId, role: 'giver' };
  return runThreadTransaction(context, target, async (transaction, { item, thread }) => {
    const giver = await getActiveCaller(transaction, context);
    if (thread.handedOverAt) return { result: { addedWeightKg: item.addedWeightKg } };
    assertPickupOpen(thread);
    const status = getNextStatus(item, 'handOver');

    // Suspension and deletion set the user's status first, and end the reservation afterwards.
    const recipientSnapshot = await transaction.get(db.doc(`users/${thread.recipientId}`));
    if (recipientSnapshot.get('status') !== 'active') throw createThreadClosedError(threadId);

    const { addedWeightKg, notifications } = await recordHandOver(transaction, context, item);
    writeItem(transaction, context, { ...item, status, givenAt: now, addedWeightKg });
    const changes = { handedOverAt: now, ...(thread.receivedAt && EMPTY_PICKUP_FIELDS) };
    updateThread(transaction, context, { threadId, changes });
    return {
      result: { addedWeightKg },
      notifications: [
        buildThreadNotification(thread, { type: 'itemHandedOver', actorId: giver.id }),
        ...notifications,
      ],
    };
  });
}

/** Records the recipient's confirmation, which never changes the item's status. */
export async function confirmItemReceived(context, { threadId }) {
  const target = { threadId, role: 'recipient' };
  await runThreadTransaction(context, target, async (transaction, { thread }) => {
    const { id: actorId } = await getCaller(transaction, context);
    if (thread.receivedAt) return;
    assertPickupOpen(thread);

    const changes = {
      receivedAt: context.now,
      pickupTime: null,
      ...(thread.handedOverAt && EMPTY_PICKUP_FIELDS),
    };
    updateThread(transaction, context, { threadId, changes });
    return { notifications: [buildThreadNotification(thread, { type: 'itemReceived', actorId })] };
  });
}
