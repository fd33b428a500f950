import { LETTER_SIZE_MONTHS } from './sizeCharts.js';

const LETTER_SIZE = '(?:(?:x|extra)[- ]?)?(?:small|sm|s|large|lg|l)|medium|med|m';
const SIZE_RANGE = `(${LETTER_SIZE})(?: ?[-/] ?y?(${LETTER_SIZE}))?`;
const AUDIENCE = '(?:youth|kid|child|children|boy|girl|junior)s?';

/** A letter is a size after "youth", "boys", "size" or "Y", or when it is the whole text. */
const LETTER_SIZE_PATTERN = new RegExp(
  `(?:\\b(?:${AUDIENCE} (?:size |sz |\\()?|(?:size|sz)[.:]? y?|y-?)|^(?=(?:(?:${LETTER_SIZE})/?){1,2}$))` +
    `${SIZE_RANGE}\\b`,
  'g',
);

function getSizeCode(sizeText) {
  return sizeText
    .replace(/^(?:x|extra)[- ]?/, 'x')
    .match(/^x?./)[0]
    .toUpperCase();
}

/** Without a category, the size must end the text: "kids small table" has none. */
function isLetterSize(match, category) {
  if (category === 'clothes' || match[0].startsWith('y')) return true;
  return !category && match.index + match[0].length === match.input.length;
}

/** Returns the youth letter sizes in `normalizedText`, as described at `findSizeMentions`. */
export function findLetterSizes(normalizedText, { category }) {
  return [...normalizedText.matchAll(LETTER_SIZE_PATTERN)]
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
