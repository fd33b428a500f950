import { isTransitionAllowed } from '../domain/itemStatus.js';
import { activateItem, deactivateItem } from '../items/itemActivation.js';
import { writeItem } from '../items/itemDocuments.js';
import { hasSuccessor, readJourneyLink } from '../journeys/journeyLinks.js';
import { setPhotosHidden } from '../media/listingPhotos.js';

/**
 * Hides `item` and its photos. A given item keeps its status, which is final.
 * Reads and then writes. Returns `{ isChanged, notifications? }`.
 */
export async function hideItem(transaction, context, { item }) {
  if (item.hiddenAt) return { isChanged: false };

  const hiddenItem = { ...item, hiddenAt: context.now, statusBeforeHiding: item.status };
  let outcome;
  if (isTransitionAllowed(item.status, 'hide')) {
    const change = { item: hiddenItem, transitionName: 'hide' };
    outcome = await deactivateItem(transaction, context, change);
  } else {
    writeItem(transaction, context, hiddenItem);
  }
  setPhotosHidden(transaction, context, item.photoUrls, true);
  return { ...outcome, isChanged: true };
}

/** Lists `item` again, unless `owner` had withdrawn it or has since posted a replacement. */
async function restoreListing(transaction, context, { item, owner, statusBeforeHiding }) {
  const journeyLink = await readJourneyLink(transaction, context, item);
  if (statusBeforeHiding === 'withdrawn' || hasSuccessor(journeyLink.receivedItem)) {
    await deactivateItem(transaction, context, { item, transitionName: 'withdraw' });
  } else {
    activateItem(transaction, context, { item, transitionName: 'unhide', owner, journeyLink });
  }
}

/** Reverses `hideItem`, but restores no request. Reads and then writes. Returns `{ isChanged }`. */
export async function unhideItem(transaction, context, { item: hiddenItem, user: owner }) {
  if (!hiddenItem.hiddenAt) return { isChanged: false };

  const { statusBeforeHiding, ...item } = { ...hiddenItem, hiddenAt: null };
  if (isTransitionAllowed(item.status, 'unhide')) {
    await restoreListing(transaction, context, { item, owner, statusBeforeHiding });
  } else {
    writeItem(transaction, context, item);
  }
  setPhotosHidden(transaction, context, item.photoUrls, false);
  return { isChanged: true };
}
