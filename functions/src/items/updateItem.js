import { isDeepStrictEqual } from 'node:util';

import { getActiveCaller } from '../accounts/users.js';
import { attachPhotos, deletePhotos } from '../media/listingPhotos.js';
import { assertItemOwner, getNextStatus, writeItem } from './itemDocuments.js';
import { buildItemSummary, readItemSummaryRefs } from './itemSummary.js';
import { runItemTransaction } from './itemTransaction.js';
import { readListingFields } from './listingFields.js';

/** Replaces the details of an available item, and deletes the photos that it no longer uses. */
export async function updateItem(context, listing) {
  const { itemId, photoUrls } = listing;
  await runItemTransaction(context, itemId, async (transaction, item) => {
    const owner = await getActiveCaller(transaction, context);
    assertItemOwner(item, owner.id);
    const status = getNextStatus(item, 'edit');
    const listingFields = await readListingFields(transaction, context, listing);
    const summary = buildItemSummary(listingFields);
    const staleSummaryRefs = isDeepStrictEqual(summary, buildItemSummary(item))
      ? []
      : await readItemSummaryRefs(transaction, context, item);

    const removedPhotoUrls = item.photoUrls.filter((url) => !photoUrls.includes(url));
    attachPhotos(transaction, context, { photoUrls, itemId });
    deletePhotos(transaction, context, removedPhotoUrls);
    for (const ref of staleSummaryRefs) transaction.update(ref, summary);
    writeItem(transaction, context, { ...item, ...listingFields, status });
  });
  return { itemId };
}
