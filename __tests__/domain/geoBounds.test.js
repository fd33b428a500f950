import * as fc from 'fast-check';

import {
  computeDistanceMi,
  convertToRadians,
  EARTH_RADIUS_MI,
  MAX_RADIUS_MI,
  MIN_RADIUS_MI,
} from '../../functions/src/domain/distance.js';
import {
  computeCircleBounds,
  computeDiagonalCoordinates,
  COORDINATE_FIELDS,
  getTileId,
} from '../../functions/src/domain/geoBounds.js';

function createDegreesArbitrary(min, max) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

/** Returns the point `distanceMi` from `origin` along the great circle with initial `bearingDegrees`. */
function computeDestination(origin, distanceMi, bearingDegrees) {
  const { sin, cos } = Math;
  const angle = distanceMi / EARTH_RADIUS_MI;
  const [lat, bearing] = [origin.lat, bearingDegrees].map(convertToRadians);
  const x = cos(lat) * cos(angle) - sin(lat) * sin(angle) * cos(bearing);
  const y = sin(angle) * sin(bearing);
  const z = sin(lat) * cos(angle) + cos(lat) * sin(angle) * cos(bearing);
  return {
    lat: (Math.atan2(z, Math.hypot(x, y)) * 180) / Math.PI,
    lng: ((origin.lng + (Math.atan2(y, x) * 180) / Math.PI + 540) % 360) - 180,
  };
}

function containsPoint({ tileIds, ranges }, point) {
  const values = { ...point, ...computeDiagonalCoordinates(point) };
  return (
    tileIds.includes(getTileId(point)) &&
    COORDINATE_FIELDS.every(
      (field) => values[field] >= ranges[field].min && values[field] <= ranges[field].max,
    )
  );
}

test.each([
  ['anywhere', [-90, 90], [-180, 180]],
  ['west of the antimeridian', [50, 56], [178, 180]],
  ['east of the antimeridian', [50, 56], [-180, -178]],
  ['in northern Alaska', [66, 72], [-168, -141]],
  ['near the north pole', [88, 90], [-180, 180]],
  ['near the south pole', [-90, -88], [-180, 180]],
])('the bounds of a circle %s contain every point within its radius', (_, latLimits, lngLimits) => {
  fc.assert(
    fc.property(
      fc.record({
        lat: createDegreesArbitrary(...latLimits),
        lng: createDegreesArbitrary(...lngLimits),
      }),
      fc.integer({ min: MIN_RADIUS_MI, max: MAX_RADIUS_MI }),
      fc.constantFrom(0, 0.5, 1),
      createDegreesArbitrary(0, 360),
      (center, radiusMi, radiusFraction, bearingDegrees) => {
        const point = computeDestination(center, radiusMi * radiusFraction, bearingDegrees);

        expect(computeDistanceMi(center, point)).toBeCloseTo(radiusMi * radiusFraction, 6);
        expect(containsPoint(computeCircleBounds(center, radiusMi), point)).toBe(true);
      },
    ),
    { numRuns: 1000, seed: 1 },
  );
});

test('the octagon excludes points at 116% of the radius in the contiguous United States', () => {
  fc.assert(
    fc.property(
      fc.record({ lat: createDegreesArbitrary(24, 49), lng: createDegreesArbitrary(-125, -66) }),
      fc.integer({ min: MIN_RADIUS_MI, max: MAX_RADIUS_MI }),
      createDegreesArbitrary(0, 360),
      (center, radiusMi, bearingDegrees) => {
        const point = computeDestination(center, radiusMi * 1.16, bearingDegrees);

        expect(containsPoint(computeCircleBounds(center, radiusMi), point)).toBe(false);
      },
    ),
    { numRuns: 1000, seed: 1 },
  );
});

test('a circle of the maximum radius intersects at most four tiles at every latitude', () => {
  let maxTileCount = 0;
  for (let hundredths = -9000; hundredths <= 9000; hundredths += 1) {
    // A circle spans the most columns when it is centered on a tile's edge or midpoint.
    for (const lng of [-180, -178, 0, 2, 180]) {
      const { tileIds } = computeCircleBounds({ lat: hundredths / 100, lng }, MAX_RADIUS_MI);
      maxTileCount = Math.max(maxTileCount, tileIds.length);
    }
  }

  expect(maxTileCount).toBe(4);
});

test('longitudes 180 and -180 have the same tile', () => {
  expect(getTileId({ lat: 52, lng: 180 })).toBe(getTileId({ lat: 52, lng: -180 }));
});
