import { convertToRadians, EARTH_RADIUS_MI } from './distance.js';

const TILE_HEIGHT_DEGREES = 2;
const TILE_WIDTH_DEGREES = 4;
const TILE_COLUMN_COUNT = 360 / TILE_WIDTH_DEGREES;

/**
 * Poleward of this latitude each row is a single tile. A circle of the maximum radius therefore
 * intersects at most four tiles, which keeps every query under Firestore's limit of 100 filters.
 */
const POLAR_LATITUDE = 68;

/** Exceeds the floating-point error of a coordinate sum. */
const TOLERANCE_DEGREES = 1e-9;

/** Contains every possible value of each coordinate field. */
const UNBOUNDED_RANGE = { min: -360, max: 360 };

/** The four axes of the bounding octagon, in composite index order. */
export const COORDINATE_FIELDS = ['lat', 'latMinusLng', 'latPlusLng', 'lng'];

function convertToDegrees(radians) {
  return (radians * 180) / Math.PI;
}

function getRowIndex(lat) {
  return Math.floor((lat + 90) / TILE_HEIGHT_DEGREES);
}

function getColumnIndex(lng) {
  return Math.floor((lng + 180) / TILE_WIDTH_DEGREES);
}

/** `columnIndex` wraps at the antimeridian. */
function formatTileId(rowIndex, columnIndex) {
  const isPolarRow =
    rowIndex < getRowIndex(-POLAR_LATITUDE) || rowIndex >= getRowIndex(POLAR_LATITUDE);
  return `${rowIndex}_${isPolarRow ? 0 : (columnIndex + TILE_COLUMN_COUNT) % TILE_COLUMN_COUNT}`;
}

function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

function listTileIds(latRange, lngRange) {
  const rowIndexes = listIntegers(getRowIndex(latRange.min), getRowIndex(latRange.max));
  const columnIndexes = listIntegers(getColumnIndex(lngRange.min), getColumnIndex(lngRange.max));
  const tileIds = rowIndexes.flatMap((rowIndex) =>
    columnIndexes.map((columnIndex) => formatTileId(rowIndex, columnIndex)),
  );
  return [...new Set(tileIds)];
}

function createRange(midpoint, halfWidth) {
  const paddedHalfWidth = halfWidth + TOLERANCE_DEGREES;
  return { min: midpoint - paddedHalfWidth, max: midpoint + paddedHalfWidth };
}

/**
 * Returns the longitude semi-axis of an ellipse that contains the circle, or 180 near a pole.
 * A circle widens toward the pole in degree space, so the haversine formula is solved with the
 * cosine of its poleward edge.
 */
function computeLngDelta(lat, latDelta) {
  const polewardLat = Math.min(90, Math.abs(lat) + latDelta);
  const cosineProduct = Math.cos(convertToRadians(lat)) * Math.cos(convertToRadians(polewardLat));
  const halfAngleSine = Math.sin(convertToRadians(latDelta) / 2) / Math.sqrt(cosineProduct);
  return convertToDegrees(2 * Math.asin(Math.min(1, halfAngleSine)));
}

export function getTileId({ lat, lng }) {
  return formatTileId(getRowIndex(lat), getColumnIndex(lng));
}

export function computeDiagonalCoordinates({ lat, lng }) {
  return { latPlusLng: lat + lng, latMinusLng: lat - lng };
}

/**
 * Returns `{ tileIds, ranges }` containing every point within `radiusMi` of `center`. `ranges`
 * holds an inclusive `{ min, max }` for each of `COORDINATE_FIELDS`.
 *
 * Longitude is discontinuous at the antimeridian, so a circle that crosses it is bounded only by
 * its tiles and latitude. Its other ranges are unbounded, and the same indexes serve the query.
 */
export function computeCircleBounds(center, radiusMi) {
  const latDelta = convertToDegrees(radiusMi / EARTH_RADIUS_MI);
  const lngDelta = computeLngDelta(center.lat, latDelta);
  const lat = createRange(center.lat, latDelta);
  const lng = createRange(center.lng, lngDelta);
  const tileIds = listTileIds(lat, lng);

  if (lng.min <= -180 || lng.max >= 180) {
    const unboundedRanges = COORDINATE_FIELDS.map((field) => [field, UNBOUNDED_RANGE]);
    return { tileIds, ranges: { ...Object.fromEntries(unboundedRanges), lat } };
  }

  const diagonals = computeDiagonalCoordinates(center);
  const diagonalDelta = Math.hypot(latDelta, lngDelta);
  const latPlusLng = createRange(diagonals.latPlusLng, diagonalDelta);
  const latMinusLng = createRange(diagonals.latMinusLng, diagonalDelta);
  return { tileIds, ranges: { lat, lng, latPlusLng, latMinusLng } };
}
