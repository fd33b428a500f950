import { computeCircleBounds, COORDINATE_FIELDS } from '../domain/geoBounds.js';
import { ITEM_CARD_SOURCE_FIELDS } from '../items/itemCard.js';

const AGE_FIELDS = ['maxAgeMonths', 'minAgeMonths'];

/** `sortKey` is unique. The fields after it only determine the order of the composite index. */
const SORT_FIELDS = ['sortKey', ...COORDINATE_FIELDS, ...AGE_FIELDS];

/**
 * Returns an unlimited query, newest first, for a superset of the browsable items that are within
 * `radiusMi` of `origin` and match `criteria` (from `parseSearchCriteria`). It bounds the circle
 * with an octagon, and filters on only the first term because Firestore allows one `array-contains`.
 */
export function buildBrowseQuery(db, { origin, radiusMi, criteria }) {
  const { tileIds, ranges } = computeCircleBounds(origin, radiusMi);
  const [firstTerm] = criteria.terms;

  let query = db
    .collection('items')
    .select(...ITEM_CARD_SOURCE_FIELDS, ...AGE_FIELDS, 'searchTerms', 'sortKey')
    .where('tileId', 'in', tileIds)
    .where('minAgeMonths', '<', criteria.maxAgeMonths)
    .where('maxAgeMonths', '>', criteria.minAgeMonths);
  if (criteria.category) query = query.where('category', '==', criteria.category);
  if (firstTerm) query = query.where('searchTerms', 'array-contains', firstTerm);
  for (const field of COORDINATE_FIELDS) {
    query = query.where(field, '>=', ranges[field].min).where(field, '<=', ranges[field].max);
  }
  for (const field of SORT_FIELDS) query = query.orderBy(field, 'desc');
  return query;
}
