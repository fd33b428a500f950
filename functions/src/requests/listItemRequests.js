import { computeDistanceMi, formatDistance, getUserPoint } from '../domain/distance.js';
import { assertItemOwner } from '../items/itemDocuments.js';
import { readDocument } from '../runtime/documents.js';
import { readPage } from '../runtime/pagination.js';
import {
  buildItemRequestsQuery,
  OPEN_REQUEST_STATUSES,
  readEligibleRequests,
} from './requestDocuments.js';

function projectRequest({ id, requester, note, availability, status, createdAt }, item) {
  return {
    id,
    requesterId: requester.id,
    firstName: requester.firstName,
    neighborhoodName: requester.neighborhoodName,
    distanceLabel: formatDistance(computeDistanceMi(item, getUserPoint(requester))),
    note,
    availability,
    status,
    createdAt: createdAt.toMillis(),
  };
}

/** Returns one page of an item's pending and chosen requests to its owner, oldest first. */
export async function listItemRequests(context, { itemId, cursor }) {
  const { db, userId } = context;
  const item = await readDocument(db, db.doc(`items/${itemId}`));
  assertItemOwner(item, userId);

  const query = buildItemRequestsQuery(context, item).where('status', 'in', OPEN_REQUEST_STATUSES);
  const page = await readPage(query, { timeField: 'createdAt', direction: 'asc', cursor });
  const requests = await readEligibleRequests(db, context, page.documents);
  const { id, title, status, threadId, pendingRequestCount } = item;
  return {
    item: { id, title, status, threadId, pendingRequestCount },
    requests: requests.map((request) => projectRequest(request, item)),
    nextCursor: page.nextCursor,
  };
}
