import { ITEM_STATUS_GROUPS } from '../domain/itemStatus.js';
import { isRenewalDue } from '../domain/renewal.js';
import { readPage } from '../runtime/pagination.js';
import { projectItemCard } from './itemCard.js';
import { projectOwnerOnlyFields } from './itemDocuments.js';

const OWN_ITEMS_ORDER = { timeField: 'listedAt', direction: 'desc' };

/** Returns the query for the items of `ownerId` in `group` ("active" or "past"). */
export function buildOwnItemsQuery({ db }, { ownerId, group }) {
  return db
    .collection('items')
    .where('ownerId', '==', ownerId)
    .where('status', 'in', ITEM_STATUS_GROUPS[group]);
}

function projectOwnItem(item, now) {
  const card = projectItemCard(item, { viewerId: item.ownerId, origin: null });
  return {
    ...card,
    ...projectOwnerOnlyFields(item),
    journeyId: item.journeyId,
    needsRenewal: isRenewalDue(card, now),
    givenAt: item.givenAt?.toMillis() ?? null,
  };
}

/** Returns one page of the caller's items, most recently listed first. */
export async function listOwnItems(context, { group, cursor }) {
  const query = buildOwnItemsQuery(context, { ownerId: context.userId, group });
  const [page, countSnapshot] = await Promise.all([
    readPage(query, { ...OWN_ITEMS_ORDER, cursor }),
    // The ordering lets the count use the same composite index as the page.
    query.orderBy(OWN_ITEMS_ORDER.timeField, OWN_ITEMS_ORDER.direction).count().get(),
  ]);
  return {
    items: page.documents.map((item) => projectOwnItem(item, context.now)),
    nextCursor: page.nextCursor,
    totalCount: countSnapshot.data().count,
  };
}
