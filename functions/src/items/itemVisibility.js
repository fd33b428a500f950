/**
 * Returns whether `item` is not hidden and has an active owner. The owner's status is read from
 * `users`, because `item.isOwnerActive` is kept current only while the item is active.
 */
export async function isItemPublic(reader, { db }, item) {
  if (item.status === 'hidden' || item.hiddenAt) return false;
  const [ownerSnapshot] = await reader.getAll(db.doc(`users/${item.ownerId}`));
  return ownerSnapshot.get('status') === 'active';
}
