import { roundCoordinate } from '../../functions/src/domain/distance.js';
import { loadLocationTable } from '../../functions/src/locations/locationTable.js';
import { expectErrorCode, guest } from '../support/serverBackend.js';

function formatLabel({ name, state }) {
  return `${name}, ${state}`;
}

async function searchLocations(query) {
  return (await guest.callFunction('searchLocations', { query })).locations;
}

async function searchLabels(query) {
  return (await searchLocations(query)).map(formatLabel);
}

describe('searchLocations', () => {
  test.each([
    '02134',
    '02134-1234',
    '02134-12',
    '021341234',
    '2134',
    '０２１３４',
    'MA 02134, USA',
  ])('resolves %j to the centroid of ZIP 02134', async (query) => {
    expect(await searchLocations(query)).toEqual([
      { name: 'Allston', state: 'MA', lat: 42.35, lng: -71.13, zip: '02134' },
    ]);
  });

  test.each([
    [' 00601 ', 'Adjuntas, PR'],
    ['st louis', 'St. Louis, MO'],
    ['Saint Paul, MN', 'Saint Paul, MN'],
    ['ST. PAUL minnesota', 'Saint Paul, MN'],
    ['ft worth', 'Fort Worth, TX'],
    ['N. Las Vegas', 'North Las Vegas, NV'],
    ['park slope', 'Park Slope, NY'],
    ['park sl', 'Park Slope, NY'],
    ['Park Slope, Brooklyn', 'Park Slope, NY'],
    ['fenway', 'Fenway, MA'],
    ['bronx', 'The Bronx, NY'],
    ['portland', 'Portland, OR'],
    ['portland, maine', 'Portland, ME'],
    ['portland mai', 'Portland, ME'],
    ['Portland OR 972', 'Portland, OR'],
    ['Portland OR 00000', 'Portland, OR'],
    ['Sellwood, Portland, OR', 'Portland, OR'],
    ['123 Main St, Boise, ID', 'Boise, ID'],
    ['charleston west virginia', 'Charleston, WV'],
    ['Washington, D.C.', 'Washington, DC'],
    ['Austin, TX, USA', 'Austin, TX'],
    ['new york', 'New York, NY'],
    ['NYC', 'New York City, NY'],
    ['san f', 'San Francisco, CA'],
    ['San José', 'San Jose, CA'],
    ['espanola', 'Española, NM'],
    ['mayaguez puerto rico', 'Mayagüez, PR'],
    ['coeur d’alene', "Coeur d'Alene, ID"],
    ['winston salem', 'Winston-Salem, NC'],
    ['mc kinney', 'McKinney, TX'],
  ])('resolves %j to %s first', async (query, expectedLabel) => {
    expect((await searchLabels(query))[0]).toBe(expectedLabel);
  });

  test.each(['Portland OR 97202', '12345 SE Oak St, Portland, OR 97202'])(
    'resolves %j by its ZIP',
    async (query) => {
      expect(await searchLocations(query)).toMatchObject([{ name: 'Portland', zip: '97202' }]);
    },
  );

  test('completes an unfinished ZIP', async () => {
    expect(await searchLocations('9720')).toContainEqual(expect.objectContaining({ zip: '97202' }));
  });

  test('reads an unfinished word both as an abbreviation and as a prefix', async () => {
    expect(await searchLabels('st')).toEqual(
      expect.arrayContaining(['St. Louis, MO', 'Stockton, CA']),
    );
  });

  test('returns 8 distinct results for a common name', async () => {
    const labels = await searchLabels('springfield');

    expect([labels.length, new Set(labels).size]).toEqual([8, 8]);
  });

  test.each(['', '  ', '.*', '🏠', 'zzzzzz', '00000', 'constructor'])(
    'returns no result for %j',
    async (query) => {
      expect(await searchLocations(query)).toEqual([]);
    },
  );

  test('omits military ZIPs', async () => {
    expect(await searchLocations('09813')).toEqual([]);
  });

  test('rejects a query over the length limit', async () => {
    await expectErrorCode(searchLocations('a'.repeat(81)), 'invalid-payload');
  });
});

describe('findNearestLocation', () => {
  test.each([
    ['Park Slope, NY', 40.671, -73.981],
    ['Mission District, CA', 37.7599, -122.4181],
    ['Adjuntas, PR', 18.16, -66.72],
    ['Tonopah, NV', 38.1, -117.3],
  ])('finds %s', async (expectedLabel, lat, lng) => {
    const { location } = await guest.callFunction('findNearestLocation', { lat, lng });

    expect(formatLabel(location)).toBe(expectedLabel);
  });

  test.each([
    ['London', 51.51, -0.13],
    ['Toronto', 43.65, -79.38],
    ['a military ZIP in Germany', 49.65, 9.94],
    ['0,0', 0, 0],
  ])('returns null at %s', async (_label, lat, lng) => {
    const result = await guest.callFunction('findNearestLocation', { lat, lng });

    expect(result).toEqual({ location: null });
  });
});

test('every table row has a name, a known state and rounded coordinates', async () => {
  const { states, places, zips } = await loadLocationTable();
  const stateCodes = new Set(states.map(([, code]) => code));
  const isValidRow = ([key, name, state, ...coordinates]) =>
    key &&
    name &&
    stateCodes.has(state) &&
    coordinates.every((degrees) => degrees === roundCoordinate(degrees));

  expect(zips.length).toBeGreaterThan(40_000);
  expect([...places, ...zips].filter((row) => !isValidRow(row))).toEqual([]);
});
