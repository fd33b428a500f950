import { getActiveCaller } from '../accounts/users.js';
import { DAY_MS } from '../domain/durations.js';
import { copyPhotos } from '../media/listingPhotos.js';
import { readPhotoMetadata } from '../media/photoDocuments.js';
import { assertNoSuccessor } from './journeyLinks.js';
import { getReceivedItemRef, readReceivedItem } from './receivedItems.js';

/** A copy is reused only if it cannot expire while the form is being filled in. */
const MIN_REMAINING_TTL_MS = DAY_MS;

/** Returns the copies of an earlier call while all are unused, and otherwise makes new ones. */
async function getOrCreatePhotoCopies(context, { itemId, photoUrls, copiedPhotoUrls }) {
  const { db, now, userId } = context;
  if (photoUrls.length === 0) return [];

  const copies = await readPhotoMetadata(db, context, copiedPhotoUrls ?? []);
  const isReusable = (copy) => copy?.expiresAt?.toMillis() > now.getTime() + MIN_REMAINING_TTL_MS;
  if (copies.length > 0 && copies.every(isReusable)) return copiedPhotoUrls;

  const newPhotoUrls = await copyPhotos(context, photoUrls);
  await getReceivedItemRef(context, userId, itemId).update({ copiedPhotoUrls: newPhotoUrls });
  return newPhotoUrls;
}

/** Returns the form values for passing a received item on, with the caller's own photo copies. */
export async function preparePassOn(context, { previousItemId }) {
  const { db, userId } = context;
  await getActiveCaller(db, context);
  const receivedItem = await readReceivedItem(db, context, { userId, itemId: previousItemId });
  assertNoSuccessor(receivedItem);

  const { title, description, category, ageRange, condition } = receivedItem;
  const photoUrls = await getOrCreatePhotoCopies(context, receivedItem);
  return { listing: { title, description, category, ageRange, condition, photoUrls } };
}
