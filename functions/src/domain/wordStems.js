import pluralize from 'pluralize';

import { foldText } from './textNormalization.js';

/** Thai, Lao, Khmer, kana and Han, which are written without spaces between words. */
const UNSPACED_SCRIPT_PATTERN = /([\u0e00-\u0eff\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]+)/;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]{0,39}/gu;

/** Latin letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Omitted so that "Pack 'n Play", "pack and play" and "pack & play" have the same stems. */
const CONJUNCTIONS = new Set(['and', 'n']);

function splitWords(text) {
  const foldedText = foldText(text)
    .toLowerCase()
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/'s\b/g, '');
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** pluralize turns "onesies" into "onesy", so a final "ie" becomes "y" in the singular too. */
function getStem(word) {
  return word.length > 2 ? pluralize.singular(word).replace(/ie$/, 'y') : word;
}

function getUnigramsAndBigrams(text) {
  return [...text].flatMap((character, index) =>
    index === 0 ? [character] : [text[index - 1] + character, character],
  );
}

/**
 * Returns the words of `text` in order, as comparison keys that ignore case, accents, possessives
 * and plurals. A script without spaces yields each character and each pair of adjacent characters.
 */
export function getWordStems(text) {
  return splitWords(text)
    .flatMap((word) => word.split(UNSPACED_SCRIPT_PATTERN))
    .filter((word) => word !== '' && !CONJUNCTIONS.has(word))
    .flatMap((word) =>
      UNSPACED_SCRIPT_PATTERN.test(word) ? getUnigramsAndBigrams(word) : getStem(word),
    );
}
