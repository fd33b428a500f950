import { createFakeLocationProvider } from '../../dev/adapters/fakeLocationProvider';
import { locateDevice, LOCATION_TIMEOUT_MS } from '../../services/deviceLocation';
import { selectOrigin } from '../../utils/browseOrigin';

const POINT = { lat: 45.46, lng: -122.65 };

describe('locateDevice', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function locateWithoutSignal(lastKnownPoint) {
    const [point] = await Promise.all([
      locateDevice({
        ...createFakeLocationProvider({}),
        getCurrentPoint: () => new Promise(() => {}),
        getLastKnownPoint: async () => lastKnownPoint,
      }),
      jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS),
    ]);
    return point;
  }

  test('rounds the point to 0.01 degrees', async () => {
    const provider = createFakeLocationProvider({ point: { lat: 45.46321, lng: -122.65123 } });

    expect(await locateDevice(provider)).toEqual(POINT);
  });

  test('returns the last known point when the request never settles', async () => {
    expect(await locateWithoutSignal(POINT)).toEqual(POINT);
  });

  test('rejects when the request never settles and no point is known', async () => {
    await expect(locateWithoutSignal(null)).rejects.toMatchObject({
      details: { errorCode: 'location-unavailable' },
    });
  });

  test.each([
    [false, 0],
    [true, 1],
  ])(
    'after a denial, isUserInitiated %s prompts %d times',
    async (isUserInitiated, promptCount) => {
      const provider = createFakeLocationProvider({ permissionStatus: 'denied' });
      const requestPermission = jest.spyOn(provider, 'requestPermission');

      await expect(locateDevice(provider, { isUserInitiated })).rejects.toThrow('"denied"');

      expect(requestPermission).toHaveBeenCalledTimes(promptCount);
    },
  );
});

describe('selectOrigin', () => {
  const profile = { neighborhoodName: 'Sellwood', approxLat: POINT.lat, approxLng: POINT.lng };

  test.each([
    ['the profile’s neighborhood near the profile point', 45.47, 'Sellwood'],
    ['the nearest place elsewhere', 45.43, 'Milwaukie'],
  ])('names a device origin after %s', (_, lat, expectedName) => {
    const devicePlace = { ...POINT, lat, name: 'Milwaukie' };

    expect(selectOrigin({ originSource: 'device', devicePlace, profile })).toEqual({
      ...devicePlace,
      name: expectedName,
    });
  });
});
