import { getRequiredChecklist } from '../domain/safetyGuidance.js';
import { readOwnPhotos } from '../media/listingPhotos.js';

/** Returns the item fields for a validated `listing`, or throws unless its photos are usable. */
export async function readListingFields(transaction, context, listing) {
  const { itemId, title, description, category, ageRange, condition, photoUrls } = listing;
  const photos = await readOwnPhotos(transaction, context, { photoUrls, itemId });
  return {
    title,
    description,
    category,
    ageRange,
    condition,
    photoUrls,
    photoBlurhashes: photos.map(({ blurhash }) => blurhash),
    safetyAck: Boolean(listing.safetyAck && getRequiredChecklist(listing)),
  };
}
