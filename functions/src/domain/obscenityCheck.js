import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import { buildPattern, getMatchContext, matchAny } from './textRules.js';
import { findVariantMatch } from './textVariants.js';

/** Dataset terms that parents use as names, brands, Spanish colors or medical words. */
const IGNORED_TERMS = ['abeed', 'abo', 'boob', 'hooker', 'negro', 'scat', 'sex', 'spastic'];

const ALLOWED_PHRASE = matchAny(String.raw`moby[ -]dick, dick (?:and|&) jane, dick'?s sporting,
  dick(?:'s|ies|ie|ey|y), pussy[ -]?(?:cats?|willows?|bow), cock[ -]a[ -]doodle, cock robin,
  cock(?:ers?|ed|y), van ?dykes?, (?:blue|coal) tits?, tit for tat, cum laude, cumin, pricked, ass't,
  (?:pin|finger)[ -]?pricks?, chinks? in the`);
const ALLOWED_PHRASES = new RegExp(String.raw`\b${ALLOWED_PHRASE}\b|\b-cum-\b`, 'gi');

// These are people or places when they stand alone, or are capitalized and follow no determiner.
const PROPER_NAME = matchAny('Asser, Bich, Cocke, Cumm?ings?, Dick, Dykes?, Felch, Fick, Semen');
const STANDALONE_NAME = buildPattern`^${PROPER_NAME}$`;
const CAPITALIZED_NAMES = new RegExp(
  String.raw`(?<!\b(?:[Aa]|[Mm]y|[Yy]our?|[Bb]ig) )\b${PROPER_NAME}\b(?! [Hh]ead)`,
  'g',
);

// The dataset also matches inside words ("Cumberland", "Dickinson"). A match counts only when the
// rest of its word is empty or one of these affixes.
const WORD_PREFIX = buildPattern`^${matchAny(`bull, horse, dog, dip, bat, ape, mother, dumb`)}?$`;
const WORD_SUFFIX = buildPattern`^${matchAny(`s, e[sd]?, d, ers?, i?ng, in, t?y,
  t(?:ed|ing|ies|iest), holes?, heads?, faced?, bags?, hats?, wipes?, loads?, show,
  suck(?:ers?|ing), g?ots?, o, ography, (?:at|t)?(?:e|ed|ing|ion)`)}?$`;
const UNAMBIGUOUS_TERM = /fuck/i;
// Leetspeak decoding turns sizes and model numbers into words: "45s", "A55".
const PRODUCT_CODE = /^(?:[a-z]?\d{1,20}|\d{1,20}[a-z])$/i;
// It also reads "!" as "i", which would hide the end of a word.
const TRAILING_EXCLAMATION_MARKS = /!(?![a-z])/gi;

let matcher;

function getMatcher() {
  if (!matcher) {
    // The dataset's whitelist is left out: its lookup is quadratic, and `isObsceneWord` covers it.
    const { blacklistedTerms } = new DataSet()
      .addAll(englishDataset)
      .removePhrasesIf(({ metadata }) => IGNORED_TERMS.includes(metadata.originalWord))
      .build();
    matcher = new RegExpMatcher({ blacklistedTerms, ...englishRecommendedTransformers });
  }
  return matcher;
}

function isObsceneWord(prefix, term, suffix) {
  if (UNAMBIGUOUS_TERM.test(term)) return true;
  if (PRODUCT_CODE.test(prefix + term + suffix)) return false;
  const repeatsLastLetter = [...suffix].every((letter) => term.endsWith(letter));
  return WORD_PREFIX.test(prefix) && (repeatsLastLetter || WORD_SUFFIX.test(suffix));
}

function findObsceneWord(foldedText) {
  const checkedText = foldedText
    .replace(STANDALONE_NAME, '')
    .replace(TRAILING_EXCLAMATION_MARKS, ' ')
    .replace(ALLOWED_PHRASES, ' ')
    .replace(CAPITALIZED_NAMES, ' ');

  for (const { startIndex, endIndex } of getMatcher().getAllMatches(checkedText)) {
    const term = checkedText.slice(startIndex, endIndex + 1);
    const { precedingText, followingText } = getMatchContext(checkedText, startIndex, endIndex + 1);
    const [prefix] = precedingText.match(/[a-z]{0,20}$/i);
    const [suffix] = followingText.match(/^[a-z]{0,20}/i);
    if (isObsceneWord(prefix, term, suffix)) return { matchedText: prefix + term + suffix };
  }
  return null;
}

/** Returns `{ matchedText }` with an obscene word in `text`, or null. */
export function findObscenity(text) {
  return findVariantMatch(text, findObsceneWord);
}
