import { CURRENCY_AMOUNT_RULES, NUMBER, PAYMENT_SERVICE_RULE } from './moneyRules.js';
import { buildPattern, findRuleMatch, matchAny } from './textRules.js';

const PRICE_LABEL = matchAny(`asking(?: for)?, priced?(?: is| at)?, costs?(?: me| us)?, paid, pay,
  charging, retail(?:s|ed)?(?: for| at)?, msrp, worth, valued at, (?:sold|yours|goes|go) for,
  (?:bought|take|have) (?:it|them|all|both) for`);
// A number without a currency is a price only when no unit or noun follows: "asking 25" is one,
// and "asking 2 things" is not.
const AMOUNT_END = buildPattern`^(?:$|\s?[!?;)\n]|[.,](?! ?\d)| - | ${matchAny(`each, ea, apiece,
  for, firm, or best, or so, new, total, per, but, cash, takes, at, on, if, when`)}\b)`;
const QUANTITY_LABEL = matchAny('sizes?, sz, ages?, aged, of, has, have, holds?, with, are, fits');
const NEGATION = /\b(?:no|not|without|never)(?: a| any| for)? $/i;

const SALE_PHRASE = matchAny(`(?:for|4)[ -]?sale, fsot, fs/ft, wts, wtt, se vende, vendo,
  buy (?:it )?now, buy (?:one|1|two|2),? get, (?:available|up) (?:for|to) (?:purchase|buy|rent),
  for rent, (?:highest|starting|opening) bid(?:der)?, bundle (?:discounts?|deals?|pricing)`);
const HAGGLING_PHRASE = matchAny(`o\\.b\\.o, (?:best|highest|nearest) offer, reasonable offers?,
  (?:make|send) (?:me |us )?(?:an |your )?offers?, (?:open to|taking|accepting) offers,
  offers (?:welcome|accepted|only), no low ?ball(?:s|ers|ing)?, name (?:your|a) price,
  (?:dm|pm|message|msg|text|ask|contact|call|inbox)(?: me| us)? (?:for|about) (?:the )?pric(?:es?|ing),
  prices? (?:is |are )?(?:firm|negotiable|flexible|reduced|drop), firm on (?:the )?price,
  (?:asking|half|firm|fair|low)[ -]price, priced to (?:go|move)`);
const PAYMENT_PHRASE = matchAny(`cash (?:only|preferred|accepted|and carry|or (?:check|card)),
  cash (?:at|on|upon) (?:pick[ -]?up|delivery|collection), (?:bring|accept|accepting|pay|pay in) cash,
  (?:re-?homing|delivery|pick[ -]?up|shipping|adoption|nominal) (?:fee|charge),
  (?:small|holding) fee,
  for a fee, (?:small|cash|suggested) (?:donation|deposit|payment), gas money,
  (?:payment|deposit|donation) (?:is )?(?:required|due|expected|up ?front),
  pay(?:ment)? (?:at|on|upon) pick[ -]?up, pay (?:me|us|what you), pay (?:for )?(?:shipping|postage)`);
const EXCHANGE_PHRASE = matchAny(`barter(?:s|ing)?, in (?:exchange|return) for,
  (?:will|would|willing to|happy to|looking to|want to|open to|up for)(?: an?)? (?:swaps?|exchange),
  swaps? (?:only|welcome|with me)`);
const REPLACEABLE_PART =
  /\b(?:batter(?:y|ies)|wheels|pedals|toddler seat|covers?|inserts?|straps?|pads?)\b/i;

const PRICE_RULES = [
  ...CURRENCY_AMOUNT_RULES,
  { pattern: /\${2,5}/, notPrecededBy: /[a-z]$/i },

  // Amounts without a currency.
  { pattern: buildPattern`\b(?:${NUMBER} ?)?obo\b` },
  {
    pattern: buildPattern`\b${PRICE_LABEL}(?: ?[:=-])? ?(?:only |just |about |over )?${NUMBER}\b`,
    notPrecededBy: /\bfisc?her ?-? ?$/i,
    followedBy: AMOUNT_END,
  },
  {
    pattern: buildPattern`\b\d{1,4} (?:firm|ono|cash|takes (?:it|all)|for (?:the lot|all|both))\b`,
    notPrecededBy: buildPattern`\b${QUANTITY_LABEL} (?:\d{1,2}-)?$`,
    followedBy: AMOUNT_END,
  },
  { pattern: /\b\d{1,4}\.\d\d ?(?:each|ea|apiece|per|for (?:the lot|all|both))\b/ },
  {
    pattern: /\b\d{1,4}\.(?:00|99)\b/,
    precededBy: /(?:^|\n|[,-] |\b(?:only|just|for) )$/i,
    followedBy: AMOUNT_END,
  },
  {
    pattern: /\b\d{1,4}(?: ?\/ ?(?:each|ea)| and (?:it'?s|they'?re) yours)\b/,
    notPrecededBy: /\b(?:at|by|before|after) $|:$/i,
  },
  { pattern: /\b(?:want|take|like|need|get) \d{1,4} for (?:it|them|this|these)\b/ },
  { pattern: /\b\d{1,4} (?:each|ea|apiece),? or \d{1,2} for \d{1,4}\b/ },

  // Selling, haggling and payment.
  { pattern: /\bsell(?:s|ing)?\b/, notPrecededBy: /\b(?:best|top)[ -]$/i },
  { pattern: buildPattern`\b${SALE_PHRASE}\b`, notPrecededBy: NEGATION },
  { pattern: /\bfs(?: ?:| -)/, precededBy: /(?:^|\n)$/ },
  { pattern: buildPattern`\b${HAGGLING_PHRASE}\b`, notPrecededBy: /\bfisc?her ?-? ?$/i },
  { pattern: /\bnegotiable\b/, notNear: /\b(?:pick[ -]?up|times?|timing|days?|non)\b/i },
  { pattern: buildPattern`\b${PAYMENT_PHRASE}\b`, notPrecededBy: /\b(?:no|no need to|n't) $/i },
  PAYMENT_SERVICE_RULE,

  // Trading and swapping.
  { pattern: /\btrades?\b/ },
  {
    pattern: /\btrading\b/,
    notPrecededBy: /\b(?:oriental|duluth) $/i,
    notFollowedBy: /^[ -](?:cards?|pins?|post|co|company)\b/i,
  },
  {
    pattern: buildPattern`\b${EXCHANGE_PHRASE}\b`,
    notPrecededBy: /\b(?:nothing|anything)(?: \w{1,10})? $/i,
    notFollowedBy: /^ (?:out|in|the)\b/i,
  },
  {
    pattern: /\b(?:swap(?:ping)?|exchange)(?:(?: it| this| them| these)? for\b|\?)/,
    notPrecededBy: /\b(?:no|not|you can|easy to|easily) $/i,
    notNear: REPLACEABLE_PART,
  },
];

/** Returns `{ matchedText }` when `text` mentions a price, a sale or a trade, or null. */
export function findPriceMention(text) {
  return findRuleMatch(text, PRICE_RULES);
}
