import { getListingAgeInterval } from '../domain/ageRange.js';
import { computeDiagonalCoordinates, getTileId } from '../domain/geoBounds.js';
import { buildSearchTerms } from '../domain/search.js';

const TIMESTAMP_DIGIT_COUNT = 13;

export const SORT_KEY_PATTERN = new RegExp(`^\\d{${TIMESTAMP_DIGIT_COUNT}}_[\\w-]{1,200}$`);

/** Returns a unique string that sorts by listing time, then by id. */
function buildSortKey({ listedAt, id }) {
  return `${String(listedAt.toMillis()).padStart(TIMESTAMP_DIGIT_COUNT, '0')}_${id}`;
}

/**
 * Returns the derived fields that the browse query filters and sorts on. Store them with every
 * change to `item`. A null `tileId` excludes the item from Browse.
 */
export function buildBrowseFields(item) {
  const isBrowsable = item.status === 'available' && item.isOwnerActive;
  const { minAgeMonths, maxAgeMonths } = getListingAgeInterval(item);
  return {
    tileId: isBrowsable ? getTileId(item) : null,
    ...computeDiagonalCoordinates(item),
    minAgeMonths,
    maxAgeMonths,
    searchTerms: buildSearchTerms(item),
    sortKey: buildSortKey(item),
  };
}
