/**
 * Returns the ids of the users that `userId` blocked or is blocked by. `userId` is null for a
 * guest. `reader` is a transaction, or the Firestore instance outside of one.
 */
export async function getBlockedUserIds(reader, { db }, userId) {
  if (!userId) return new Set();
  const [snapshot] = await reader.getAll(db.doc(`blockLists/${userId}`));
  return new Set(snapshot.get('userIds'));
}
