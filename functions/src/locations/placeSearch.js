import { buildPlaceKey, splitPlaceWords } from './placeNames.js';

const MAX_STATE_WORD_COUNT = 3;
const MAX_PLACE_WORD_COUNT = 4;

const PLACE_KEYS_BY_ALIAS = new Map(
  Object.entries({
    la: 'losangeles',
    nola: 'neworleans',
    nyc: 'newyorkcity',
    okc: 'oklahomacity',
    philly: 'philadelphia',
    sf: 'sanfrancisco',
    slc: 'saltlakecity',
    vegas: 'lasvegas',
  }),
);

/** Returns a predicate of the rows named `words`, in one of `stateCodes` unless that is null. */
function createExactMatcher({ words, stateCodes }) {
  const queryKey = buildPlaceKey(words);
  const aliasedKey = PLACE_KEYS_BY_ALIAS.get(queryKey);
  return ([key, , state]) =>
    (key === queryKey || key === aliasedKey) && (stateCodes?.includes(state) ?? true);
}

/** Like `createExactMatcher` for an unfinished name: "st" starts both St. Louis and Stockton. */
function createPrefixMatcher({ words, stateCodes }) {
  const expandedPrefix = buildPlaceKey(words);
  const literalPrefix = buildPlaceKey(words.slice(0, -1)) + (words.at(-1) ?? '');
  return ([key, , state]) =>
    (key.startsWith(expandedPrefix) || key.startsWith(literalPrefix)) &&
    (stateCodes?.includes(state) ?? true);
}

/** Returns each split of `words` into a name and a state suffix that `matchesState` accepts. */
function parseStateSuffixes(words, states, matchesState) {
  const parses = [];
  for (let count = Math.min(MAX_STATE_WORD_COUNT, words.length); count > 0; count -= 1) {
    const suffixWords = words.slice(-count);
    const stateCodes = states.filter((row) => matchesState(row, suffixWords)).map((row) => row[1]);
    if (stateCodes.length > 0) parses.push({ words: words.slice(0, -count), stateCodes });
  }
  return parses;
}

function matchesWholeState([key, code], words) {
  return key === buildPlaceKey(words) || code === words.join('').toUpperCase();
}

function matchesStatePrefix([key], words) {
  return key.startsWith(words.join(''));
}

/** Returns the leading and trailing parts of a name such as "park slope brooklyn", longest first. */
function listNameParts({ words, stateCodes }) {
  const parts = [];
  for (let count = Math.min(MAX_PLACE_WORD_COUNT, words.length - 1); count > 0; count -= 1) {
    parts.push(words.slice(0, count), words.slice(-count));
  }
  return parts.map((partWords) => ({ words: partWords, stateCodes }));
}

/** Returns up to `limit` distinct rows, in the order of `matchers` and then of `rows`. */
function collectMatches(rows, matchers, limit) {
  const matches = new Set();
  for (const matchesRow of matchers) {
    for (const row of rows) {
      if (matchesRow(row)) matches.add(row);
      if (matches.size === limit) return [...matches];
    }
  }
  return [...matches];
}

/** Returns up to `limit` rows of `table.places` for a name and an optional state, best first. */
export function searchPlaces({ places, states }, text, limit) {
  const words = splitPlaceWords(text);
  if (words.length === 0) return [];

  const statelessParse = { words, stateCodes: null };
  const wholeStateParses = parseStateSuffixes(words, states, matchesWholeState);
  const matchers = [
    ...wholeStateParses.map(createExactMatcher),
    createExactMatcher(statelessParse),
    createPrefixMatcher(statelessParse),
    ...parseStateSuffixes(words, states, matchesStatePrefix).map(createExactMatcher),
    ...wholeStateParses.map(createPrefixMatcher),
  ];
  const matches = collectMatches(places, matchers, limit);
  if (matches.length > 0) return matches;

  const nameParts = listNameParts(wholeStateParses[0] ?? statelessParse);
  return collectMatches(places, nameParts.map(createExactMatcher), limit);
}
