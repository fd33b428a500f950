import { computeDistanceMi, formatDistance, getUserPoint } from '../domain/distance.js';
import { buildItemSummary } from '../items/itemSummary.js';

export const EMPTY_PICKUP_FIELDS = { pickupSpot: null, pickupNote: null, pickupTime: null };

export function buildUserThreadsQuery({ db }, userId) {
  return db.collection('threads').where('participantIds', 'array-contains', userId);
}

function projectParticipant({ firstName, neighborhoodName }) {
  return { firstName, neighborhoodName };
}

/** Creates the thread of a new reservation and returns its id. Writes only. */
export function createThread(transaction, { db, now }, { item, requestId, giver, recipient }) {
  const threadRef = db.collection('threads').doc();
  transaction.create(threadRef, {
    itemId: item.id,
    requestId,
    giverId: giver.id,
    recipientId: recipient.id,
    participantIds: [giver.id, recipient.id],
    giver: projectParticipant(giver),
    recipient: projectParticipant(recipient),
    distanceLabel: formatDistance(computeDistanceMi(item, getUserPoint(recipient))),
    ...buildItemSummary(item),
    ...EMPTY_PICKUP_FIELDS,
    pickupUpdatedAt: null,
    closed: false,
    handedOverAt: null,
    receivedAt: null,
    lastMessage: null,
    createdAt: now,
    updatedAt: now,
    updatedBy: giver.id,
  });
  return threadRef.id;
}

/** Applies `changes` as an action of `actorId`, unread for the other participant. Writes only. */
export function updateThread(writer, context, { threadId, changes, actorId = context.userId }) {
  writer.update(context.db.doc(`threads/${threadId}`), {
    ...changes,
    updatedAt: context.now,
    updatedBy: actorId,
  });
}

/**
 * Closes a thread and erases its pickup details. `actorId` must be a participant, so that every
 * close looks like an ordinary cancellation. Writes only, and leaves the item unchanged: the thread
 * of a reserved item is closed by `endReservation`.
 */
export function closeThread(writer, context, { threadId, actorId }) {
  const changes = { closed: true, ...EMPTY_PICKUP_FIELDS };
  updateThread(writer, context, { threadId, changes, actorId });
}

/** Returns the `notifyUsers` entry that tells the other participant of an action of `actorId`. */
export function buildThreadNotification(thread, { type, actorId }) {
  const isActorGiver = actorId === thread.giverId;
  return {
    userId: isActorGiver ? thread.recipientId : thread.giverId,
    type,
    itemId: thread.itemId,
    itemTitle: thread.itemTitle,
    itemOwnerId: thread.giverId,
    threadId: thread.id,
    actorFirstName: (isActorGiver ? thread.giver : thread.recipient)?.firstName,
  };
}
