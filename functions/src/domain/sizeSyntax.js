import { foldText } from './textNormalization.js';

const NUMBER_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen`.split(/\s+/);

/** Regular expression source by unit. "y" is separate from years because it may be a shoe size. */
const UNIT_SOURCES = {
  months: 'months?|mnths?|mths?|mons?|mos?|meses|mois|m',
  years: 'years?|yrs?|y/o|y\\.o|yo|anos|ans',
  y: 'y',
  youth: 'youth',
  toddler: 'toddler(?! [a-z])',
  t: 't(?![- ]?shirt)|(?<=\\d)t',
  c: '(?<=\\d)[ck]|c(?! batter| cell)',
  x: '(?<=\\d)x',
};
const NEWBORN_SOURCES = { newborn: 'nb|new ?borns?', preemie: 'pre+mie|premature', birth: 'birth' };
const PREFIX_SOURCES = {
  age: 'age[sd]?',
  size: 'sizes?|sz|talla',
  audience: 'boys|girls|kids',
  child: '(?:toddler|infant|little kid)s?(?: size| sz)?',
  youth: '(?:youth|big kids?)(?: size| sz)?',
};
const LIMIT_SOURCES = { upTo: 'up ?to|until', under: 'under|below', from: 'from|over' };

export const LETTER_SIZE = '(?:(?:x|extra)[- ]?)?(?:small|sm|s|large|lg|l)|medium|med|m';

function joinSources(sources) {
  return `(?:${Object.values(sources).join('|')})`;
}

const UNIT = `${joinSources(UNIT_SOURCES)}\\b`;
const NEWBORN = `${joinSources(NEWBORN_SOURCES)}\\b`;
const NUMBER = '\\d{1,3}(?:\\.\\d)?';
const RANGE_SEPARATOR = ' ?[-/] ?| ?(?:to|thru|through) ?';
const SEPARATOR = `(?:${RANGE_SEPARATOR}|,? (?:and|or) | ?[,&] ?)`;
const SIZE_WITH_UNIT = `(?:${NEWBORN}|${NUMBER}[ -]?${UNIT})`;
const SIZE_LIST =
  `(?:(?:${SIZE_WITH_UNIT}|${NUMBER})${SEPARATOR}){0,7}${SIZE_WITH_UNIT}(?:[-/]${NUMBER}\\b){0,2}` +
  `|${NUMBER}(?:${SEPARATOR}${NUMBER}){0,7}\\b`;

const EXPRESSION_PATTERN = new RegExp(
  `(?<![\\w$#]|\\d\\.)(?:(${joinSources(LIMIT_SOURCES)}) )?` +
    `(?:(${joinSources(PREFIX_SOURCES)})[.:]? ?)?(${SIZE_LIST})(?:[ -]olds?\\b)?` +
    '(\\.? ?\\+(?! ?\\d)|\\.? (?:(?:and|&|or) (?:up|older|over|above)|plus$|up$)\\b)?' +
    '(\\.? (?:and|&|or) (?:under|younger)\\b)?',
  'g',
);
const SIZE_PATTERN = new RegExp(
  `(?:(${NEWBORN})|(${NUMBER})(?:[ -]?(${UNIT}))?)(${RANGE_SEPARATOR})?`,
  'g',
);
const NUMBER_WORD = `(?:${NUMBER_WORDS.join('|')})`;
const NUMBER_WORD_PATTERN = new RegExp(
  `\\b${NUMBER_WORD}(?=(?:${SEPARATOR}${NUMBER_WORD})?[ -](?:month|year|yr))`,
  'g',
);
const PLUS_BEFORE_UNIT_PATTERN = new RegExp(`(\\d) ?\\+ ?(${UNIT})`, 'g');

const CHILD_SIZE = '\\d\\d?x?(?: ?[-/] ?\\d\\d?x?)?';

/** A letter with its number: "M (8)", "M 10-12" or "8 (M)", but not "12 m - 18" or "large 3 tier". */
const LETTER_WITH_NUMBER_PATTERN = new RegExp(
  `(?<![\\w&.]|\\d[ -])(?!(?:small|medium|large) ${CHILD_SIZE} )` +
    `(?:[xy]?(?:${LETTER_SIZE})\\.? ?[-/:,(]? ?(${CHILD_SIZE})(?:\\)|(?=[ ,]|$))|` +
    `(${CHILD_SIZE}) ?\\([xy]?(?:${LETTER_SIZE})\\))`,
  'g',
);

/** Counts and measurements, such as "24 pieces", "3-in-1", '16"' and "lot of 5,". */
const QUANTITY_PATTERN = new RegExp(
  `\\b(?:${NUMBER}(?:-| to ))?${NUMBER}\\+?[ -]?(?:["%]|''|in[ -]?(?:1|one)\\b|in\\b(?! [a-z])|` +
    '(?:inch|inches|ft|feet|cm|mm|lbs?|pounds?|kg|oz|ml|pieces?|pcs?|packs?|pk|pairs?|ct|tog|items?|wheel(?:s|er)?)\\b)' +
    `|\\b3/4[ -](?=sleeve|length)|(?<!age )\\bof ${NUMBER}(?=,| - |$)`,
  'g',
);

function findSourceName(sources, text) {
  if (!text) return null;
  return Object.keys(sources).find((name) =>
    new RegExp(`^[\\d. -]*(?:${sources[name]})$`).test(text),
  );
}

function parseSizeList(sizeList) {
  return [...sizeList.matchAll(SIZE_PATTERN)].map(([, newbornWord, number, unit, separator]) => ({
    value: Number(number ?? 0),
    unit: newbornWord
      ? findSourceName(NEWBORN_SOURCES, newbornWord)
      : findSourceName(UNIT_SOURCES, unit && number + unit),
    startsRange: Boolean(separator),
  }));
}

/** Folds `text`; gives halves, number words, "C8", "M (8)", "5 slim" and "3+ years" one spelling. */
export function normalizeSizeText(text) {
  return foldText(text.replace(/ ?½/g, '.5'))
    .toLowerCase()
    .replace(/\n+/g, ' ')
    .replace(/[~-]+/g, '-')
    .replace(/'s\b/g, 's')
    .replace(/\bc(\d\d?)\b(?!-?[a-z])/g, '$1c')
    .replace(/\b[jy]([1-7])\b/g, 'youth $1')
    .replace(/(\d) 1\/2\b/g, '$1.5')
    .replace(/(\dt)s\b/g, '$1')
    .replace(/(\d)x?w\b/g, '$1 wide')
    .replace(/^(?=[\d./-]+ (?:slim|husky|regular|wide|(?:little|big) kids?)$)/, 'size ')
    .replace(LETTER_WITH_NUMBER_PATTERN, 'size $1$2')
    .replace(NUMBER_WORD_PATTERN, (word) => NUMBER_WORDS.indexOf(word))
    .replace(PLUS_BEFORE_UNIT_PATTERN, '$1 $2+');
}

/**
 * Returns every expression in `normalizedText` that has the form of a numeric size, without
 * deciding whether it is one: `{ startIndex, endIndex, limit, prefix, sizes, isOpenEnded }`.
 * Each of `sizes` is `{ value, unit, startsRange }`, with a null `unit` for a bare number.
 */
export function findSizeExpressions(normalizedText) {
  const maskedText = normalizedText.replace(QUANTITY_PATTERN, (match) => '*'.repeat(match.length));
  return [...maskedText.matchAll(EXPRESSION_PATTERN)].map((match) => {
    const [matchedText, limit, prefix, sizeList, openEnding, upperLimitEnding] = match;
    return {
      startIndex: match.index,
      endIndex: match.index + matchedText.length,
      limit: upperLimitEnding ? 'upTo' : findSourceName(LIMIT_SOURCES, limit),
      prefix: findSourceName(PREFIX_SOURCES, prefix),
      sizes: parseSizeList(sizeList),
      isOpenEnded: Boolean(openEnding),
    };
  });
}
