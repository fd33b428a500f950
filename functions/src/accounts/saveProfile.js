import { HttpsError } from 'firebase-functions/https';

import { DEFAULT_NOTIFICATION_SETTINGS } from '../domain/notificationTypes.js';
import { syncOwnerListings } from '../items/syncOwnerListings.js';
import { getSuspendedEmailRef } from '../moderation/suspension.js';
import { readSnapshot } from '../runtime/documents.js';
import { findAuthUser } from './authUsers.js';
import { assertNotDeleting } from './users.js';

/** Returns the caller's email. An ID token outlives its deleted Auth user by up to an hour. */
async function getCallerEmail({ auth, userId }) {
  const authUser = await findAuthUser(auth, { uid: userId });
  if (!authUser?.email) {
    throw new HttpsError('unauthenticated', `user ${userId} has no Auth record with an email`, {
      errorCode: 'sign-in-required',
    });
  }
  return authUser.email;
}

/** Returns the fields of a `users` document that are set once, at its creation. */
async function buildInitialFields(transaction, context) {
  const { now } = context;
  const email = await getCallerEmail(context);
  const suspension = await transaction.get(getSuspendedEmailRef(context, email));
  return {
    email,
    createdAt: now,
    termsAcceptedAt: now,
    status: suspension.exists ? 'suspended' : 'active',
    role: 'member',
    givenItemCount: 0,
    savedWeightKg: 0,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
  };
}

/** Creates the caller's profile, or edits it and copies the edit to the caller's active listings. */
export async function saveProfile(context, { firstName, neighborhoodName, lat, lng, radiusMi }) {
  const { db, userId } = context;
  const userRef = db.doc(`users/${userId}`);
  const editableFields = { firstName, neighborhoodName, approxLat: lat, approxLng: lng, radiusMi };

  const isEdit = await db.runTransaction(async (transaction) => {
    const user = readSnapshot(await transaction.get(userRef));
    if (user) {
      assertNotDeleting(user);
      transaction.update(userRef, editableFields);
    } else {
      const initialFields = await buildInitialFields(transaction, context);
      transaction.create(userRef, { ...editableFields, ...initialFields });
    }
    return user !== null;
  });

  if (isEdit) await syncOwnerListings(context, userId);
}
