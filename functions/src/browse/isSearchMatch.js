import { computeDistanceMi } from '../domain/distance.js';
import { matchesSearchCriteria } from '../domain/search.js';

/** The exact predicate of Browse and alerts. `radiusMi` applies to the unrounded distance. */
export function isSearchMatch(item, { origin, radiusMi, criteria }) {
  return computeDistanceMi(origin, item) <= radiusMi && matchesSearchCriteria(item, criteria);
}
