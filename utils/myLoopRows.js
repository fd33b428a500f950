import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { formatElapsedTime } from './dateFormatting';
import {
  formatCount,
  formatFirstName,
  formatInlineFirstName,
  formatOrdinal,
  joinDetails,
} from './labels';

/*
 * Each `describe` function returns `{ tag?, caption?, route, threadId? }`: the props of a row's
 * `Tag`, the line under its title, the `{ name, params }` that a press opens, and the chat of a
 * pending pickup.
 */

const CLOSED_REQUEST_DESCRIPTIONS = {
  otherFamilyChosen: { caption: 'This item went to another family' },
  itemUnavailable: { caption: 'This item is no longer available' },
  pickupCancelled: { caption: 'The pickup was cancelled' },
  cancelledByRequester: { caption: 'You cancelled this request' },
};

/** Returns one list of rows, in which the first of `pastRows` has `isFirstPastItem`. */
export function joinRowGroups(activeRows, pastRows) {
  const markedRows = pastRows.map((row, index) =>
    index === 0 ? { ...row, isFirstPastItem: true } : row,
  );
  return [...activeRows, ...markedRows];
}

function getListingPriority({ status, pendingRequestCount }) {
  if (pendingRequestCount > 0) return 2;
  return status === 'reserved' ? 1 : 0;
}

/** Returns `items` with those that have requests first, then the reserved ones. */
export function sortListingsByPriority(items) {
  return [...items].sort((first, second) => getListingPriority(second) - getListingPriority(first));
}

function buildItemRoute(itemId) {
  return { name: 'ItemDetail', params: { itemId } };
}

function buildJourneyRoute({ journeyId, title, photoUrls }) {
  return { name: 'Journey', params: { journeyId, title, photoUrl: photoUrls[0] } };
}

function getListingTag({ isHidden, status, pendingRequestCount }) {
  if (isHidden) return { label: 'Hidden by a moderator', icon: 'eye-off-outline', tone: 'danger' };
  if (status === 'given') return { label: 'Found a family', icon: 'heart', tone: 'success' };
  if (status === 'withdrawn') return { label: 'Withdrawn', tone: 'neutral' };
  if (status === 'reserved') return { label: 'Reserved', tone: 'warning' };
  if (pendingRequestCount === 0) return { label: 'No requests yet', tone: 'neutral' };
  return { label: formatCount(pendingRequestCount, 'request'), icon: 'hand-left-outline' };
}

export function describeListing(item) {
  const tag = getListingTag(item);
  if (item.status === 'given') {
    return { tag, caption: 'See its journey', route: buildJourneyRoute(item) };
  }
  return {
    tag,
    caption: `Listed ${formatElapsedTime(item.listedAt)}`,
    route: buildItemRoute(item.id),
    threadId: item.status === 'reserved' ? item.threadId : null,
  };
}

export function describeRequest(request) {
  const { status, closeReason, threadId, itemId, isReceived } = request;
  const giverName = formatFirstName(request.ownerFirstName);
  if (status === 'chosen') {
    return {
      tag: isReceived
        ? { label: 'Handed over', icon: 'checkmark', tone: 'success' }
        : { label: 'It’s yours', icon: 'gift-outline', tone: 'success' },
      caption: `${giverName} chose you`,
      route: { name: 'Thread', params: { threadId } },
      threadId: isReceived ? null : threadId,
    };
  }
  if (status === 'pending') {
    return {
      tag: { label: 'Waiting', icon: 'time-outline', tone: 'warning' },
      caption: joinDetails(giverName, formatElapsedTime(request.createdAt)),
      route: buildItemRoute(itemId),
    };
  }
  return { ...CLOSED_REQUEST_DESCRIPTIONS[closeReason], route: buildItemRoute(itemId) };
}

export function describeReceivedItem(receivedItem, now = Date.now()) {
  const { successorStatus, successorItemId, homeCount, giverFirstName, receivedAt } = receivedItem;
  if (successorStatus === 'listed') {
    return { tag: { label: 'Listed again' }, route: buildItemRoute(successorItemId) };
  }

  // The journey outlives the giver's listing and account.
  const route = buildJourneyRoute(receivedItem);
  if (successorStatus === 'given') {
    const label = `Now in its ${formatOrdinal(homeCount)} home`;
    return { tag: { label, icon: 'sync', tone: 'success' }, route };
  }
  const month = format(receivedAt, isSameYear(receivedAt, now) ? 'MMMM' : 'MMM yyyy');
  return { caption: joinDetails(`From ${formatInlineFirstName(giverFirstName)}`, month), route };
}
