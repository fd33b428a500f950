import { FieldValue } from 'firebase-admin/firestore';

import { computeHandOver } from '../domain/journey.js';
import { buildItemNotification } from '../items/itemTransaction.js';
import { readJourney } from './journeyLinks.js';
import {
  buildReceivedItem,
  getReceivedItemRef,
  readJourneyReceivedItems,
} from './receivedItems.js';

/**
 * Records the hand-over of `item` on its journey, the giver's totals and each family's received
 * item. Reads and then writes. Returns `{ addedWeightKg, notifications }`.
 */
export async function recordHandOver(transaction, context, item) {
  const { db, now } = context;
  const journey = await readJourney(transaction, context, item.journeyId);
  const receivedItemSnapshots = await readJourneyReceivedItems(transaction, context, journey);
  const handOver = computeHandOver(journey, item);
  const { homeCount } = handOver.journeyChanges;

  transaction.update(db.doc(`journeys/${journey.id}`), handOver.journeyChanges);
  transaction.update(db.doc(`users/${item.ownerId}`), {
    givenItemCount: FieldValue.increment(handOver.addedItemCount),
    savedWeightKg: FieldValue.increment(handOver.addedWeightKg),
  });
  for (const { ref } of receivedItemSnapshots) {
    transaction.update(ref, { homeCount, successorStatus: 'given' });
  }
  transaction.set(
    getReceivedItemRef(context, item.recipientId, item.id),
    buildReceivedItem(item, { homeCount, now }),
  );

  return {
    addedWeightKg: handOver.addedWeightKg,
    notifications: handOver.earlierGiverIds.map((userId) =>
      buildItemNotification(item, { userId, type: 'journeyContinued', journeyId: journey.id }),
    ),
  };
}
