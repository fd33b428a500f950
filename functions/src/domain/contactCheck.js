import { ADDRESS_RULES, UNIT } from './addressRules.js';
import { buildPattern, findRuleMatch, matchAny } from './textRules.js';

const MAILBOX = String.raw`\b[a-z0-9][\w.+-]{0,63}`;
const MAIL_PROVIDER = matchAny('gmail, yahoo, hotmail, outlook, icloud, aol, proton(?:mail)?');
const AT_SIGN = String.raw`(?:@|[(\[]at[)\]])`;
const SPELLED_DOT = String.raw`(?: dot | ?[(\[]dot[)\]] ?)`;

const EMAIL_RULES = [
  {
    pattern: buildPattern`${MAILBOX}@(?:[\w-]{1,63}\.){1,4}[a-z]{2,24}\b`,
    notNear: /@(?:noon|\d{1,2}(?:[ap]m)?)\./i,
  },
  { pattern: buildPattern`${MAILBOX} ?[(\[]at[)\]] ?[\w-]{1,63}\.[a-z]{2,24}\b` },
  {
    pattern: buildPattern`${MAILBOX}(?: ?${AT_SIGN} ?| at )[\w-]{1,63}${SPELLED_DOT}(?:com|net|org|edu)\b`,
  },
  // "Manual at graco.com" is a website, so a loose "at" counts only before a mail provider.
  { pattern: buildPattern`${MAILBOX}(?: ?${AT_SIGN} ?| at )${MAIL_PROVIDER}\b(?: ?\. ?com)?` },
  {
    pattern: buildPattern`${MAILBOX}(?: ?@ ?| at )[\w-]{1,63} ?\. ?(?:com|net|org|edu)\b`,
    precededBy: /(?:^|\b(?:e-?mail|write|contact|reach)(?: me| us)?(?: to| at| is)?:? )$/i,
    notNear: /\b(?:manual|instructions|parts|details|bought|available|online|recalls?)\b/i,
  },
];

const SEPARATOR = '[ ./-]{0,3}';
const DIGIT_WORD = matchAny('zero, oh, one, two, three, four, five, six, seven, eight, nine');
const DIGIT = String.raw`(?:\d|${DIGIT_WORD})`;
const PRODUCT_NUMBER_LABEL = buildPattern`\b${matchAny(`model, serial, s/n, isbn(?:-1[03])?, upc,
  sku, item, part, style, sets?, lot, order, sizes?, recall`)}(?: number| no| is){0,2}[ .:#]{0,4}$`;
const PHONE_LABEL = buildPattern`\b${matchAny(`call, text, txt, phone, cell, tel, whatsapp, reach,
  my number`)}(?: me| us)?(?: at| on| is)?[ .:#]{1,3}$`;

// Groups that are all round numbers are piece counts or a range: "300/500/1000", "500-1000".
const PHONE_RULES = [
  { pattern: /\+\d(?:[ ().-]{0,2}\d){9,14}\b/, notPrecededBy: /\w$/ },
  {
    pattern: buildPattern`(?:\b1${SEPARATOR})?\(?(?!\d\d0\D\d\d0\D\d\d00)[2-9]\d\d\)?${SEPARATOR}\d{3}${SEPARATOR}\d{4}(?!\d)`,
    notPrecededBy: buildPattern`\d-?$|${PRODUCT_NUMBER_LABEL.source}`,
    notFollowedBy: buildPattern`^[ -]?${UNIT}\b`,
  },
  {
    pattern: /\b(?!\d\d0-\d\d00)[2-9]\d\d[.-]\d{4}\b/,
    notPrecededBy: buildPattern`[\d#]-?$|${PRODUCT_NUMBER_LABEL.source}`,
    notFollowedBy: buildPattern`^(?:-\d|[ -]?${UNIT}\b)`,
  },
  { pattern: buildPattern`\b${DIGIT}(?:${SEPARATOR}${DIGIT}){6,14}\b`, precededBy: PHONE_LABEL },
  { pattern: buildPattern`\b${DIGIT_WORD}(?:[ -]${DIGIT_WORD}){9}\b`, notNear: /one two three/i },
];

const CONTACT_RULES = [
  ...EMAIL_RULES.map((rule) => ({ ...rule, result: { kind: 'email' } })),
  ...PHONE_RULES.map((rule) => ({ ...rule, result: { kind: 'phone' } })),
  ...ADDRESS_RULES.map((rule) => ({ ...rule, result: { kind: 'address' } })),
];

/** Returns `{ matchedText, kind }` for an `email`, `phone` or `address` in `text`, or null. */
export function findContactInfo(text) {
  return findRuleMatch(text, CONTACT_RULES);
}
