import { notifyUsers } from '../notifications/notifyUsers.js';
import { readDocument } from '../runtime/documents.js';

/**
 * Runs `applyChange(transaction, item)` in a transaction whose first read is the item, which
 * serializes all changes to that item, its requests and its threads. `item` is null if absent.
 *
 * `applyChange` may run more than once. It returns `{ result?, notifications? }`, or nothing when
 * there is nothing to change. Returns `{ result, notifications }`, and sends no notification.
 */
export function commitItemChange({ db }, itemId, applyChange) {
  return db.runTransaction(async (transaction) => {
    const item = await readDocument(transaction, db.doc(`items/${itemId}`));
    const { result, notifications = [] } = (await applyChange(transaction, item)) ?? {};
    return { result, notifications };
  });
}

/** Runs `commitItemChange`, sends its `notifications` and returns its `result`. */
export async function runItemTransaction(context, itemId, applyChange) {
  const { result, notifications } = await commitItemChange(context, itemId, applyChange);
  await notifyUsers(context, notifications);
  return result;
}

/** Returns a `notifyUsers` entry about `item`. `fields` holds at least `userId` and `type`. */
export function buildItemNotification(item, fields) {
  return { itemId: item.id, itemTitle: item.title, itemOwnerId: item.ownerId, ...fields };
}
