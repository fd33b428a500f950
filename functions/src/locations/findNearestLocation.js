import { computeDistanceMi, convertToRadians, EARTH_RADIUS_MI } from '../domain/distance.js';
import { loadLocationTable, projectPlace } from './locationTable.js';

/** A place this close takes precedence over a ZIP centroid, whose name covers a whole city. */
const NEIGHBORHOOD_DISTANCE_MI = 1;
const MAX_DISTANCE_MI = 25;
const MILES_PER_LATITUDE_DEGREE = EARTH_RADIUS_MI * convertToRadians(1);

function findNearestRow(rows, point, maxDistanceMi) {
  let nearestRow = null;
  let nearestDistanceMi = maxDistanceMi;
  for (const row of rows) {
    const [, , , lat, lng] = row;
    // The north-south distance is a lower bound that skips the haversine for almost every row.
    if (Math.abs(lat - point.lat) * MILES_PER_LATITUDE_DEGREE >= nearestDistanceMi) continue;

    const distanceMi = computeDistanceMi(point, { lat, lng });
    if (distanceMi < nearestDistanceMi) {
      nearestRow = row;
      nearestDistanceMi = distanceMi;
    }
  }
  return nearestRow;
}

/**
 * Returns `{ location }`, which is null if no place or ZIP centroid is within `MAX_DISTANCE_MI`.
 * `location.zip` is null, because the nearest centroid need not belong to the ZIP of `point`.
 */
export async function findNearestLocation(_context, point) {
  const { places, zips } = await loadLocationTable();
  const row =
    findNearestRow(places, point, NEIGHBORHOOD_DISTANCE_MI) ??
    findNearestRow(places.concat(zips), point, MAX_DISTANCE_MI);
  return { location: row && projectPlace(row) };
}
