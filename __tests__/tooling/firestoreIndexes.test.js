import { parseSearchCriteria } from '@porchling/functions/domain/search';
import { Timestamp } from 'firebase-admin/firestore';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { buildAlertQuery } from '../../functions/src/alerts/alertQuery.js';
import { buildBrowseFields } from '../../functions/src/browse/browseFields.js';
import { buildBrowseQuery } from '../../functions/src/browse/browseQuery.js';
import { db } from '../support/serverBackend.js';

const ORIGIN = { lat: 45.46, lng: -122.65 };

/** Returns the index that `query` needs, given that it orders by each of its inequality fields. */
function getRequiredIndex(query) {
  const { from, where, orderBy } = query.toProto().structuredQuery;
  const filters = where.compositeFilter.filters.map(({ fieldFilter }) => fieldFilter);
  const getFieldPaths = (operators) =>
    filters.filter(({ op }) => operators.includes(op)).map(({ field }) => field.fieldPath);

  return {
    collectionGroup: from[0].collectionId,
    queryScope: 'COLLECTION',
    fields: [
      ...getFieldPaths(['ARRAY_CONTAINS']).map((fieldPath) => ({
        fieldPath,
        arrayConfig: 'CONTAINS',
      })),
      ...getFieldPaths(['EQUAL', 'IN']).map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
      ...orderBy.map(({ field, direction }) => ({ fieldPath: field.fieldPath, order: direction })),
    ],
  };
}

test.each([{}, { category: 'toys' }, { query: 'bear' }, { category: 'toys', query: 'bear' }])(
  'the browse query with filters %j has a composite index',
  (filters) => {
    const criteria = parseSearchCriteria(filters);

    const query = buildBrowseQuery(db, { origin: ORIGIN, radiusMi: 5, criteria });

    expect(indexes).toContainEqual(getRequiredIndex(query));
  },
);

test('the alert query has a composite index', () => {
  const item = {
    ...ORIGIN,
    id: 'bear',
    title: 'Bear',
    description: '',
    category: 'toys',
    ageRange: '2T',
    status: 'available',
    isOwnerActive: true,
    listedAt: Timestamp.now(),
  };

  const query = buildAlertQuery(db, { ...item, ...buildBrowseFields(item) });

  expect(indexes).toContainEqual(getRequiredIndex(query));
});

test.each(['media', 'notifications', 'rateLimits', 'signInCodes'])(
  '%s has a TTL policy',
  (collectionGroup) => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: 'expiresAt',
      ttl: true,
      indexes: [],
    });
  },
);
