import { hasFilters } from '../utils/browseSearch';
import { createAccountStore } from './sessionStore';

/**
 * The first page of the latest Browse result, and of the latest one without filters, so that
 * filters can be cleared offline. Each is `{ search, items, fetchedAt }`.
 */
const useSavedResultStore = createAccountStore('browseResults', { latest: null, unfiltered: null });

export function saveBrowseResult(result) {
  useSavedResultStore.setState(
    hasFilters(result.search) ? { latest: result } : { latest: result, unfiltered: result },
  );
}

/** Returns the result to show until `search` has its own, or null. */
export function useSavedResult(search) {
  return useSavedResultStore(({ latest, unfiltered }) => {
    if (!search) return null;
    return hasFilters(search) ? latest : (unfiltered ?? latest);
  });
}

/** Returns the item cards that Browse can show without a response. */
export function getSavedItems() {
  return Object.values(useSavedResultStore.getState()).flatMap((result) => result?.items ?? []);
}
