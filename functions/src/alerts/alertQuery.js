import { computeCircleBounds, COORDINATE_FIELDS } from '../domain/geoBounds.js';

/** Replaces a null category, which an `in` filter cannot match. */
const ANY_CATEGORY_KEY = 'any';

/** Returns the stored fields of an alert that `buildAlertQuery` filters on. */
export function buildAlertQueryFields({ origin, radiusMi, criteria }) {
  return {
    ...computeCircleBounds(origin, radiusMi),
    criteria,
    categoryKey: criteria.category ?? ANY_CATEGORY_KEY,
  };
}

/**
 * Returns an unlimited query for the alerts whose octagon, category and age interval admit `item`:
 * the inverse of the browse query. It uses all 10 inequality fields that Firestore allows.
 */
export function buildAlertQuery(db, item) {
  const rangeFilters = [
    ...COORDINATE_FIELDS.flatMap((field) => [
      [`ranges.${field}.min`, '<=', item[field]],
      [`ranges.${field}.max`, '>=', item[field]],
    ]),
    ['criteria.minAgeMonths', '<', item.maxAgeMonths],
    ['criteria.maxAgeMonths', '>', item.minAgeMonths],
  ];

  let query = db
    .collection('alerts')
    .where('tileIds', 'array-contains', item.tileId)
    .where('categoryKey', 'in', [item.category, ANY_CATEGORY_KEY]);
  for (const [field, operator, value] of rangeFilters) {
    query = query.where(field, operator, value).orderBy(field);
  }
  return query;
}
