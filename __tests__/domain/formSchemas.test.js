import { buildProfile } from '../../dev/emulators/scenarios.mjs';
import { listingSchema, passOnListingSchema } from '../../functions/src/domain/listingSchema.js';
import { pickupSpotSchema } from '../../functions/src/domain/pickupSchema.js';
import { profileSchema } from '../../functions/src/domain/profileSchema.js';
import { requestSchema } from '../../functions/src/domain/requestSchema.js';

function buildPhotoUrls(photoCount) {
  return Array.from({ length: photoCount }, (_, index) => `/media/${String(index).repeat(32)}`);
}

function buildListing(overrides) {
  return {
    itemId: 'item1',
    title: 'Rain boots',
    description: 'Yellow, with handles.',
    category: 'clothes',
    ageRange: '3T',
    condition: 'good',
    photoUrls: buildPhotoUrls(1),
    safetyAck: false,
    ...overrides,
  };
}

function getInvalidFields(schema, payload) {
  return schema.safeParse(payload).error?.issues.map(({ path }) => path[0]) ?? [];
}

describe('listingSchema', () => {
  test('parses pasted text like clean text', () => {
    const listing = buildListing({ title: ' Rain\nboots\u200b', ageRange: '３Ｔ' });

    expect(listingSchema.parse(listing)).toEqual(buildListing());
  });

  test.each(['title', 'description', 'ageRange'])('quotes a price in %s', (field) => {
    const { error } = listingSchema.safeParse(buildListing({ [field]: 'Boots $10' }));

    expect(error.issues).toMatchObject([
      { path: [field], message: 'Everything here is free. Please remove “$10”.' },
    ]);
  });

  test('gives the reason for refusing a banned product', () => {
    const { error } = listingSchema.safeParse(buildListing({ title: 'Boppy lounger' }));

    expect(error.issues[0].message).toMatch(/“Boppy lounger”.*recalled in 2021/);
  });

  test('rejects an address in the description', () => {
    const listing = buildListing({ description: 'On the porch at 12 Oak St' });

    expect(getInvalidFields(listingSchema, listing)).toEqual(['description']);
  });

  test('accepts an ageRange that is not an age', () => {
    expect(listingSchema.parse(buildListing({ ageRange: 'Twin bed' })).ageRange).toBe('Twin bed');
  });

  test('accepts 6 photos', () => {
    const photoUrls = buildPhotoUrls(6);

    expect(listingSchema.parse(buildListing({ photoUrls })).photoUrls).toEqual(photoUrls);
  });

  test.each([
    ['no photo', []],
    ['7 photos', buildPhotoUrls(7)],
    ['a duplicate photo', [...buildPhotoUrls(1), ...buildPhotoUrls(1)]],
    ['an absolute URL', [`https://example.com${buildPhotoUrls(1)[0]}`]],
    ['a short photo id', ['/media/abc']],
  ])('rejects %s', (_description, photoUrls) => {
    expect(getInvalidFields(listingSchema, buildListing({ photoUrls }))).toEqual(['photoUrls']);
  });

  test.each([
    { category: 'car_seat' },
    { category: 'crib', safetyAck: null },
    { category: 'other', title: 'Oak crib' },
  ])('requires safetyAck for %j', (overrides) => {
    expect(getInvalidFields(listingSchema, buildListing(overrides))).toEqual(['safetyAck']);
  });

  test.each([
    { category: 'car_seat', safetyAck: true },
    { category: 'other', title: 'Crib sheet' },
    { category: 'toys', title: 'Doll’s crib' },
  ])('accepts %j', (overrides) => {
    expect(getInvalidFields(listingSchema, buildListing(overrides))).toEqual([]);
  });

  test('reports safetyAck together with an unrelated invalid field', () => {
    const listing = buildListing({ category: 'crib', condition: null });

    expect(getInvalidFields(listingSchema, listing)).toEqual(['condition', 'safetyAck']);
  });

  test.each([null, 'text', buildListing({ title: 42 })])(
    'rejects the malformed payload %#',
    (payload) => {
      expect(listingSchema.safeParse(payload).success).toBe(false);
    },
  );
});

describe('passOnListingSchema', () => {
  test('requires previousItemId', () => {
    expect(getInvalidFields(passOnListingSchema, buildListing())).toEqual(['previousItemId']);
  });

  test('requires safetyAck for a crib', () => {
    const listing = buildListing({ previousItemId: 'item0', category: 'crib' });

    expect(getInvalidFields(passOnListingSchema, listing)).toEqual(['safetyAck']);
  });
});

describe('requestSchema', () => {
  test.each([
    ['9 characters', 'a'.repeat(9)],
    ['301 characters', 'a'.repeat(301)],
    ['an email', 'Write to maya@example.com'],
    ['an obscenity', 'Ours is a piece of shit'],
  ])('rejects a note with %s', (_description, note) => {
    expect(getInvalidFields(requestSchema, { itemId: 'item1', note })).toEqual(['note']);
  });

  test('does not apply the price check to a note', () => {
    const request = { itemId: 'item1', note: 'We would never sell it.' };

    expect(getInvalidFields(requestSchema, request)).toEqual([]);
  });

  test.each([
    [null, []],
    [
      ['weekend', 'today', 'today'],
      ['today', 'weekend'],
    ],
  ])('parses availability %j as %j', (availability, expectedAvailability) => {
    const request = { itemId: 'item1', note: 'We would love these!', availability };

    expect(requestSchema.parse(request).availability).toEqual(expectedAvailability);
  });
});

describe('profileSchema', () => {
  test.each(['Dick', 'dick', 'Cassandra', 'Analise', 'Harshit', 'Bích', 'Ольга', 'محمد', '美'])(
    'accepts the first name %s',
    (firstName) => {
      expect(profileSchema.parse(buildProfile({ firstName })).firstName).toBe(firstName);
    },
  );

  test.each(['Cumming', 'Dickinson', 'Middlesex', 'Hooker', '29 Palms', '16th Street Heights'])(
    'accepts the neighborhood %s',
    (neighborhoodName) => {
      expect(getInvalidFields(profileSchema, buildProfile({ neighborhoodName }))).toEqual([]);
    },
  );

  test.each([
    ['firstName', ' '],
    ['firstName', 'maya@example.com'],
    ['firstName', 'Shithead'],
    ['neighborhoodName', '12 Oak Street'],
    ['radiusMi', 51],
  ])('rejects %s %j', (field, value) => {
    expect(getInvalidFields(profileSchema, buildProfile({ [field]: value }))).toEqual([field]);
  });
});

describe('pickupSpotSchema', () => {
  test('accepts contact details', () => {
    const pickupSpot = { threadId: 'thread1', address: '12 Oak St', note: 'Call 415-555-0133' };

    expect(pickupSpotSchema.parse(pickupSpot)).toEqual(pickupSpot);
  });

  test('requires an address but no note', () => {
    expect(getInvalidFields(pickupSpotSchema, { threadId: 'thread1' })).toEqual(['address']);
  });
});
