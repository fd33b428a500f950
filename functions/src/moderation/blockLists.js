export function getBlockListRef({ db }, userId) {
  return db.doc(`blockLists/${userId}`);
}

/**
 * Returns the ids of the users that `userId` blocked or is blocked by. `userId` is null for a
 * guest. `reader` is a transaction, or the Firestore instance outside of one.
 */
export async function getBlockedUserIds(reader, context, userId) {
  if (!userId) return new Set();
  const [snapshot] = await reader.getAll(getBlockListRef(context, userId));
  return new Set(snapshot.get('userIds'));
}
