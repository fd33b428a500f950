import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import { foldText } from './textNormalization.js';
import { buildPattern, getMatchContext, matchAny } from './textRules.js';

/** Dataset terms that parents use as names, brands, Spanish colors or medical words. */
const IGNORED_TERMS = ['abeed', 'abo', 'boob', 'hooker', 'negro', 'scat', 'sex', 'spastic'];

const ALLOWED_PHRASE = matchAny(`moby[ -]dick, dick (?:and|&) jane, dick'?s sporting, dick's,
  pussy[ -]?(?:cats?|willows?|bow), cock[ -]a[ -]doodle, cock robin, cockers?, cocky, van ?dykes?,
  (?:blue|coal) tits?, cum laude, \\w{1,20}-cum-\\w{1,20}, (?:pin|finger)[ -]?pricks?,
  (?:small|tiny|little) chinks? (?:in|on), dick(?:ies|ie|ey|y), cummings?, cummins, cumin`);
const ALLOWED_PHRASES = new RegExp(`\\b${ALLOWED_PHRASE}\\b`, 'gi');
/** Terms that are personal or place names when capitalized, except after a determiner. */
const PROPER_NAMES =
  /(?<!\b(?:[Aa]|[Mm]y|[Yy]our?|[Bb]ig) )\b(?:Dick|Dykes?|Semen)\b(?! ?[Hh]ead)/g;

// The dataset also matches inside words ("Cumberland", "Dickinson"). A match counts only when the
// rest of its word is empty or one of these affixes.
const WORD_PREFIX = buildPattern`^${matchAny(`bull, horse, dog, dip, bat, ape, mother, motha,
  cluster, dumb, jack, bad, smart, fat`)}?$`;
const WORD_SUFFIX = buildPattern`^${matchAny(`s, e[sd]?, d, ers?, ing?, t?y, t(?:ed|ing|ies|iest),
  holes?, heads?, faced?, bags?, hats?, wipes?, loads?, show, suck(?:ers?|ing), g?ots?, o,
  ography, (?:at|t)?(?:e|ed|ing|ion)`)}?$`;

let matcher;

function getMatcher() {
  matcher ??= new RegExpMatcher({
    ...new DataSet()
      .addAll(englishDataset)
      .removePhrasesIf(({ metadata }) => IGNORED_TERMS.includes(metadata.originalWord))
      .build(),
    ...englishRecommendedTransformers,
  });
  return matcher;
}

/** Returns `{ matchedText }` with an obscene word in `text`, or null. */
export function findObscenity(text) {
  const checkedText = foldText(text ?? '')
    .replace(ALLOWED_PHRASES, ' ')
    .replace(PROPER_NAMES, ' ');

  for (const { startIndex, endIndex } of getMatcher().getAllMatches(checkedText)) {
    const term = checkedText.slice(startIndex, endIndex + 1);
    const { precedingText, followingText } = getMatchContext(checkedText, startIndex, endIndex + 1);
    const [prefix] = precedingText.match(/[a-z]{0,20}$/i);
    const [suffix] = followingText.match(/^[a-z]{0,20}/i);
    if (/[a-z]/i.test(term) && WORD_PREFIX.test(prefix) && WORD_SUFFIX.test(suffix)) {
      return { matchedText: prefix + term + suffix };
    }
  }
  return null;
}
