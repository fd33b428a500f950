import { setDevicePlace } from './devicePlaceStore';
import { createAccountStore } from './sessionStore';

const EMPTY_FILTERS = { queryText: '', category: null, ageRange: null };

/**
 * `originSource` is "device", "profile" or "search", which uses `chosenPlace`.
 * `radiusOverride` is `{ radiusMi, defaultRadiusMi }`, and applies while the default is unchanged.
 */
export const useBrowseStore = createAccountStore('browse', {
  ...EMPTY_FILTERS,
  originSource: 'device',
  chosenPlace: null,
  radiusOverride: null,
});

/** Sets any of `queryText`, `category` and `ageRange`. */
export function setBrowseFilters(filters) {
  useBrowseStore.setState(filters);
}

export function clearBrowseFilters() {
  useBrowseStore.setState(EMPTY_FILTERS);
}

export function setRadiusOverride(radiusOverride) {
  useBrowseStore.setState({ radiusOverride });
}

export function setBrowseOrigin(place, originSource) {
  if (originSource === 'device') setDevicePlace(place);
  useBrowseStore.setState({ originSource, chosenPlace: originSource === 'search' ? place : null });
}
