import { getBlockedUserIds } from '../moderation/blockLists.js';
import { readDocument } from '../runtime/documents.js';

/**
 * Returns whether `item` is not hidden and has an active owner. The owner's status is read from
 * `users`, because `item.isOwnerActive` is kept current only while the item is active.
 */
export async function isItemPublic(reader, { db }, item) {
  if (item.status === 'hidden' || item.hiddenAt) return false;
  const owner = await readDocument(reader, db.doc(`users/${item.ownerId}`));
  return owner?.status === 'active';
}

/** Returns whether `item` exists, is public and has no block between its owner and the caller. */
export async function isItemVisible(reader, context, item) {
  if (!item) return false;
  const [isPublic, blockedUserIds] = await Promise.all([
    isItemPublic(reader, context, item),
    getBlockedUserIds(reader, context, context.userId),
  ]);
  return isPublic && !blockedUserIds.has(item.ownerId);
}
