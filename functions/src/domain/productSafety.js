import { buildPattern, findRuleMatch, matchAny } from './textRules.js';

const NEGATION =
  matchAny(`no, not, non, never, neither, nor, without, isn'?t, doesn'?t, unlike, instead of,
  alternative to, replaced`);
const FILLER_WORD = matchAny(`an?, the, any, our, have, has, had, include, come, with, one, of,
  those, old, recalled, banned, padded, crib, bumpers?, or, fisher[ -]price, boppy`);

/** Regex source of the words that make the next product a toy: "doll's", "Barbie wooden". */
export const TOY_QUALIFIER = String.raw`\b${matchAny(`doll(?:'?s'?|y|ie)?, doll ?house, barbie,
  american girl, bitty baby, baby alive, calico critters, toy, pretend(?: play)?,
  miniature`)}(?:[ -](?:sized?|wooden|wood|baby|play|pink|white)){0,2} `;

const NEGATED_OR_TOY = buildPattern`(?:\b${NEGATION}(?: ${FILLER_WORD}){0,4}[ -]"?|${TOY_QUALIFIER})$`;
const CRIB_WORD = /\b(?:cribs?|cots?|bassinets?|cradles?|nursery set|bedding)\b/i;
const EXEMPT_BUMPER = /\b(?:mesh(?! bag)|unpadded|non-padded|toddler bed)\b/i;
const FURNITURE_OR_GEAR = /\b(?:stroller|table|corner|hearth|fireplace|walker)s?\b/i;
const AND = String.raw`[ -]{0,2}(?:['i]?n'?|and|&|\+)[ -]{0,2}`;

const BANNED_PRODUCTS = [
  {
    productId: 'dropSideCrib',
    reason: 'Drop-side cribs have been banned in the US since 2011, even with the side fixed.',
    rules: [
      {
        pattern: /\bdrop(?:[ -]?down)?[ -]{0,3}(?:side[ds]?|rails?)\b/,
        notFollowedBy: /^(?:[?:] ?no\b|[ -]free\b| (?:\w{1,12} )?(?:truck|wagon|table|trailer))/i,
        notNear: /^(?![^]*\bcrib)[^]*\b(?:bed ?rail|bed guard|wagon|truck|bedside)/i,
      },
      {
        pattern:
          /\b(?:side|rail)s? (?:that |which |can )?(?:drops?|(?:slides?) (?:up and )?down|lowers)\b/,
        near: /\bcribs?\b/i,
      },
    ],
  },
  {
    productId: 'rockNPlay',
    reason: 'The Rock ’n Play was recalled in 2019 because babies can suffocate in it.',
    rules: [
      {
        pattern: buildPattern`\brock${AND}plays?\b`,
        // "Kids can rock and play" uses the words as verbs.
        precededBy: /(?<!\b(?:to|can|will|they|it) )$/i,
        notFollowedBy: /^ (?:guitar|piano|drums?|music|songs?|sounds?|lullabies)\b/i,
      },
    ],
  },
  {
    productId: 'rockingSleeper',
    reason: 'Rocking sleepers were recalled in 2019 because babies can suffocate in them.',
    rules: [{ pattern: /\brocking[ -]sleepers?\b/ }],
  },
  {
    productId: 'inclinedSleeper',
    reason: 'Inclined sleepers have been banned in the US since 2022.',
    rules: [
      {
        pattern:
          /\binclin(?:ed?|ing)[ -](?:(?:baby|infant|newborn|portable|travel) ){0,2}(?:sleeper|napper|bassinet)s?\b/,
      },
      { pattern: /\b(?:sleeper|napper)(?:,| with an?| that| on an| is)? \(?incline[ds]?\b/ },
      { pattern: /\bnap nanny\b/ },
    ],
  },
  {
    productId: 'cribBumper',
    reason: 'Padded crib bumpers have been banned in the US since 2022.',
    rules: [
      {
        pattern:
          /\b(?:padded|quilted|braided) (?:(?:mesh|crib|cot) ){0,2}(?:bumper|(?<=crib )liner)s?\b/,
        notFollowedBy: /^[ -](?:bars?|cars?)\b/i,
        notNear: FURNITURE_OR_GEAR,
      },
      {
        pattern: /\b(?:(?:crib|cot)[ -]?)?bumpers?(?: pads?)?\b/,
        near: CRIB_WORD,
        notFollowedBy: /^[ -](?:bars?|cars?|stickers?|(?:is |are )?not included)\b/i,
        notNear: EXEMPT_BUMPER,
      },
      {
        pattern: /\bbumper pads\b/,
        notNear: buildPattern`${EXEMPT_BUMPER.source}|${FURNITURE_OR_GEAR.source}`,
      },
    ],
  },
  {
    productId: 'boppyLounger',
    reason: 'The Boppy Newborn Lounger was recalled in 2021 because babies can suffocate on it.',
    rules: [
      {
        pattern:
          /\bboppy[ ,-]{1,3}(?:(?:original|preferred|new ?born|baby|infant|brand|pillow) ){0,3}loungers?\b/,
      },
      { pattern: /\blounger(?: pillow)?(?: by | from | \(| - )boppy\b/ },
    ],
  },
];

const BANNED_PRODUCT_RULES = BANNED_PRODUCTS.flatMap(({ rules, ...result }) =>
  rules.map((rule) => ({ ...rule, notPrecededBy: NEGATED_OR_TOY, result })),
);

/**
 * Returns `{ matchedText, productId, reason }` when `text` names a product in `BANNED_PRODUCTS`,
 * or null. The table is not a complete recall list, so null does not mean that an item is safe.
 */
export function findBannedProduct(text) {
  return findRuleMatch(text, BANNED_PRODUCT_RULES);
}
