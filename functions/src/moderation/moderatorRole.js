import { HttpsError } from 'firebase-functions/https';

import { findAuthUser } from '../accounts/authUsers.js';
import { findMember } from '../accounts/users.js';

/** Returns whether `user`, a `users` document or null, may moderate. A suspended user may not. */
export function isActiveModerator(user) {
  return user?.role === 'moderator' && user.status === 'active';
}

/** Throws `permission-denied` unless the caller's stored profile is that of an active moderator. */
export async function assertModerator(context) {
  const { db, userId } = context;
  if (!isActiveModerator(await findMember(db, context, userId))) {
    throw new HttpsError('permission-denied', `user ${userId} is not an active moderator`, {
      errorCode: 'moderator-required',
    });
  }
}

/** Sets `role` ("moderator" or "member") on the profile whose verified email is `email`. */
export async function setUserRole(context, { email, role }) {
  const { auth, db } = context;
  const authUser = await findAuthUser(auth, { email });
  const user = authUser?.emailVerified && (await findMember(db, context, authUser.uid));
  if (!user) throw new Error(`${email} has no verified account with a profile`);
  await db.doc(`users/${user.id}`).update({ role });
}
