import { HttpsError } from 'firebase-functions/https';

import { readSnapshot } from '../runtime/documents.js';

/** Throws `failed-precondition` if `user.status` is "deleting". */
export function assertNotDeleting(user) {
  if (user.status === 'deleting') {
    throw new HttpsError('failed-precondition', `user ${user.id} has status "deleting"`, {
      errorCode: 'account-deleting',
    });
  }
}

/**
 * Returns the profile of `context.userId`, active or suspended.
 * `reader` is a transaction, or the Firestore instance outside of one.
 */
export async function getCaller(reader, { db, userId }) {
  const [snapshot] = await reader.getAll(db.doc(`users/${userId}`));
  const user = readSnapshot(snapshot);
  if (!user) {
    throw new HttpsError('failed-precondition', `user ${userId} has no profile`, {
      errorCode: 'profile-required',
    });
  }
  assertNotDeleting(user);
  return user;
}

/** Like `getCaller`, and throws `permission-denied` unless the status is "active". */
export async function getActiveCaller(reader, context) {
  const user = await getCaller(reader, context);
  if (user.status !== 'active') {
    throw new HttpsError('permission-denied', `user ${user.id} has status "${user.status}"`, {
      errorCode: 'account-suspended',
    });
  }
  return user;
}
