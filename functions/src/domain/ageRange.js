import { findLetterSizes } from './letterSizes.js';
import { findNumericSizes } from './numericSizes.js';
import { hasFootwearWord, hasGarmentWord } from './productMatching.js';
import { MAX_AGE_MONTHS } from './sizeCharts.js';
import { normalizeSizeText } from './sizeSyntax.js';

export const ANY_AGE_LABEL = 'Any age';

export const ALL_AGES = Object.freeze({ minAgeMonths: 0, maxAgeMonths: MAX_AGE_MONTHS });

/** Words that are an age only as the whole label: a "baby doll" is not for babies. */
const NAMED_AGE_RANGES = [
  { pattern: /^(?:any|all)(?: ages?)?$/, ...ALL_AGES },
  { pattern: /^(?:baby|babies|infants?)$/, minAgeMonths: 0, maxAgeMonths: 12 },
  { pattern: /^toddlers?$/, minAgeMonths: 12, maxAgeMonths: 48 },
  { pattern: /^pre-?(?:school(?:ers?)?|k)$/, minAgeMonths: 36, maxAgeMonths: 72 },
  { pattern: /^(?:tween|pre-?teen)s?$/, minAgeMonths: 108, maxAgeMonths: 156 },
  { pattern: /^teen(?:ager)?s?$/, minAgeMonths: 156, maxAgeMonths: MAX_AGE_MONTHS },
];

/**
 * Finds the sizes and ages in `text`, and returns `{ mentions, remainingText }`. Each mention has
 * `label`, `scale`, `minAgeMonths` and `maxAgeMonths`; `remainingText` is normalized.
 *
 * "Size 5", "6X" and "M" are sizes only when `category` is "clothes" or null. A footwear word in
 * `text` or `contextText` makes "2Y" and "size 8" shoe sizes. With `isQuery`, a bare number or
 * letter beside clothes is a size at any position, because a query has no counts.
 */
export function findSizeMentions(text, { category, contextText = '', isQuery = false }) {
  const normalizedText = normalizeSizeText(text);
  const context = {
    category,
    isClothesQuery: isQuery && category === 'clothes',
    isGarment: hasGarmentWord(`${text} ${contextText}`),
    isApparel: !category || category === 'clothes',
    isFootwear: category !== 'books' && hasFootwearWord(`${text} ${contextText}`),
  };
  const numericSizes = findNumericSizes(normalizedText, context);
  const letterSizes = findLetterSizes(normalizedText, context);
  const remainingText = [...numericSizes, ...letterSizes].reduce(
    (result, { startIndex, endIndex }) =>
      result.slice(0, startIndex).padEnd(endIndex) + result.slice(endIndex),
    normalizedText,
  );
  // The number in "M (7/8)" is more exact than the letter.
  return { mentions: numericSizes.length > 0 ? numericSizes : letterSizes, remainingText };
}

/** Returns the smallest interval that contains all of `intervals`, or null if there are none. */
export function mergeAgeIntervals(intervals) {
  if (intervals.length === 0) return null;
  return {
    minAgeMonths: Math.min(...intervals.map((interval) => interval.minAgeMonths)),
    maxAgeMonths: Math.max(...intervals.map((interval) => interval.maxAgeMonths)),
  };
}

function parseLabel(label, options) {
  const normalizedLabel = normalizeSizeText(label);
  const namedRanges = NAMED_AGE_RANGES.filter(({ pattern }) => pattern.test(normalizedLabel));
  return mergeAgeIntervals([...namedRanges, ...findSizeMentions(label, options).mentions]);
}

/**
 * Returns the half-open interval `{ minAgeMonths, maxAgeMonths }` that covers every size or age in
 * `text`, or null if it has none. `category` is a category id, or null when unknown.
 */
export function parseAgeRange(text, category) {
  return parseLabel(text ?? '', { category });
}

/** Returns the interval that a listing is filed under: all ages unless `ageRange` is an age. */
export function getListingAgeInterval({ ageRange, category, title }) {
  return parseLabel(ageRange, { category, contextText: title }) ?? ALL_AGES;
}
