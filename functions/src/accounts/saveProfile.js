import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { DEFAULT_NOTIFICATION_SETTINGS } from '../domain/notificationTypes.js';
import { syncOwnerListings } from '../items/syncOwnerListings.js';
import { getSuspendedEmailRef } from '../moderation/suspension.js';
import { readDocument } from '../runtime/documents.js';
import { findAuthUser } from './authUsers.js';
import { assertNotDeleting } from './users.js';

/** The profile fields that active listings copy. */
const COPIED_FIELDS = ['firstName', 'neighborhoodName', 'approxLat', 'approxLng'];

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
  const now = Timestamp.fromDate(context.now);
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

function hasSameCopiedFields(firstUser, secondUser) {
  return COPIED_FIELDS.every((field) => firstUser[field] === secondUser[field]);
}

/** Copies `savedUser` to the listings, then clears `hasStaleListings` unless a later edit set it. */
async function syncStaleListings(context, userRef, savedUser) {
  await syncOwnerListings(context, savedUser.id);
  await context.db.runTransaction(async (transaction) => {
    const user = await readDocument(transaction, userRef);
    if (user && hasSameCopiedFields(user, savedUser)) {
      transaction.update(userRef, { hasStaleListings: FieldValue.delete() });
    }
  });
}

function serializeProfile({ createdAt, termsAcceptedAt, hasStaleListings, ...user }) {
  return { ...user, createdAt: createdAt.toMillis(), termsAcceptedAt: termsAcceptedAt.toMillis() };
}

/**
 * Creates the caller's profile, or edits it and copies the edit to the caller's active listings.
 * Returns the stored `profile`, with times in epoch milliseconds.
 */
export async function saveProfile(context, { firstName, neighborhoodName, lat, lng, radiusMi }) {
  const { db, userId } = context;
  const userRef = db.doc(`users/${userId}`);
  const editableFields = { firstName, neighborhoodName, approxLat: lat, approxLng: lng, radiusMi };

  const savedUser = await db.runTransaction(async (transaction) => {
    const user = await readDocument(transaction, userRef);
    if (user) {
      assertNotDeleting(user);
      const changes = { ...editableFields };
      // The flag outlasts an interrupted copy, so that the next call completes it.
      if (!hasSameCopiedFields(user, changes)) changes.hasStaleListings = true;
      transaction.update(userRef, changes);
      return { ...user, ...changes };
    }
    const fields = { ...editableFields, ...(await buildInitialFields(transaction, context)) };
    transaction.create(userRef, fields);
    return { id: userId, ...fields };
  });

  if (savedUser.hasStaleListings) await syncStaleListings(context, userRef, savedUser);
  return { profile: serializeProfile(savedUser) };
}
