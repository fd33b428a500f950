import { buildOwnRequestsQuery, buildReceivedItemsQuery } from '../services/myLoop';
import { joinRowGroups } from '../utils/myLoopRows';
import { useLiveList } from './useLiveData';
import { useOwnListings } from './useOwnListings';
import { useUnreadUpdates } from './useUpdates';

/** Groups and counts only the loaded `rows`, which costs no further read. */
function buildLiveSegment(query, rows, isPastRow = () => false) {
  if (!rows) return { query };
  const activeRows = rows.filter((row) => !isPastRow(row));
  return {
    query,
    rows: joinRowGroups(activeRows, rows.filter(isPastRow)),
    count: activeRows.length,
    isCountPartial: query.hasNextPage && activeRows.length > 0,
  };
}

function isPastRequest({ status, isReceived }) {
  return status === 'chosen' ? isReceived : status !== 'pending';
}

function getItemIds(documents = []) {
  return new Set(documents.map(({ itemId }) => itemId));
}

/** Returns `{ query, rows, count, isCountPartial? }` for each segment of My loop. */
export function useMyLoop() {
  const listings = useOwnListings();
  const requestsQuery = useLiveList('ownRequests', buildOwnRequestsQuery, { isPersisted: true });
  const receivedQuery = useLiveList('receivedItems', buildReceivedItemsQuery, {
    isPersisted: true,
  });
  const unreadItemIds = getItemIds(useUnreadUpdates());
  const receivedItemIds = getItemIds(receivedQuery.data);

  const requests = requestsQuery.data?.map((request) => ({
    ...request,
    isReceived: receivedItemIds.has(request.itemId),
    hasUnreadUpdate: unreadItemIds.has(request.itemId),
  }));
  return {
    giving: listings,
    requests: buildLiveSegment(requestsQuery, requests, isPastRequest),
    received: buildLiveSegment(receivedQuery, receivedQuery.data),
  };
}
