import { hashEmail } from '../accounts/emailHash.js';
import { syncOwnerListings } from '../items/syncOwnerListings.js';
import { endUserInteractions } from './endInteractions.js';

/** Returns the record that suspends each new profile of `email`. Account deletion creates it. */
export function getSuspendedEmailRef({ db, settings }, email) {
  return db.doc(`suspendedEmails/${hashEmail(settings, email)}`);
}

/** Writes only. Returns `{ isChanged }`. Call `enforceSuspension` after the commit. */
export function suspendUser(transaction, { db }, { user }) {
  if (user.status === 'suspended') return { isChanged: false };
  transaction.update(db.doc(`users/${user.id}`), { status: 'suspended' });
  return { isChanged: true };
}

/** Takes the listings of the suspended `userId` out of Browse, and ends threads and requests. */
export async function enforceSuspension(context, userId) {
  await syncOwnerListings(context, userId);
  await endUserInteractions(context, userId);
}

/** Writes only. Returns `{ isChanged }`. Call `syncOwnerListings` after the commit. */
export function unsuspendUser(transaction, context, { user }) {
  if (user.status === 'active') return { isChanged: false };
  transaction.update(context.db.doc(`users/${user.id}`), { status: 'active' });
  transaction.delete(getSuspendedEmailRef(context, user.email));
  return { isChanged: true };
}
