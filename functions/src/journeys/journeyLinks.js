import { randomUUID } from 'node:crypto';

import { HttpsError } from 'firebase-functions/https';

import {
  appendJourneyStep,
  buildEmptyJourney,
  buildJourneyStep,
  removeJourneyStep,
} from '../domain/journey.js';
import { readDocument } from '../runtime/documents.js';
import { getReceivedItemRef, readReceivedItem } from './receivedItems.js';

/*
 * A journey link is `{ journey, receivedItem }`: the documents that tie one listing to its journey.
 * `receivedItem` is the owner's record of the previous hand-over, or null for the first listing.
 */

export function readJourney(reader, { db }, journeyId) {
  return readDocument(reader, db.doc(`journeys/${journeyId}`));
}

/** Returns the link of `item`. A first listing without `journeyId` gets a new, unsaved journey. */
export async function readJourneyLink(transaction, context, item) {
  const { ownerId, previousItemId, category } = item;
  const receivedItem = previousItemId
    ? await readReceivedItem(transaction, context, { userId: ownerId, itemId: previousItemId })
    : null;
  const journeyId = item.journeyId ?? receivedItem?.journeyId;
  const journey = journeyId
    ? await readJourney(transaction, context, journeyId)
    : { id: randomUUID(), ...buildEmptyJourney({ ownerId, category, now: context.now }) };
  return { journey, receivedItem };
}

/** Returns whether a listing, active or given, already continues the journey of `receivedItem`. */
export function hasSuccessor(receivedItem) {
  return Boolean(receivedItem?.successorItemId);
}

/** Throws `failed-precondition` if listing `receivedItem` would fork its journey. */
export function assertNoSuccessor(receivedItem) {
  if (hasSuccessor(receivedItem)) {
    throw new HttpsError(
      'failed-precondition',
      `item ${receivedItem.itemId} already has successor ${receivedItem.successorItemId}`,
      { errorCode: 'item-already-passed-on' },
    );
  }
}

/** Makes `item` the journey's last step, and returns the item's journey fields. Writes only. */
export function attachToJourney(transaction, context, { item, owner, journeyLink }) {
  const { journey, receivedItem } = journeyLink;
  assertNoSuccessor(receivedItem);

  const { id: journeyId, ...journeyFields } = journey;
  const step = buildJourneyStep({ item, owner, now: context.now });
  const steps = appendJourneyStep(journey.steps, step);
  transaction.set(context.db.doc(`journeys/${journeyId}`), { ...journeyFields, steps });
  if (receivedItem) {
    transaction.update(getReceivedItemRef(context, owner.id, receivedItem.itemId), {
      successorItemId: item.id,
      successorStatus: 'listed',
    });
  }
  return { journeyId, journeyStepCount: steps.length };
}

/**
 * Removes the step of the active, passed-on `item`, so that its owner can pass the received item
 * on again. Writes only.
 */
export function detachFromJourney(transaction, context, { item, journey }) {
  const steps = removeJourneyStep(journey.steps, item.id);
  transaction.update(context.db.doc(`journeys/${journey.id}`), { steps });
  transaction.update(getReceivedItemRef(context, item.ownerId, item.previousItemId), {
    successorItemId: null,
    successorStatus: null,
  });
}
