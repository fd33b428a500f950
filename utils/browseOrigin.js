import { computeDistanceMi, getUserPoint } from '@porchling/functions/domain/distance';

/** Within this distance of the profile point, the profile's name is more exact than the table's. */
const NEIGHBORHOOD_RADIUS_MI = 1;

export function getProfilePlace(profile) {
  return profile ? { name: profile.neighborhoodName, ...getUserPoint(profile) } : null;
}

function getDevicePlaceName(devicePlace, profilePlace) {
  if (profilePlace && computeDistanceMi(devicePlace, profilePlace) <= NEIGHBORHOOD_RADIUS_MI) {
    return profilePlace.name;
  }
  return devicePlace.name || 'Your location';
}

/** Returns the `{ name, lat, lng }` of `originSource`, else that of `profile`, else null. */
export function selectOrigin({ originSource, chosenPlace, devicePlace, profile }) {
  const profilePlace = getProfilePlace(profile);
  if (originSource === 'search') return chosenPlace;
  if (originSource === 'profile' || !devicePlace) return profilePlace;
  return { ...devicePlace, name: getDevicePlaceName(devicePlace, profilePlace) };
}
