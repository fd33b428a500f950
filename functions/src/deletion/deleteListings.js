import { isActiveStatus } from '../domain/itemStatus.js';
import { deactivateItem } from '../items/itemActivation.js';
import { runItemTransaction } from '../items/itemTransaction.js';
import { buildOwnItemsQuery } from '../items/listOwnItems.js';
import { getReceivedItemRef } from '../journeys/receivedItems.js';
import { deletePhotos } from '../media/listingPhotos.js';
import { readPhotoMetadata } from '../media/photoDocuments.js';
import { visitDocumentsConcurrently } from '../runtime/pagination.js';

/** Withdraws the active listings of `ownerId`, which ends their reservations and requests. */
export function withdrawListings(context, ownerId) {
  return visitDocumentsConcurrently(
    buildOwnItemsQuery(context, { ownerId, group: 'active' }),
    ({ id }) =>
      runItemTransaction(context, id, (transaction, item) => {
        if (item?.ownerId !== ownerId || !isActiveStatus(item.status)) return;
        return deactivateItem(transaction, context, { item, transitionName: 'withdraw' });
      }),
  );
}

/**
 * Removes the giver's name and photos from the recipient's record of the given `item`. Photo copies
 * that the recipient has posted remain. Reads and then writes.
 */
async function anonymizeReceivedItem(transaction, context, item) {
  const snapshot = await transaction.get(getReceivedItemRef(context, item.recipientId, item.id));
  if (!snapshot.exists) return;

  const copyUrls = snapshot.get('copiedPhotoUrls') ?? [];
  const copies = await readPhotoMetadata(transaction, context, copyUrls);
  const unusedCopyUrls = copyUrls.filter((_url, index) => !copies[index]?.itemId);
  deletePhotos(transaction, context, unusedCopyUrls);
  transaction.update(snapshot.ref, { giverFirstName: null, photoUrls: [], copiedPhotoUrls: null });
}

/** Deletes the items of `ownerId`. Call `withdrawListings` first. */
export function deleteListings(context, ownerId) {
  const query = context.db.collection('items').where('ownerId', '==', ownerId);
  return visitDocumentsConcurrently(query, ({ id, ref }) =>
    runItemTransaction(context, id, async (transaction, item) => {
      if (item?.ownerId !== ownerId) return;
      if (item.status === 'given') await anonymizeReceivedItem(transaction, context, item);
      transaction.delete(ref);
    }),
  );
}
