import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSearchCriteria } from '@porchling/functions/domain/search';
import { FieldPath } from 'firebase-admin/firestore';

import { connectAdminServices } from '../../dev/emulators/adminServices.mjs';
import { fieldOverrides } from '../../firestore.indexes.json';
import { buildBrowseQuery } from '../../functions/src/browse/browseQuery.js';
import { isQueryIndexed } from '../support/indexCoverage.js';

// With this mock, the app's builders return firebase-admin queries, which `isQueryIndexed` reads.
jest.mock('firebase/firestore', () => ({
  collection: (adminDb, ...segments) => adminDb.collection(segments.join('/')),
  query: (baseQuery, ...constraints) =>
    constraints.reduce((query, [method, parameters]) => query[method](...parameters), baseQuery),
  where: (...parameters) => ['where', parameters],
  orderBy: (...parameters) => ['orderBy', parameters],
  limit: (...parameters) => ['limit', parameters],
  documentId: jest.requireActual('firebase-admin/firestore').FieldPath.documentId,
}));

const SERVICES_DIRECTORY = path.join(__dirname, '../../services');

const { db } = connectAdminServices();

const queryServiceNames = readdirSync(SERVICES_DIRECTORY).filter((fileName) =>
  /\b(where|orderBy)\(/.test(readFileSync(path.join(SERVICES_DIRECTORY, fileName), 'utf8')),
);

test.each(queryServiceNames)('every query of services/%s has an index', (fileName) => {
  const service = jest.requireActual(path.join(SERVICES_DIRECTORY, fileName));
  const builderNames = Object.keys(service).filter((name) => /^build\w+Query$/.test(name));
  const source = { db, userId: 'user', id: 'document' };

  expect(builderNames).not.toEqual([]);
  expect(builderNames.filter((name) => !isQueryIndexed(service[name](source)))).toEqual([]);
});

// `enforceIndexes` checks the server's other queries as the tests in functions/ send them.
test.each([{}, { category: 'toys' }, { query: 'bear' }, { category: 'toys', query: 'bear' }])(
  'the browse query with filters %j has an index',
  (filters) => {
    const search = { origin: { lat: 45.46, lng: -122.65 }, radiusMi: 5 };

    const query = buildBrowseQuery(db, { ...search, criteria: parseSearchCriteria(filters) });

    expect(isQueryIndexed(query)).toBe(true);
  },
);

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

describe('isQueryIndexed', () => {
  const fields = [
    { fieldPath: 'color', order: 'ASCENDING' },
    { fieldPath: 'size', order: 'DESCENDING' },
  ];
  const configuration = {
    indexes: [{ collectionGroup: 'toys', queryScope: 'COLLECTION', fields }],
    fieldOverrides: [{ collectionGroup: 'toys', fieldPath: 'label', indexes: [] }],
  };
  const toys = db.collection('toys');
  const redToys = toys.where('color', '==', 'red');

  test.each([
    ['one sort', toys.orderBy('age', 'desc')],
    ['two equality filters', redToys.where('age', 'in', [1, 2])],
    ['the filter and sort of a composite index', redToys.orderBy('size', 'desc')],
  ])('accepts %s', (_label, query) => {
    expect(isQueryIndexed(query, configuration)).toBe(true);
  });

  test.each([
    ['the opposite sort direction', redToys.orderBy('size')],
    ['an additional filter', redToys.where('age', '==', 1).orderBy('size', 'desc')],
    ['an equality and a range filter', redToys.where('age', '>', 1)],
    [
      'an id sort in the opposite direction',
      toys.orderBy('age', 'desc').orderBy(FieldPath.documentId()),
    ],
    ['an exempt field', toys.where('label', '==', null)],
    ['a field of an exempt map', toys.orderBy('label.text')],
    ['a filtered collection group', db.collectionGroup('toys').where('color', '==', 'red')],
  ])('rejects %s', (_label, query) => {
    expect(isQueryIndexed(query, configuration)).toBe(false);
  });
});
