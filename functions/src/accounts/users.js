import { HttpsError } from 'firebase-functions/https';

import { readDocument } from '../runtime/documents.js';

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
  const user = await readDocument(reader, db.doc(`users/${userId}`));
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

export function createUserNotFoundError(userId) {
  return new HttpsError('not-found', `user ${userId} has no profile or is being deleted`, {
    errorCode: 'user-not-found',
  });
}

/** Returns the profile of `userId`, or null if it is absent or has status "deleting". */
export async function findMember(reader, { db }, userId) {
  const user = await readDocument(reader, db.doc(`users/${userId}`));
  return user?.status === 'deleting' ? null : user;
}

/** Like `findMember`, and throws if there is no such member or `userId` is the caller. */
export async function getOtherMember(reader, context, userId) {
  if (userId === context.userId) {
    throw new HttpsError('failed-precondition', `user ${userId} is the caller`, {
      errorCode: 'own-account',
    });
  }
  const user = await findMember(reader, context, userId);
  if (!user) throw createUserNotFoundError(userId);
  return user;
}
