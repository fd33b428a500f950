import { deleteAuthUser, findAuthUser } from '../accounts/authUsers.js';
import { DAILY_QUOTAS } from '../domain/limits.js';
import { deleteUserPhotos } from '../media/listingPhotos.js';
import { getBlockListRef } from '../moderation/blockLists.js';
import { removeBlock } from '../moderation/blocks.js';
import { endUserInteractions } from '../moderation/endInteractions.js';
import { getSuspendedEmailRef } from '../moderation/suspension.js';
import { readDocument } from '../runtime/documents.js';
import { deleteDocuments, visitDocuments } from '../runtime/pagination.js';
import { getQuotaRef } from '../runtime/quotas.js';
import {
  anonymizeJourneys,
  anonymizeRequests,
  anonymizeResolvedReports,
  anonymizeThreads,
} from './anonymizeRecords.js';
import { deleteListings, withdrawListings } from './deleteListings.js';

/** The field that holds the user's id, for each collection whose documents are simply deleted. */
const OWNER_FIELDS = {
  alerts: 'userId',
  deviceTokens: 'userId',
  requests: 'requesterId',
  shareLinks: 'ownerId',
};

async function deleteOwnedDocuments({ db }, userId) {
  for (const [collectionId, ownerField] of Object.entries(OWNER_FIELDS)) {
    await deleteDocuments(db.collection(collectionId).where(ownerField, '==', userId));
  }
}

async function deleteBlocks(context, userId) {
  for (const partyField of ['blockerId', 'blockedId']) {
    const query = context.db.collection('blocks').where(partyField, '==', userId);
    await visitDocuments(query, (snapshot) => removeBlock(context, snapshot.data()));
  }
  await getBlockListRef(context, userId).delete();
}

function deleteQuotas(context, userId) {
  const refs = Object.keys(DAILY_QUOTAS).map((name) => getQuotaRef(context, name, userId));
  return Promise.all(refs.map((ref) => ref.delete()));
}

function deleteProfile({ db }, userId) {
  return db.recursiveDelete(db.doc(`users/${userId}`));
}

/**
 * Each step is idempotent and finds its work by query, so no progress is stored. Reservations end
 * before their requests and items are deleted, and items go before the photos that they use.
 */
const DELETION_STEPS = [
  withdrawListings,
  endUserInteractions,
  deleteOwnedDocuments,
  anonymizeRequests,
  anonymizeThreads,
  deleteListings,
  deleteUserPhotos,
  anonymizeJourneys,
  anonymizeResolvedReports,
  deleteBlocks,
  deleteQuotas,
  deleteProfile,
];

/**
 * Sets the status "deleting", which stops the user's writes. That overwrites "suspended", so the
 * same transaction records the suspension. An unverified email may be someone else's, and is not
 * recorded.
 */
function markUserDeleting(context, authUser) {
  const { db, now, userId } = context;
  const userRef = db.doc(`users/${userId}`);
  return db.runTransaction(async (transaction) => {
    const user = await readDocument(transaction, userRef);
    if (!user) return;
    if (user.status === 'suspended' && authUser?.emailVerified) {
      transaction.set(getSuspendedEmailRef(context, user.email), { createdAt: now });
    }
    transaction.update(userRef, { status: 'deleting' });
  });
}

async function deleteUserData(context, authUser) {
  await markUserDeleting(context, authUser);
  for (const runStep of DELETION_STEPS) await runStep(context, context.userId);
}

/**
 * Deletes the account of `context.userId`, with or without a profile. The Auth user goes last, so
 * that its owner can still sign in and repeat a failed call.
 */
export async function deleteAccount(context) {
  const { auth, db, userId } = context;
  const authUser = await findAuthUser(auth, { uid: userId });
  await deleteUserData(context, authUser);
  await deleteAuthUser(auth, userId);
  // Until the Auth user was gone, `saveProfile` from another device could create a new profile.
  if ((await db.doc(`users/${userId}`).get()).exists) await deleteUserData(context, authUser);
}
