import { foldText } from './textNormalization.js';

/** Excludes the slash, which abbreviations use: "a s/s shirt" is a short-sleeved one. */
const SEPARATOR = String.raw`[\s._*-]{1,3}`;
const SEPARATORS = new RegExp(SEPARATOR, 'g');
const SPACED_LETTERS = new RegExp(
  String.raw`(?<![a-z\d]|[a-z]')[a-z](?:${SEPARATOR}[a-z]){2,}(?![a-z\d])`,
  'gi',
);
/** At least a phone number's 7 digits, with one kind of separator: "5.5 6" and "3-6 6-9" are sizes. */
const SPACED_DIGITS = /\b\d(?:(?: (?:- )?\d){6,}|(?:\.\d){6,}|(?:-\d){6,})\b/g;
const LEADING_ONE_LETTER_WORD = /^(?:[ai] )?/i;

function removeSeparators(run) {
  return run.replace(SEPARATORS, '');
}

/** Joins "I s e l l" to "I sell". */
function joinAfterLeadingWord(run) {
  const [leadingWord] = run.match(LEADING_ONE_LETTER_WORD);
  return leadingWord + removeSeparators(run.slice(leadingWord.length));
}

/** Digits in ascending or descending order are a list of sizes or volumes, and stay separate. */
function joinUnsortedDigits(run) {
  const digits = removeSeparators(run);
  const sortedDigits = [...digits].sort();
  const isSorted = [sortedDigits.join(''), sortedDigits.reverse().join('')].includes(digits);
  return isSorted ? run : digits;
}

/**
 * Returns the distinct forms of `text` that a check scans: `foldText(text)`, and then that text with
 * its spaced-out characters ("s e l l", "s.e.l.l") joined. Most text has only the first form.
 */
export function listTextVariants(text) {
  const foldedText = foldText(text ?? '');
  const joinedDigitsText = foldedText.replace(SPACED_DIGITS, joinUnsortedDigits);
  const joinedTexts = [removeSeparators, joinAfterLeadingWord].map((joinRun) =>
    joinedDigitsText.replace(SPACED_LETTERS, joinRun),
  );
  return [...new Set([foldedText, ...joinedTexts])];
}

/** Returns the first non-null result of `findMatch(variant)` for the variants of `text`, or null. */
export function findVariantMatch(text, findMatch) {
  for (const variant of listTextVariants(text)) {
    const match = findMatch(variant);
    if (match) return match;
  }
  return null;
}
