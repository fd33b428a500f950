import { buildPattern, findRuleMatch, matchAny } from './textRules.js';

const MAILBOX = String.raw`\b[a-z0-9][\w.+-]{0,63}`;
const MAIL_PROVIDER = matchAny('gmail, yahoo, hotmail, outlook, icloud, aol, proton(?:mail)?');
const AT_SIGN = String.raw`(?:@|[(\[]at[)\]])`;
const SPELLED_DOT = String.raw`(?: dot | ?[(\[]dot[)\]] ?)`;

const EMAIL_RULES = [
  { pattern: buildPattern`${MAILBOX}@(?:[\w-]{1,63}\.){1,4}[a-z]{2,24}\b` },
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
const DIGIT = matchAny('\\d, zero, oh, one, two, three, four, five, six, seven, eight, nine');
const PRODUCT_NUMBER_LABEL = buildPattern`\b${matchAny(`model, serial, s/n, isbn(?:-1[03])?, upc,
  sku, item, part, style, sets?, lot, order, sizes?, recall`)}(?: number| no| is){0,2}[ .:#]{0,4}$`;
const PHONE_LABEL = buildPattern`\b${matchAny(`call, text, txt, phone, cell, tel, whatsapp, reach,
  my number`)}(?: me| us)?(?: at| on| is)?[ .:#]{1,3}$`;
const UNIT = matchAny(`pieces?, pcs?, packs?, pk, count, pairs?, sets?, pages?, months?, mos?,
  years?, yrs?, weeks?, days?, hours?, hrs?, minutes?, mins?, miles?, mi, blocks?, feet, foot, ft,
  yards?, inch(?:es)?, cm, mm, lbs?, pounds?, kg, g, oz, ml, volts?, speed, wheel`);

const PHONE_RULES = [
  { pattern: /\+\d(?:[ ().-]{0,2}\d){9,14}\b/, notPrecededBy: /\w$/ },
  {
    pattern: buildPattern`(?:\b1${SEPARATOR})?\(?[2-9]\d\d\)?${SEPARATOR}\d{3}${SEPARATOR}\d{4}(?!\d)`,
    notPrecededBy: buildPattern`\d-?$|${PRODUCT_NUMBER_LABEL.source}`,
    notFollowedBy: buildPattern`^[ -]?${UNIT}\b`,
  },
  {
    // A local number. A pair of round numbers is a range: "500-1000".
    pattern: /\b(?!\d\d0-\d\d00)[2-9]\d\d[.-]\d{4}\b/,
    notPrecededBy: buildPattern`[\d#]-?$|${PRODUCT_NUMBER_LABEL.source}`,
    notFollowedBy: buildPattern`^(?:-\d|[ -]?${UNIT}\b)`,
  },
  { pattern: buildPattern`\b${DIGIT}(?:${SEPARATOR}${DIGIT}){6,14}\b`, precededBy: PHONE_LABEL },
];

const FUNCTION_WORD = matchAny(`an?, the, and, or, of, for, with, in, on, at, to, from, by, off, up,
  down, near, across, around, past, over, per, my, our, your, their, its, this, that, is, are, was,
  but, so, if, i, we, you, can, will, no, not, any, all, each, same, either, am, pm`);
const PRODUCT_WORD = matchAny(`sesame, sizes?, toys?, books?, wooden, plastic, foam, silicone,
  lego, duplo, wheels, diapers?, wipes, bottles?, puzzles?, board, used, unused, kids?, baby,
  toddler, girls?, boys?, basketball, tennis, flash, usb, hard, gb`);
const PRODUCT_NOUN = matchAny(`books?, bikes?, toys?, sets?, puzzles?, games?, rugs?, mats?, signs?,
  tracks?, pieces, cars?, shirts?, dress(?:es)?, shoes, stickers, seuss, brown'?s?, martens,
  patrick'?s?, patty'?s?`);
const COMPASS_POINT = String.raw`(?:[ns]\.?[ew]|[nsew]|(?:north|south)(?:east|west)?|east|west)\.?`;
const HOUSE_NUMBER = String.raw`\b\d{1,6}(?:-?[a-d]| 1/2)?`;
const NAME_WORD = String.raw`(?!(?:${FUNCTION_WORD}|${UNIT}|${PRODUCT_WORD})\b)(?:(?:st|mt|dr|jr)\.|[a-z][a-z'-]{0,20}|\d{1,3}(?:st|nd|rd|th))`;
const STREET_NAME = `(?:${COMPASS_POINT} )?(?:${NAME_WORD} ){1,4}`;
const STREET_TYPE = matchAny('street, avenue, ave, boulevard, blvd, rd, ln, pkwy, parkway, hwy');
// These also occur in product names and ordinary sentences: "road bike", "Dr. Seuss", "way too big".
const AMBIGUOUS_STREET_TYPE = matchAny(`st, road, drive, dr, lane, court, ct, place, pl, way,
  circle, cir, terrace, ter, trail, trl, loop, highway, pike, alley, plaza, crescent, cove`);
const ADDRESS = String.raw`${HOUSE_NUMBER} ${STREET_NAME}${STREET_TYPE}\b`;
const AMBIGUOUS_ADDRESS = String.raw`${HOUSE_NUMBER} ${STREET_NAME}${AMBIGUOUS_STREET_TYPE}\b`;
const ADDRESS_END = buildPattern`^\.?(?:$|\s?[,;!?()#\n-]| (?:${COMPASS_POINT}|${matchAny(`apt,
  apartment, unit, suite, in, near, by, on, after, before, between, any ?time, today, tomorrow,
  porch, front, side`)})\b)`;
const ADDRESS_LABEL = /\b(?:address(?: is)?:?|(?:live|located|we're|we are|i'm|i am) at) $/i;
const QUANTITY_LABEL = /(?:\b(?:sizes?|sz|ages?|of|model|level|stage|in|since) |\d[:.]|in-)$/i;
const PRODUCT_CONTEXT = {
  notPrecededBy: QUANTITY_LABEL,
  notFollowedBy: buildPattern`^(?: ${PRODUCT_NOUN}|\. ?(?:seuss|brown|marten|pat)\w{0,5})\b`,
};

const ADDRESS_RULES = [
  { pattern: buildPattern`${ADDRESS}`, ...PRODUCT_CONTEXT },
  // A number of three digits or more is seldom a quantity, unless it is a recent year.
  { pattern: buildPattern`\b(?=\d{3})(?!20[0-3]\d )${AMBIGUOUS_ADDRESS}`, ...PRODUCT_CONTEXT },
  { pattern: buildPattern`${AMBIGUOUS_ADDRESS}`, followedBy: ADDRESS_END, ...PRODUCT_CONTEXT },
  {
    pattern: buildPattern`${AMBIGUOUS_ADDRESS}`,
    precededBy: /(?:\b(?:at|to|by|from)|@) $/i,
    ...PRODUCT_CONTEXT,
  },
  {
    pattern: buildPattern`${HOUSE_NUMBER} (?:${COMPASS_POINT} )?${NAME_WORD}`,
    precededBy: ADDRESS_LABEL,
  },
  {
    pattern: buildPattern`\b\d{3,6} (?:${COMPASS_POINT} )?${matchAny(`broadway,
      (?:highway|hwy|route|county road) \\d{1,4}, (?:calle|camino|avenida) [a-z]{2,20},
      avenue (?:[a-z]|of the [a-z]{2,20})`)}\b`,
    ...PRODUCT_CONTEXT,
  },
  { pattern: buildPattern`\b\d{3,6} [ns][ew] ${NAME_WORD}`, ...PRODUCT_CONTEXT },
  { pattern: /\bp\.? ?o\.? box #?\d{1,6}/ },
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
