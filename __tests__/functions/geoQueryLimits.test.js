import * as fc from 'fast-check';

import { buildAlertQuery } from '../../functions/src/alerts/alertQuery.js';
import { buildBrowseQuery } from '../../functions/src/browse/browseQuery.js';
import { MAX_RADIUS_MI } from '../../functions/src/domain/distance.js';
import { parseSearchCriteria } from '../../functions/src/domain/search.js';
import { buildStoredItem } from '../support/storedItems.js';

// Firestore enforces these limits in production. The emulator does not enforce all of them.
const MAX_DISJUNCTION_COUNT = 30;
const MAX_INEQUALITY_FIELD_COUNT = 10;
const MAX_COMPONENT_COUNT = 100;

/** Runs `buildQuery(db)` against a recorder and counts the query in disjunctive normal form. */
function measureQuery(buildQuery) {
  const query = { select: () => query, where: jest.fn(() => query), orderBy: jest.fn(() => query) };
  buildQuery({ collection: () => query });

  const filters = query.where.mock.calls;
  const disjunctionCount = filters
    .filter(([, operator]) => ['in', 'array-contains-any'].includes(operator))
    .reduce((product, [, , values]) => product * values.length, 1);
  const inequalityFields = filters
    .filter(([, operator]) => /[<>]/.test(operator))
    .map(([field]) => field);
  // An upper bound: the sort orders, with the implicit `__name__`, count once per disjunction.
  const componentCount = disjunctionCount * (filters.length + query.orderBy.mock.calls.length + 1);
  return { disjunctionCount, inequalityFieldCount: new Set(inequalityFields).size, componentCount };
}

function expectWithinLimits(buildQuery) {
  const { disjunctionCount, inequalityFieldCount, componentCount } = measureQuery(buildQuery);
  expect(disjunctionCount).toBeGreaterThan(0);
  expect(disjunctionCount).toBeLessThanOrEqual(MAX_DISJUNCTION_COUNT);
  expect(inequalityFieldCount).toBeLessThanOrEqual(MAX_INEQUALITY_FIELD_COUNT);
  expect(componentCount).toBeLessThanOrEqual(MAX_COMPONENT_COUNT);
}

test("the largest browse query is within Firestore's limits at any origin", () => {
  const criteria = parseSearchCriteria({ query: 'red coat', category: 'clothes', ageRange: '2T' });

  fc.assert(
    fc.property(
      fc.integer({ min: -9000, max: 9000 }),
      fc.integer({ min: -18000, max: 18000 }),
      (latHundredths, lngHundredths) => {
        const origin = { lat: latHundredths / 100, lng: lngHundredths / 100 };
        expectWithinLimits((db) =>
          buildBrowseQuery(db, { origin, radiusMi: MAX_RADIUS_MI, criteria }),
        );
      },
    ),
    {
      numRuns: 500,
      seed: 1,
      examples: [
        [9000, 0],
        [-9000, 18000],
        [5200, -18000],
        [6872, 200],
        [6600, 0],
      ],
    },
  );
});

test("the alert query is within Firestore's limits", () => {
  expectWithinLimits((db) => buildAlertQuery(db, buildStoredItem({ lat: 45.46, lng: -122.65 })));
});
