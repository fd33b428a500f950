import { DAY_MS } from '../../functions/src/domain/durations.js';
import { isTransitionAllowed, ITEM_TRANSITIONS } from '../../functions/src/domain/itemStatus.js';
import {
  appendJourneyStep,
  buildEmptyJourney,
  computeHandOver,
} from '../../functions/src/domain/journey.js';
import {
  exceedsPickupLeadTime,
  hasPickupTimePassed,
} from '../../functions/src/domain/pickupTime.js';
import { isRenewalDue } from '../../functions/src/domain/renewal.js';

const now = new Date('2027-03-15T12:00:00Z');

describe('item transitions', () => {
  test.each([
    ['draft', ['post']],
    ['available', ['edit', 'renew', 'reserve', 'withdraw', 'hide']],
    ['reserved', ['release', 'handOver', 'withdraw', 'hide']],
    ['withdrawn', ['relist', 'hide']],
    ['hidden', ['withdraw', 'unhide']],
    ['given', []],
  ])('status "%s" allows exactly %j', (status, expectedNames) => {
    const names = Object.keys(ITEM_TRANSITIONS).filter((name) => isTransitionAllowed(status, name));

    expect(names).toEqual(expectedNames);
  });
});

describe('isRenewalDue', () => {
  test.each([
    ['available', 14 * DAY_MS - 1, false],
    ['available', 14 * DAY_MS, true],
    ['reserved', 30 * DAY_MS, false],
  ])('for status "%s" and an age of %d ms is %s', (status, ageMs, expected) => {
    expect(isRenewalDue({ status, listedAt: now.getTime() - ageMs }, now)).toBe(expected);
  });
});

describe('pickup times', () => {
  test.each([
    [0, true],
    [1, false],
  ])('hasPickupTimePassed at an offset of %d ms is %s', (offsetMs, expected) => {
    expect(hasPickupTimePassed(now.getTime() + offsetMs, now)).toBe(expected);
  });

  test.each([
    [30 * DAY_MS, false],
    [30 * DAY_MS + 1, true],
  ])('exceedsPickupLeadTime at an offset of %d ms is %s', (offsetMs, expected) => {
    expect(exceedsPickupLeadTime(now.getTime() + offsetMs, now)).toBe(expected);
  });
});

describe('journeys', () => {
  function buildJourney(overrides) {
    return { ...buildEmptyJourney({ ownerId: 'maya', category: 'toys', now }), ...overrides };
  }
  const item = { ownerId: 'maya', recipientId: 'jordan', category: 'bike' };

  test('appendJourneyStep replaces the step of the same item', () => {
    const steps = appendJourneyStep([{ itemId: 'a' }, { itemId: 'b', month: '2027-01' }], {
      itemId: 'b',
      month: '2027-03',
    });

    expect(steps).toEqual([{ itemId: 'a' }, { itemId: 'b', month: '2027-03' }]);
  });

  test('the first hand-over takes category and weight from the item', () => {
    const { journeyChanges } = computeHandOver(buildJourney(), item);

    expect(journeyChanges).toMatchObject({ category: 'bike', estWeightKg: 6 });
  });

  test('a later hand-over keeps category and weight', () => {
    const { journeyChanges } = computeHandOver(buildJourney({ homeCount: 2 }), item);

    expect(journeyChanges).toMatchObject({ category: 'toys', estWeightKg: 1 });
  });

  test('earlierGiverIds excludes both families of the hand-over', () => {
    const journey = buildJourney({ homeCount: 4, creditedUserIds: ['maya', 'jordan', 'ana'] });

    expect(computeHandOver(journey, item).earlierGiverIds).toEqual(['ana']);
  });
});
