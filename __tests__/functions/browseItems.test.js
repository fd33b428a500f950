import * as fc from 'fast-check';

import { READ_LIMITS } from '../../functions/src/browse/browseItems.js';
import { computeDistanceMi, roundPoint } from '../../functions/src/domain/distance.js';
import { PAGE_SIZE } from '../../functions/src/domain/limits.js';
import { matchesSearchCriteria, parseSearchCriteria } from '../../functions/src/domain/search.js';
import { backend, db, guest } from '../support/serverBackend.js';
import { buildStoredItem } from '../support/storedItems.js';
import { allocateTestPoint } from '../support/testPoints.js';

const getIds = (items) => items.map((item) => item.id);

async function storeItems(overridesList) {
  const items = overridesList.map(buildStoredItem);
  const batch = db.batch();
  for (const { id, ...data } of items) batch.set(db.doc(`items/${id}`), data);
  await batch.commit();
  return items;
}

/** Stores `length` items and returns them newest first. */
function storeItemSequence(length, overrides) {
  return storeItems(
    Array.from({ length }, (_, index) => ({ listedAtMs: 10_000 - index, ...overrides })),
  );
}

function readPage(payload, client = guest) {
  return client.callFunction('browseItems', { radiusMi: 5, ...payload });
}

async function readAllPages(payload, afterPage) {
  const items = [];
  let cursor = null;
  do {
    const page = await readPage({ ...payload, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
    await afterPage?.(page);
  } while (cursor);
  return items;
}

describe('comparison with a brute-force scan', () => {
  const SEARCHES = [
    { radiusMi: 50 },
    { radiusMi: 25 },
    { radiusMi: 50, category: 'toys' },
    { radiusMi: 50, ageRange: '4–6 yrs' },
    { radiusMi: 50, query: 'red coats' },
    { radiusMi: 45, query: 'coat', category: 'clothes', ageRange: '2 yrs' },
  ];

  function sampleItems(center, lngSpan) {
    const fraction = fc.integer({ min: -1000, max: 1000 }).map((value) => value / 1000);
    const item = fc.record({
      lat: fraction.map((value) => Math.min(90, center.lat + value * 0.8)),
      lng: fraction.map((value) => ((center.lng + value * lngSpan + 540) % 360) - 180),
      title: fc.constantFrom('Red coat', 'Blue coat', 'Red wagon'),
      category: fc.constantFrom('clothes', 'toys'),
      ageRange: fc.constantFrom('2T', '4–6 yrs', 'Any age'),
      listedAtMs: fc.integer({ min: 980, max: 1020 }),
    });
    return fc
      .sample(fc.noBias(item), { numRuns: 150, seed: 1 })
      .map((overrides) => ({ ...overrides, ...roundPoint(overrides) }));
  }

  test.each([
    ['a corner of four tiles', { lat: 46, lng: -124 }, 1.2],
    ['the Aleutians, west of the antimeridian', { lat: 51.9, lng: 179.6 }, 1.3],
    ['the Bering Sea, east of the antimeridian', { lat: 56, lng: -179.9 }, 1.4],
    ['the boundary of the polar tiles', { lat: 68.2, lng: -150 }, 2.2],
    ['Utqiagvik', { lat: 71.29, lng: -156.79 }, 2.5],
    ['the north pole', { lat: 89.7, lng: 20 }, 180],
  ])('the pages of every search equal the scan at %s', async (_, center, lngSpan) => {
    const items = await storeItems(sampleItems(center, lngSpan));
    items.sort(
      (first, second) =>
        second.listedAt.toMillis() - first.listedAt.toMillis() || (first.id < second.id ? 1 : -1),
    );

    for (const search of SEARCHES) {
      const criteria = parseSearchCriteria(search);
      const expectedItems = items.filter(
        (item) =>
          computeDistanceMi(center, item) <= search.radiusMi &&
          matchesSearchCriteria(item, criteria),
      );

      expect(expectedItems).not.toEqual([]);
      expect(getIds(await readAllPages({ ...center, ...search }))).toEqual(getIds(expectedItems));
    }
  });
});

describe('pagination', () => {
  test('inserts between pages cause no gap or duplicate', async () => {
    const point = await allocateTestPoint();
    const items = await storeItemSequence(60, point);

    const results = await readAllPages(point, () => storeItems([{ ...point, listedAtMs: 20_000 }]));

    expect(getIds(results)).toEqual(getIds(items));
  });

  test('deleting the item at the cursor causes no gap or duplicate', async () => {
    const point = await allocateTestPoint();
    const items = await storeItemSequence(60, point);

    const results = await readAllPages(point, (page) =>
      db.doc(`items/${page.items.at(-1).id}`).delete(),
    );

    expect(getIds(results)).toEqual(getIds(items));
  });

  test('a full last page has no cursor', async () => {
    const point = await allocateTestPoint();
    await storeItemSequence(PAGE_SIZE, point);

    const page = await readPage(point);

    expect(page.items).toHaveLength(PAGE_SIZE);
    expect(page.nextCursor).toBeNull();
  });

  test('the cursor holds only the listing time and id of the last item', async () => {
    const point = await allocateTestPoint();
    const items = await storeItemSequence(PAGE_SIZE + 1, point);

    expect((await readPage(point)).nextCursor).toBe(`0000000009977_${items[PAGE_SIZE - 1].id}`);
  });

  test('a spent read budget returns an empty page whose cursor resumes the scan', async () => {
    const point = await allocateTestPoint();
    const readBudget = READ_LIMITS.reduce((sum, limit) => sum + limit);
    const query = 'wooden train';
    await storeItemSequence(readBudget, {
      ...point,
      title: parseSearchCriteria({ query }).terms[0],
    });
    const matches = await storeItems([{ ...point, title: 'Wooden train', listedAtMs: 1 }]);

    const firstPage = await readPage({ ...point, query });
    const secondPage = await readPage({ ...point, query, cursor: firstPage.nextCursor });

    expect(firstPage.items).toEqual([]);
    expect(getIds(secondPage.items)).toEqual(getIds(matches));
  });
});

describe('results', () => {
  test('an item is an allowlisted projection without coordinates', async () => {
    const point = await allocateTestPoint();
    const [item] = await storeItems([{ ...point, lat: point.lat + 0.04, recipientId: 'other' }]);

    expect((await readPage(point)).items).toStrictEqual([
      {
        id: item.id,
        title: 'Wooden train',
        description: '',
        category: 'toys',
        ageRange: 'Any age',
        condition: 'good',
        status: 'available',
        photoUrls: item.photoUrls,
        photoBlurhashes: item.photoBlurhashes,
        ownerId: 'owner',
        ownerFirstName: 'Maya',
        neighborhoodName: 'Sellwood',
        distanceLabel: '3 mi',
        journeyStepCount: 1,
        listedAt: 1000,
        isOwn: false,
      },
    ]);
  });

  test('radiusMi applies before display rounding', async () => {
    const point = await allocateTestPoint();
    await storeItems([{ ...point, lat: point.lat + 0.03 }]);

    expect((await readPage({ ...point, radiusMi: 2 })).items).toEqual([]);
    expect((await readPage({ ...point, radiusMi: 3 })).items).toMatchObject([
      { distanceLabel: '2 mi' },
    ]);
  });

  test('the origin is rounded to 0.01 degrees', async () => {
    const point = await allocateTestPoint();
    await storeItems([{ ...point, lat: point.lat + 0.03 }]);

    expect((await readPage({ ...point, lat: point.lat + 0.004, radiusMi: 2 })).items).toEqual([]);
  });

  test('only available items of active owners are returned', async () => {
    const point = await allocateTestPoint();
    const [availableItem] = await storeItems([
      point,
      { ...point, isOwnerActive: false },
      ...['draft', 'reserved', 'given', 'withdrawn', 'hidden'].map((status) => ({
        ...point,
        status,
      })),
    ]);

    expect(getIds(await readAllPages(point))).toEqual([availableItem.id]);
  });

  test('a size in the query filters by age', async () => {
    const point = await allocateTestPoint();
    const coat = { ...point, title: 'Winter coat', category: 'clothes' };
    const [match] = await storeItems(
      ['2T', '3T', '18–24M'].map((ageRange) => ({ ...coat, ageRange })),
    );

    expect(getIds(await readAllPages({ ...point, query: ' 2t  COATS ' }))).toEqual([match.id]);
  });

  test("the caller's item has isOwn set", async () => {
    const point = await allocateTestPoint();
    await storeItems([{ ...point, ownerId: 'giver' }]);

    expect((await readPage(point, backend.createClient('giver'))).items).toMatchObject([
      { isOwn: true },
    ]);
  });

  test("a page is filled past the items of a user in the caller's block list", async () => {
    const point = await allocateTestPoint();
    await db.doc('blockLists/viewer').set({ userIds: ['blocked'] });
    await storeItemSequence(40, { ...point, ownerId: 'blocked', listedAtMs: 20_000 });
    const visibleItems = await storeItemSequence(PAGE_SIZE, point);

    const page = await readPage(point, backend.createClient('viewer'));

    expect(getIds(page.items)).toEqual(getIds(visibleItems));
  });
});

describe('payload validation', () => {
  test('null filters equal absent filters', async () => {
    const point = await allocateTestPoint();
    const items = await storeItems([point]);

    const results = await readAllPages({
      ...point,
      radiusMi: 1,
      category: null,
      ageRange: null,
      query: null,
    });

    expect(getIds(results)).toEqual(getIds(items));
  });

  test.each([
    ['radiusMi', 0],
    ['radiusMi', 51],
    ['radiusMi', 2.5],
    ['radiusMi', '5'],
    ['radiusMi', null],
    ['lat', 90.1],
    ['lng', -180.1],
    ['category', 'pets'],
    ['ageRange', 'purple'],
    ['query', 'a'.repeat(81)],
    ['cursor', 'items/1'],
  ])('%s of %p is rejected', async (field, value) => {
    await expect(readPage({ lat: 0, lng: 0, [field]: value })).rejects.toMatchObject({
      details: { errorCode: 'invalid-payload', fieldErrors: { [field]: expect.any(String) } },
    });
  });
});
