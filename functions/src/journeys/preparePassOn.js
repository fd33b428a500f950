import { getActiveCaller } from '../accounts/users.js';
import { copyPhotos } from '../media/listingPhotos.js';
import { assertNoSuccessor } from './journeyLinks.js';
import { readReceivedItem } from './receivedItems.js';

/** Returns the form values for passing a received item on, with the caller's own photo copies. */
export async function preparePassOn(context, { previousItemId }) {
  const { db, userId } = context;
  await getActiveCaller(db, context);
  const receivedItem = await readReceivedItem(db, context, { userId, itemId: previousItemId });
  assertNoSuccessor(receivedItem);

  const { title, description, category, ageRange, condition } = receivedItem;
  const photoUrls = await copyPhotos(context, receivedItem.photoUrls);
  return { listing: { title, description, category, ageRange, condition, photoUrls } };
}
