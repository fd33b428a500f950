import { consumeCallerQuota } from '../accounts/callerQuota.js';
import { readPhotoBytes } from '../media/listingPhotos.js';

/** Returns the result of `analyzePhoto` for the caller's own uploaded photo. */
export async function suggestListingDetails(context, { photoUrl }) {
  await consumeCallerQuota(context, 'suggestions');
  const imageBytes = await readPhotoBytes(context, photoUrl);

  const { analyzePhoto } = await import('./analyzePhoto.js');
  return analyzePhoto(imageBytes);
}
