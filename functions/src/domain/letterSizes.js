import { LETTER_SIZE_MONTHS } from './sizeCharts.js';
import { LETTER_SIZE } from './sizeSyntax.js';

const SIZE_RANGE = `(${LETTER_SIZE})(?: ?[-/] ?y?(${LETTER_SIZE}))?`;
const AUDIENCE = '(?:youth|kid|child|children|boy|girl|junior)s?';

/** A letter is a size after "youth", "boys", "size" or "Y", or when it is the whole text. */
const LETTER_SIZE_PATTERN = new RegExp(
  `(?:\\b(?:${AUDIENCE} (?:size |sz |\\()?|(?:size|sz)[.:]? y?|y-?)|^(?=(?:(?:${LETTER_SIZE})/?){1,2}$))` +
    `${SIZE_RANGE}\\b`,
  'g',
);

/** In a query for clothes, a letter is also a size on its own: "boys jacket medium". */
const QUERY_LETTER_SIZE_PATTERN = new RegExp(
  `${LETTER_SIZE_PATTERN.source}|(?<![^ (]|& |\\band )${SIZE_RANGE}(?![^ ,)])`,
  'g',
);
const AUDIENCE_PATTERN = new RegExp(`\\b${AUDIENCE}\\b`);

/** The letters on these products are baby sizes, which the youth chart does not describe. */
const BABY_PRODUCT_PATTERN = /\b(?:sleep ?sack|swaddle|wearable blanket|infant)/;

function getSizeCode(sizeText) {
  return sizeText
    .replace(/^(?:x|extra)[- ]?/, 'x')
    .match(/^x?./)[0]
    .toUpperCase();
}

/** Without a category, the size must end the text: "kids small table" has none. */
function isLetterSize(match, category) {
  // "Large clothes bundle" has an adjective, and "large boys coat" has a size.
  if (/^(?:small|large)$/.test(match[0]) && match[0] !== match.input) {
    return AUDIENCE_PATTERN.test(match.input);
  }
  if (category === 'clothes' || match[0].startsWith('y')) return true;
  return !category && match.index + match[0].length === match.input.length;
}

/** Returns the youth letter sizes in `normalizedText`, as described at `findSizeMentions`. */
export function findLetterSizes(normalizedText, { category, isClothesQuery }) {
  if (BABY_PRODUCT_PATTERN.test(normalizedText)) return [];
  const pattern = isClothesQuery ? QUERY_LETTER_SIZE_PATTERN : LETTER_SIZE_PATTERN;
  return [...normalizedText.matchAll(pattern)]
    .filter((match) => isLetterSize(match, category))
    .map((match) => {
      const sizeCodes = match.slice(1).filter(Boolean).map(getSizeCode);
      const bounds = sizeCodes.flatMap((sizeCode) => LETTER_SIZE_MONTHS[sizeCode]);
      return {
        startIndex: match.index,
        endIndex: match.index + match[0].length,
        scale: 'letter',
        label: `Youth ${sizeCodes.join('/')}`,
        minAgeMonths: Math.min(...bounds),
        maxAgeMonths: Math.max(...bounds),
      };
    });
}
