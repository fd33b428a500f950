export const EARTH_RADIUS_MI = 3958.8;
export const MIN_RADIUS_MI = 1;
export const MAX_RADIUS_MI = 50;
export const DEFAULT_RADIUS_MI = 5;

export function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Rounds `degrees` to 0.01, the finest precision that is sent or stored. */
export function roundCoordinate(degrees) {
  return Math.round(degrees * 100) / 100;
}

export function roundPoint({ lat, lng }) {
  return { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
}

/** Returns the `{ lat, lng }` of a `users` document. */
export function getUserPoint(user) {
  return { lat: user.approxLat, lng: user.approxLng };
}

/** Returns the haversine distance between two `{ lat, lng }` points. */
export function computeDistanceMi(origin, destination) {
  const latDelta = convertToRadians(destination.lat - origin.lat);
  const lngDelta = convertToRadians(destination.lng - origin.lng);
  const haversine =
    Math.sin(latDelta / 2) ** 2 +
    Math.cos(convertToRadians(origin.lat)) *
      Math.cos(convertToRadians(destination.lat)) *
      Math.sin(lngDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Formats `distanceMi` to the nearest 0.5 mi, or as "<1 mi" below 1. */
export function formatDistance(distanceMi) {
  return distanceMi < 1 ? '<1 mi' : `${Math.round(distanceMi * 2) / 2} mi`;
}

/** Returns the integer from `MIN_RADIUS_MI` to `MAX_RADIUS_MI` nearest to `radiusMi`. */
export function clampRadius(radiusMi) {
  return Math.min(MAX_RADIUS_MI, Math.max(MIN_RADIUS_MI, Math.round(radiusMi)));
}
