import { buildOwnRequestsQuery, buildReceivedItemsQuery } from '../services/myLoop';
import { useLiveList } from './useLiveData';
import { useOwnListings } from './useOwnListings';
import { useUnreadUpdates } from './useUpdates';

/** Counts the loaded rows, which costs no further read. */
function buildLiveSegment(query, rows) {
  return { query, rows, count: rows?.length, isCountPartial: query.hasNextPage };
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
    requests: buildLiveSegment(requestsQuery, requests),
    received: buildLiveSegment(receivedQuery, receivedQuery.data),
  };
}
