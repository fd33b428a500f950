import { ALL_AGES, findSizeMentions, mergeAgeIntervals, parseAgeRange } from './ageRange.js';
import { CATEGORIES } from './categories.js';
import { createPhraseIndex, segmentStems, splitList } from './phraseIndex.js';
import { findCategory, hasFootwearWord } from './productMatching.js';
import {
  AUDIENCE_WORDS,
  COMPOUND_WORDS,
  FREQUENT_WORDS,
  NARROWER_WORDS,
  STOP_WORDS,
  SYNONYM_GROUPS,
} from './searchVocabulary.js';
import { getWordStems } from './wordStems.js';

/** Bounds the index entries of one listing. The end of a long description is dropped first. */
export const MAX_SEARCH_TERM_COUNT = 200;

const STOP_TERMS = new Set(getWordStems(STOP_WORDS));
const AUDIENCE_TERMS = new Set(getWordStems(AUDIENCE_WORDS));
const FREQUENT_TERMS = new Set(getWordStems(FREQUENT_WORDS));

function getTerm(word) {
  return getWordStems(word)[0];
}

const COMPOUND_PARTS = new Map(
  Object.entries(COMPOUND_WORDS).map(([word, parts]) => [getTerm(word), getWordStems(parts)]),
);
const BROADER_TERMS = new Map(
  Object.entries(NARROWER_WORDS).flatMap(([broaderWord, words]) =>
    splitList(words).map((word) => [getTerm(word), getTerm(broaderWord)]),
  ),
);
const SYNONYM_INDEX = createPhraseIndex(
  SYNONYM_GROUPS.map(splitList).flatMap((phrases) =>
    phrases.map((phrase) => [phrase, getTerm(phrases[0])]),
  ),
);

function getSearchStems(text) {
  return getWordStems(text).flatMap((stem) => COMPOUND_PARTS.get(stem) ?? stem);
}

function getCanonicalTerms(stems) {
  return segmentStems(SYNONYM_INDEX, stems)
    .map(({ phrase, value }) => value ?? phrase)
    .filter((term) => !STOP_TERMS.has(term));
}

/** Includes the single words of each phrase, so that "chair" finds a high chair. */
function getListingTerms(text) {
  const stems = getSearchStems(text);
  const terms = [stems, ...stems.map((stem) => [stem])].flatMap(getCanonicalTerms);
  return terms.flatMap((term) => [term, BROADER_TERMS.get(term) ?? term]);
}

/** Estimates selectivity: frequent terms come last, and a longer term is taken to be rarer. */
function compareSelectivity(firstTerm, secondTerm) {
  return (
    FREQUENT_TERMS.has(firstTerm) - FREQUENT_TERMS.has(secondTerm) ||
    secondTerm.length - firstTerm.length ||
    (firstTerm < secondTerm ? -1 : 1)
  );
}

function getQueryTerms(text, { hasSize }) {
  const terms = [...new Set(getCanonicalTerms(getSearchStems(text)))];
  const specificTerms = terms.filter((term) => !AUDIENCE_TERMS.has(term));
  return (hasSize || specificTerms.length > 0 ? specificTerms : terms).sort(compareSelectivity);
}

/** Returns the distinct terms under which a listing is found. */
export function buildSearchTerms({ title, description, category }) {
  const categoryLabel = category === 'other' ? '' : CATEGORIES[category].label;
  const isClothes = category === 'clothes' || findCategory(title) === 'clothes';
  const footwearLabel = isClothes && hasFootwearWord(title) ? 'shoes' : '';
  const terms = [title, categoryLabel, footwearLabel, description ?? ''].flatMap(getListingTerms);
  return [...new Set(terms)].slice(0, MAX_SEARCH_TERM_COUNT);
}

/**
 * Returns `{ terms, category, minAgeMonths, maxAgeMonths }` for optional Browse filters, with the
 * most selective term first. A size in `query` becomes an age bound instead of a term.
 *
 * If that size and `ageRange` are disjoint, `minAgeMonths` is not below `maxAgeMonths`, and the
 * overlap test accepts only the listings that span both.
 */
export function parseSearchCriteria({ query, category, ageRange }) {
  const queryText = query ?? '';
  const { mentions, remainingText } = findSizeMentions(queryText, {
    category: category ?? findCategory(queryText),
    isQuery: true,
  });
  const queryInterval = mergeAgeIntervals(mentions) ?? ALL_AGES;
  const filterInterval = parseAgeRange(ageRange, category) ?? ALL_AGES;
  return {
    terms: getQueryTerms(remainingText, { hasSize: mentions.length > 0 }),
    category: category ?? null,
    minAgeMonths: Math.max(queryInterval.minAgeMonths, filterInterval.minAgeMonths),
    maxAgeMonths: Math.min(queryInterval.maxAgeMonths, filterInterval.maxAgeMonths),
  };
}

/** Returns whether a stored item has the category, an overlapping age and every term of `criteria`. */
export function matchesSearchCriteria(item, criteria) {
  return (
    (!criteria.category || item.category === criteria.category) &&
    item.minAgeMonths < criteria.maxAgeMonths &&
    item.maxAgeMonths > criteria.minAgeMonths &&
    criteria.terms.every((term) => item.searchTerms.includes(term))
  );
}
