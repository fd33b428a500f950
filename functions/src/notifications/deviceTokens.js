import { createHash } from 'node:crypto';

import { getCaller } from '../accounts/users.js';

export const MAX_DEVICE_TOKEN_COUNT = 10;

/** The id depends on `token` alone, so a token belongs to at most one user. */
function getDeviceTokenRef(db, token) {
  return db.doc(`deviceTokens/${createHash('sha256').update(token).digest('hex')}`);
}

export function buildDeviceTokensQuery(db, userId) {
  return db.collection('deviceTokens').where('userId', '==', userId).limit(MAX_DEVICE_TOKEN_COUNT);
}

/** Assigns `token` to the caller. At the limit, the least recently registered token is evicted. */
export async function registerDeviceToken(context, { token, platform }) {
  const { db, userId, now } = context;
  const tokenRef = getDeviceTokenRef(db, token);

  await db.runTransaction(async (transaction) => {
    await getCaller(transaction, context);
    const { docs } = await transaction.get(buildDeviceTokensQuery(db, userId));
    const evictedSnapshots = docs
      .filter((snapshot) => snapshot.id !== tokenRef.id)
      .sort((left, right) => right.get('updatedAt').toMillis() - left.get('updatedAt').toMillis())
      .slice(MAX_DEVICE_TOKEN_COUNT - 1);

    for (const snapshot of evictedSnapshots) transaction.delete(snapshot.ref);
    transaction.set(tokenRef, { userId, token, platform, updatedAt: now });
  });
}

/** Deletes `token` if it belongs to the caller. */
export async function unregisterDeviceToken({ db, userId }, { token }) {
  const tokenRef = getDeviceTokenRef(db, token);

  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(tokenRef);
    if (snapshot.get('userId') === userId) transaction.delete(tokenRef);
  });
}
