import { CATEGORIES } from '@porchling/functions/domain/categories';

import { joinDetails } from './labels';

/** The fields of a search, which `browseItems` runs and an alert stores. An unset filter is null. */
const SEARCH_FIELDS = ['lat', 'lng', 'radiusMi', 'query', 'category', 'ageRange'];

export function isSameSearch(search, otherSearch) {
  return SEARCH_FIELDS.every((field) => search[field] === otherSearch[field]);
}

export function hasFilters({ query, category, ageRange }) {
  return Boolean(query || category || ageRange);
}

/** Returns "“coat” · Clothes · 2 yrs". */
export function describeFilters({ query, category, ageRange }) {
  return (
    joinDetails(query && `“${query}”`, CATEGORIES[category]?.label, ageRange) || 'Anything new'
  );
}
