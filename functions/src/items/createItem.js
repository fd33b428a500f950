import { isDeepStrictEqual } from 'node:util';

import { HttpsError } from 'firebase-functions/https';

import { getActiveCaller } from '../accounts/users.js';
import { notifyMatchingAlerts } from '../alerts/notifyMatchingAlerts.js';
import { assertNoSuccessor, readJourneyLink } from '../journeys/journeyLinks.js';
import { attachPhotos } from '../media/listingPhotos.js';
import { consumeDailyQuota } from '../runtime/quotas.js';
import { activateItem } from './itemActivation.js';
import { runItemTransaction } from './itemTransaction.js';
import { readListingFields } from './listingFields.js';

const CONTENT_FIELDS = [
  'title',
  'description',
  'category',
  'ageRange',
  'condition',
  'photoUrls',
  'previousItemId',
];

/** Throws unless `listing` repeats `item`, so that a retry never drops a change and succeeds. */
function assertSameContent(item, listing) {
  const changedField = CONTENT_FIELDS.find(
    (name) => !isDeepStrictEqual(item[name], listing[name] ?? null),
  );
  if (changedField) {
    throw new HttpsError('already-exists', `item ${item.id} exists with another ${changedField}`, {
      errorCode: 'item-already-posted',
    });
  }
}

function buildDraftItem({ userId, now }, { itemId, category, previousItemId = null }) {
  return {
    id: itemId,
    ownerId: userId,
    category,
    previousItemId,
    status: 'draft',
    recipientId: null,
    threadId: null,
    reservationNumber: 0,
    pendingRequestCount: 0,
    createdAt: now,
    givenAt: null,
    addedWeightKg: null,
    hiddenAt: null,
    shareSlug: null,
  };
}

/** Posts a listing. With `listing.previousItemId`, it continues that received item's journey. */
export async function createItem(context, listing) {
  const { itemId, photoUrls } = listing;
  const newItem = await runItemTransaction(context, itemId, async (transaction, existingItem) => {
    const owner = await getActiveCaller(transaction, context);
    if (existingItem?.ownerId === owner.id) {
      assertSameContent(existingItem, listing);
      return;
    }
    if (existingItem) {
      throw new HttpsError('already-exists', `item ${itemId} belongs to another user`, {
        errorCode: 'item-id-taken',
      });
    }

    const draftItem = buildDraftItem(context, listing);
    const journeyLink = await readJourneyLink(transaction, context, draftItem);
    // Checked before the photos, which the existing successor may already use.
    assertNoSuccessor(journeyLink.receivedItem);
    const item = { ...draftItem, ...(await readListingFields(transaction, context, listing)) };
    await consumeDailyQuota(transaction, context, 'listings');

    attachPhotos(transaction, context, { photoUrls, itemId });
    const activation = { item, transitionName: 'post', owner, journeyLink };
    return { result: activateItem(transaction, context, activation) };
  });

  if (newItem) await notifyMatchingAlerts(context, newItem);
  return { itemId };
}
