import { hasPickupTimePassed } from '@porchling/functions/domain/pickupTime';

import { formatDayAndTime } from './dateFormatting';
import { formatFirstName, formatInlineFirstName } from './labels';

export const OVERDUE_PICKUP_PROMPT = 'How did the pickup go?';

function getStage({ closed, handedOverAt, receivedAt }) {
  if (handedOverAt) return receivedAt ? 'completed' : 'handedOver';
  if (closed) return 'cancelled';
  return receivedAt ? 'pickedUp' : 'reserved';
}

/**
 * Returns the thread document `thread` with the fields that depend on the viewer `userId`.
 * `stage` is "pickedUp" when only the recipient has confirmed, and "completed" when both have.
 */
export function projectThread(thread, userId) {
  const isGiver = thread.giverId === userId;
  const participant = isGiver ? thread.recipient : thread.giver;
  return {
    ...thread,
    userId,
    isGiver,
    stage: getStage(thread),
    isPickupPending: !thread.closed && !thread.receivedAt,
    hasPickupDetails: Boolean(thread.pickupSpot || thread.pickupTime),
    otherFamily: {
      id: isGiver ? thread.recipientId : thread.giverId,
      firstName: formatFirstName(participant?.firstName),
      neighborhoodName: participant?.neighborhoodName,
      isDeleted: !participant?.firstName,
    },
  };
}

/** Returns false while `readAt` is undefined, so that no unread mark flashes during loading. */
export function isThreadUnread({ userId, updatedBy, updatedAt }, readAt) {
  return updatedBy !== userId && updatedAt > readAt;
}

/** Returns "agreed", "expired", "awaitingViewer", "awaitingOther", or null without a pickup time. */
export function getPickupTimeStatus({ userId, pickupTime }, now) {
  if (!pickupTime) return null;
  if (pickupTime.isAccepted) return 'agreed';
  if (hasPickupTimePassed(pickupTime.startsAt, now)) return 'expired';
  return pickupTime.proposedBy === userId ? 'awaitingOther' : 'awaitingViewer';
}

/** Returns true once confirming the hand-over is the families' next step. */
export function isPickupArranged({ stage, pickupSpot, pickupTime }) {
  return stage !== 'reserved' || (pickupTime?.isAccepted ?? Boolean(pickupSpot));
}

export function isPickupOverdue({ stage, pickupTime }, now) {
  if (stage !== 'reserved' || !pickupTime?.isAccepted) return false;
  return hasPickupTimePassed(pickupTime.startsAt, now);
}

export function describeChoice({ isGiver, otherFamily, recipient }) {
  if (!isGiver) return `${otherFamily.firstName} chose you`;
  return `You chose ${formatInlineFirstName(recipient?.firstName)}`;
}

function describePickupChange({ pickupSpot, pickupTime, updatedBy }, now) {
  if (!pickupTime) return 'Pickup spot shared';
  // A time is last changed by its proposer until it is accepted, and by the other family then.
  const isTimeChange = (pickupTime.proposedBy === updatedBy) !== pickupTime.isAccepted;
  if (pickupSpot && !isTimeChange) return 'Pickup spot shared';
  const timeLabel = formatDayAndTime(pickupTime.startsAt, now);
  return `${pickupTime.isAccepted ? 'Agreed' : 'Suggested'}: ${timeLabel}`;
}

/** Returns the last message of a projected thread, or its latest event if that is newer. */
export function describeLatestActivity(thread, now) {
  const { lastMessage, updatedAt, handedOverAt, receivedAt, isGiver, otherFamily } = thread;
  if (thread.closed) return handedOverAt ? 'This chat has ended' : 'The pickup was cancelled';
  if (updatedAt === receivedAt) return `${isGiver ? otherFamily.firstName : 'You'} picked it up`;
  if (updatedAt === handedOverAt)
    return `${isGiver ? 'You' : otherFamily.firstName} handed it over`;
  if (updatedAt === thread.pickupUpdatedAt && thread.hasPickupDetails) {
    return describePickupChange(thread, now);
  }
  if (!lastMessage) return describeChoice(thread);
  return lastMessage.senderId === thread.userId ? `You: ${lastMessage.text}` : lastMessage.text;
}
