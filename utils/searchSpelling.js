import {
  MULTI_CATEGORY_BRANDS,
  SINGLE_CATEGORY_BRANDS,
} from '@porchling/functions/domain/brandVocabulary';
import { PRODUCT_NAMES } from '@porchling/functions/domain/productVocabulary';
import {
  FREQUENT_WORDS,
  STOP_WORDS,
  SYNONYM_GROUPS,
} from '@porchling/functions/domain/searchVocabulary';
import { getWordStems } from '@porchling/functions/domain/wordStems';
import computeEditDistance from 'leven';

/** A shorter word is within one edit of too many others. */
const WORD_PATTERN = /[a-z]{4,}/g;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

const VOCABULARY_TEXT = [
  ...Object.values(PRODUCT_NAMES),
  ...SYNONYM_GROUPS,
  FREQUENT_WORDS,
  ...Object.values(SINGLE_CATEGORY_BRANDS),
  MULTI_CATEGORY_BRANDS,
].join(' ');

/** Returns one of `knownWords` that completes `word`, else the nearest with the same initial. */
function findIntendedWord(word, knownWords) {
  const candidates = knownWords.filter((knownWord) => knownWord[0] === word[0]);
  const findAtDistance = (distance) =>
    candidates.find((candidate) => computeEditDistance(word, candidate) === distance);
  return (
    candidates.find((candidate) => candidate.startsWith(word)) ??
    findAtDistance(1) ??
    (word.length >= MIN_LENGTH_FOR_TWO_EDITS ? findAtDistance(2) : undefined)
  );
}

/** Returns `query` with its misspelled or unfinished product words corrected, or null if it has none. */
export function suggestSpelling(query) {
  const knownWords = VOCABULARY_TEXT.toLowerCase().match(WORD_PATTERN);
  const validWords = new Set([...knownWords, ...STOP_WORDS.match(WORD_PATTERN)]);
  const typedText = query.toLowerCase();
  const correctedText = typedText.replace(WORD_PATTERN, (word) => {
    const [stem] = getWordStems(word);
    if (validWords.has(word) || validWords.has(stem)) return word;
    const intendedWord = findIntendedWord(word, knownWords) ?? word;
    // Search ignores plurals, so another form of the same word would find nothing new.
    return getWordStems(intendedWord)[0] === stem ? word : intendedWord;
  });
  return correctedText === typedText ? null : correctedText;
}
