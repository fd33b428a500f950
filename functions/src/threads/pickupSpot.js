import { getActiveCaller, getCaller } from '../accounts/users.js';
import { buildThreadNotification, updateThread } from './threadDocuments.js';
import { assertPickupOpen, runThreadTransaction } from './threadTransaction.js';

/** Stores the giver's address on the thread, which is the only document that ever holds it. */
export async function sharePickupSpot(context, { threadId, address, note }) {
  const changes = { pickupSpot: address, pickupNote: note || null, pickupUpdatedAt: context.now };
  const target = { threadId, role: 'giver' };
  await runThreadTransaction(context, target, async (transaction, { thread }) => {
    const { id: actorId } = await getActiveCaller(transaction, context);
    assertPickupOpen(thread);
    if (thread.pickupSpot === address && thread.pickupNote === changes.pickupNote) return;

    updateThread(transaction, context, { threadId, changes });
    const notification = buildThreadNotification(thread, { type: 'pickupSpotShared', actorId });
    return { notifications: [notification] };
  });
}

/** Erases the pickup spot without marking the thread unread. */
export async function removePickupSpot(context, { threadId }) {
  await runThreadTransaction(context, { threadId, role: 'giver' }, async (transaction) => {
    await getCaller(transaction, context);
    transaction.update(context.db.doc(`threads/${threadId}`), {
      pickupSpot: null,
      pickupNote: null,
    });
  });
}
