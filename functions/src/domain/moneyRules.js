import { buildPattern, matchAny } from './textRules.js';

const DIGITS = String.raw`\d{1,6}(?:[.,]\d{1,3}){0,2}`;
const NUMBER_WORD = matchAny(`one, two, three, four, five, six, seven, eight, nine, ten, eleven,
  twelve, (?:thir|four|fif|six|seven|eigh|nine)teen, (?:twen|thir|for|fif|six|seven|eigh|nine)ty,
  hundred`);
const CURRENCY_SYMBOL = '(?:[$€£¥₹¢]|💲|💵)';
const CURRENCY_WORD = matchAny(
  'dollars?, dolares, dlls?, bucks?, bux, cents?, usd, euros?, quid, pesos',
);
const DISCOUNT_STORE = matchAny('tree, general, stores?, spot, bins?, section');
const MERCHANDISE = matchAny(`jerseys?, (?:t-?|sweat)?shirts?, tees?, hats?, caps?, hoodies?,
  onesies?, jackets?, basketballs?, shams?, pillows?, size, shoes`);

/** Regex source of a number in digits or words. */
export const NUMBER = `(?:${DIGITS}|${NUMBER_WORD}(?:[ -]${NUMBER_WORD}){0,2})`;

/** Rules for an amount that names its currency: "$10", "75¢", "five dollars". */
export const CURRENCY_AMOUNT_RULES = [
  { pattern: buildPattern`${CURRENCY_SYMBOL} ?\.?${NUMBER}` },
  { pattern: buildPattern`\b${NUMBER} ?${CURRENCY_SYMBOL}` },
  { pattern: buildPattern`\b(?:usd|gbp) ?${DIGITS}` },
  {
    pattern: buildPattern`\b(?:${NUMBER}[ -]?|(?:a|a few|a couple(?: of)?) )${CURRENCY_WORD}\b`,
    notPrecededBy: /\b(?:[Ss]ize|[Ss]z|US|UK):? $/,
    notFollowedBy: buildPattern`^[ -](?:${DISCOUNT_STORE}|${MERCHANDISE})\b`,
  },
];

export const PAYMENT_SERVICE_RULE = {
  pattern: buildPattern`\b${matchAny(`venmo, zelle, pay ?pal, cash ?app, apple (?:pay|cash),
    google pay, western union, moneygram, e-?transfer, (?:bank|wire) transfer, bitcoin`)}\b`,
};
