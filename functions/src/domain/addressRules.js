import { buildPattern, matchAny } from './textRules.js';

/** Regex source of the words that make the preceding number a measurement. */
export const UNIT =
  matchAny(`pieces?, pcs?, packs?, pk, count, pairs?, sets?, months?, mos?, years?,
  yrs?, weeks?, days?, hours?, hrs?, minutes?, mins?, miles?, mi, blocks?, feet, foot, ft, yards?,
  inch(?:es)?, cm, mm, lbs?, pounds?, kg, oz, ml, volts?, speed, wheel, position`);

const FUNCTION_WORD = matchAny(`an?, the, and, or, of, for, with, in, on, at, to, from, by, off, up,
  down, near, across, around, past, over, per, after, before, between, until, when, my, our, your,
  their, it, its, this, that, is, are, was, but, so, if, i, we, you, who, can, will, no, not, any,
  all, each, same, either, just, am, pm, today, tonight, tomorrow, works, loves?, likes?`);
const PRODUCT_WORD = matchAny(`sesame, children'?s, sizes?, toys?, books?, wooden, plastic, foam,
  silicone, lego, duplo, wheels, diapers?, wipes, huggies, pampers, bottles?, puzzles?, beads, board,
  used, unused, single, double, figure, kids?, baby, newborn, toddler, girls?, boys?, basketball,
  tennis, flash, usb, gb`);
const PRODUCT_NOUN = matchAny(`books?, dvds?, bikes?, toys?, sets?, puzzles?, games?, rugs?, mats?,
  signs?, tracks?, pieces, cars?, shirts?, dress(?:es)?, shoes, stickers`);
const PLURAL_NOUN = String.raw`[a-z]{3,20}s\b`;
const NAME_AFTER_HONORIFIC = matchAny("seuss, suess, brown'?s?, martens?, patrick'?s?, patty'?s?");
const NUMBER_LABEL = matchAny(`sizes?, sz, ages?, model, level, stage, since, lego, set,
  (?:set|lot|box|bag|pack|bundle) of`);

const COMPASS_POINT = String.raw`(?:[ns]\.?[ew]|[nsew]|(?:north|south)(?:east|west)?|east|west)\.?`;
const HOUSE_NUMBER = String.raw`\b\d{1,6}(?:-?[a-d]| 1/2)? (?:${COMPASS_POINT} )?`;
// A number of three digits or more is seldom a quantity, unless it is a recent year.
const LONG_HOUSE_NUMBER = String.raw`(?=\d{3})(?!20[0-3]\d )${HOUSE_NUMBER}`;
const ORDINARY_WORD = `(?:${FUNCTION_WORD}|${UNIT}|${PRODUCT_WORD})`;
const NAME_WORD = String.raw`(?!${ORDINARY_WORD}\b)${matchAny(String.raw`(?:st|mt|dr|jr)\.,
  [a-z][a-z'-]{0,20}, \d{1,3}(?:st|nd|rd|th)`)}`;

const STREET_TYPE = matchAny('street, avenue, ave, boulevard, blvd, rd, ln, pkwy, parkway, hwy');
// These also occur in product names and sentences: "road bike", "Dr. Seuss", "way too big".
const AMBIGUOUS_STREET_TYPE = matchAny(`st, road, drive, dr, lane, court, ct, place, pl, way,
  circle, cir, terrace, ter, trail, trl, loop, highway, pike, alley, plaza, crescent, cove`);
const UNTYPED_STREET = matchAny(String.raw`broadway, (?:highway|hwy|route|county road) \d{1,4},
  (?:calle|camino|avenida) [a-z]{2,20}, avenue (?:[a-z]|of the [a-z]{2,20}),
  [a-z] (?:street|st|avenue|ave), (?:[ns][ew]|[nsew]\.) ${NAME_WORD}`);

const ADDRESS_DETAIL = matchAny('apt, apartment, unit, suite, anytime, porch, front, side, back');
// After a small number, a further noun shows a quantity of products: "3 Fear Street paperbacks".
const ADDRESS_END = buildPattern`^${matchAny(String.raw`$, \s?[^\w\s'], \n,
  \s(?:${COMPASS_POINT}|${FUNCTION_WORD}|${ADDRESS_DETAIL})\b`)}`;
const LOCATION_PREPOSITION = /(?:\b(?:at|to|from)|@) $/i;
const ADDRESS_LABEL = /\b(?:address(?: is)?:?|(?:live|located) at) $/i;
const PICKUP_PHRASE = buildPattern`${matchAny(String.raw`
  \b(?:pick(?: it| them)?[ -]?up|p/u|collect(?: it| them)?)(?: is| only)?(?::| at| from| ?@),
  \b(?:porch|doorstep|curb|driveway|(?:our|my|the) (?:house|home))(?: is)?(?: at| ?@),
  \b(?:we'?re|we are|i'?m|i am|meet|(?:meet|find) (?:me|us))(?: at| ?@),
  \b(?:stop|swing|come|drop) (?:by|over)(?: at| to)?, (?:^|[.!,\n] ?|\b(?:please|can) )come to`)} ?$`;

const COMMON_STREET_NAME = matchAny(`main, broadway, oak, elm, maple, pine, cedar, walnut, chestnut,
  spruce, birch, washington, jefferson, highland`);
// After a pickup phrase, "530" and "1200" can be times of day, and "711" is a store.
const TIME_OR_STORE = String.raw`(?:(?:1[0-2]|\d)[0-5][05]|711)\b`;
// These follow a ZIP code or a 24-hour time: "97202 area", "1600 onwards".
const AREA_OR_TIME_WORD = matchAny(`area, zip, zipcode, neighborhood, onwards?, sharp, weekdays?,
  weekends?, (?:mon|tues|wednes|thurs|fri|satur|sun)days?`);

const TYPED_ADDRESS = buildPattern`${HOUSE_NUMBER}(?:${NAME_WORD} ){1,4}${STREET_TYPE}\b`;
const AMBIGUOUS_ADDRESS = buildPattern`${HOUSE_NUMBER}(?:${NAME_WORD} ){1,2}${AMBIGUOUS_STREET_TYPE}\b`;

/** Rules for a house number with its street. A street name alone is not an address. */
export const ADDRESS_RULES = [
  {
    pattern: buildPattern`${LONG_HOUSE_NUMBER}(?:${NAME_WORD} ){1,4}(?:${STREET_TYPE}|${AMBIGUOUS_STREET_TYPE})\b`,
  },
  { pattern: buildPattern`${LONG_HOUSE_NUMBER}${UNTYPED_STREET}\b` },
  {
    pattern: buildPattern`${HOUSE_NUMBER}(?:${NAME_WORD} ){1,2}(?:st|${STREET_TYPE})\b(?! ${PLURAL_NOUN})`,
  },
  { pattern: TYPED_ADDRESS, followedBy: ADDRESS_END },
  { pattern: TYPED_ADDRESS, precededBy: LOCATION_PREPOSITION },
  { pattern: AMBIGUOUS_ADDRESS, followedBy: ADDRESS_END },
  { pattern: AMBIGUOUS_ADDRESS, precededBy: LOCATION_PREPOSITION },
  { pattern: buildPattern`${HOUSE_NUMBER}${NAME_WORD}`, precededBy: ADDRESS_LABEL },
  {
    pattern: buildPattern`(?!${TIME_OR_STORE})${LONG_HOUSE_NUMBER}(?!${AREA_OR_TIME_WORD}\b)${NAME_WORD}\b`,
    precededBy: PICKUP_PHRASE,
    // A lowercase plural shows a count: "we're at 180 stuffies".
    notNear: /at \d{3} [a-z]{3,20}s\b/,
  },
  {
    pattern: buildPattern`${HOUSE_NUMBER}${COMMON_STREET_NAME}\b`,
    precededBy: buildPattern`(?:\bat|@) $|${PICKUP_PHRASE.source}`,
    followedBy: ADDRESS_END,
  },
  { pattern: buildPattern`${LONG_HOUSE_NUMBER}main\b`, followedBy: ADDRESS_END },
  { pattern: /\bp\.? ?o\.? box #?\d{1,6}/ },
].map((rule) => ({
  ...rule,
  notPrecededBy: buildPattern`(?:\b${NUMBER_LABEL} |\d[:.]|\d[ -]in[ -])$`,
  notFollowedBy: buildPattern`^(?: ${PRODUCT_NOUN}|\.? ?${NAME_AFTER_HONORIFIC})\b`,
}));
