import { Timestamp } from 'firebase-admin/firestore';

import { isActiveStatus } from '../domain/itemStatus.js';
import { attachToJourney, detachFromJourney, readJourney } from '../journeys/journeyLinks.js';
import { closeRequests } from '../requests/closeRequests.js';
import { readPendingRequests } from '../requests/requestDocuments.js';
import { endReservation } from '../threads/endReservation.js';
import { buildOwnerFields, getNextStatus, writeItem } from './itemDocuments.js';
import { buildItemNotification } from './itemTransaction.js';

/**
 * Makes `item` available through `transitionName` ("post", "relist" or "unhide"), as the newest
 * listing and the last step of its journey. `owner` is the owner's `users` document, and
 * `journeyLink` comes from `readJourneyLink`. Throws `failed-precondition` if
 * `hasSuccessor(journeyLink.receivedItem)`. Writes only. Returns the stored item.
 */
export function activateItem(transaction, context, { item, transitionName, owner, journeyLink }) {
  const status = getNextStatus(item, transitionName);
  const journeyFields = attachToJourney(transaction, context, { item, owner, journeyLink });
  return writeItem(transaction, context, {
    ...item,
    ...buildOwnerFields(owner),
    ...journeyFields,
    status,
    listedAt: Timestamp.fromDate(context.now),
    isRenewed: false,
  });
}

async function closeListing(transaction, context, item) {
  const requests = await readPendingRequests(context, item);
  closeRequests(transaction, context, { item, requests, closeReason: 'itemUnavailable' });
  return {
    notifications: requests.map(({ requesterId }) =>
      buildItemNotification(item, { userId: requesterId, type: 'requestClosed' }),
    ),
  };
}

/**
 * Applies `transitionName` ("withdraw" or "hide") to `item`: ends its reservation as a cancellation
 * by the giver, closes its pending requests and, if it was passed on, removes its journey step.
 * The whole of `item` is stored, so it may carry other changes, such as `hiddenAt`.
 * Reads and then writes. Returns `{ notifications }`.
 */
export async function deactivateItem(transaction, context, { item, transitionName }) {
  const status = getNextStatus(item, transitionName);
  const isActiveSuccessor = Boolean(item.previousItemId) && isActiveStatus(item.status);
  const journey = isActiveSuccessor && (await readJourney(transaction, context, item.journeyId));
  const nextItem = journey ? { ...item, journeyStepCount: journey.steps.length - 1 } : item;

  const outcome =
    item.status === 'reserved'
      ? await endReservation(transaction, context, {
          item: nextItem,
          transitionName,
          actorId: item.ownerId,
        })
      : await closeListing(transaction, context, { ...nextItem, status });
  if (journey) detachFromJourney(transaction, context, { item, journey });
  return outcome;
}
