import { getActiveCaller } from '../accounts/users.js';
import { readPhotoBytes } from '../media/listingPhotos.js';
import { consumeDailyQuota } from '../runtime/quotas.js';

/** Returns the result of `analyzePhoto` for the caller's own uploaded photo. */
export async function suggestListingDetails(context, { photoUrl }) {
  await context.db.runTransaction(async (transaction) => {
    await getActiveCaller(transaction, context);
    await consumeDailyQuota(transaction, context, 'suggestions');
  });
  const imageBytes = await readPhotoBytes(context, photoUrl);

  const { analyzePhoto } = await import('./analyzePhoto.js');
  return analyzePhoto(imageBytes);
}
