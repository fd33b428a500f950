import { buildItemRequestsQuery } from '../requests/requestDocuments.js';

/** Returns the fields that requests and threads copy from `item`, which clients cannot read. */
export function buildItemSummary(item) {
  return { itemTitle: item.title, itemPhotoUrl: item.photoUrls[0] };
}

/** Returns a reference to each request and thread that holds a summary of `item`. */
export async function readItemSummaryRefs(transaction, context, item) {
  const threadsQuery = context.db
    .collection('threads')
    .where('itemId', '==', item.id)
    .where('giverId', '==', item.ownerId);
  const snapshots = await Promise.all([
    transaction.get(buildItemRequestsQuery(context, item)),
    transaction.get(threadsQuery),
  ]);
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref));
}
