import { TOY_QUALIFIER } from './productSafety.js';
import { buildPattern, findRuleMatch, matchAny } from './textRules.js';

const PRODUCT_NAMES = {
  car_seat:
    matchAny(`car[ -]?seats?, (?:high[ -]?back|backless|car|harness(?:ed)?) booster(?: seat)?,
    booster(?: seat)? for (?:the |a )?car, turbo ?booster, snug ?ride, key ?fit, extend2fit,
    graco 4ever`),
  crib: '(?<!nativity )cribs?',
};

// In "crib sheets" and "crib for dolls", the words that follow name the listed item.
const ACCESSORY =
  matchAny(`sheets?, mattress(?:es)?, bedding, skirts?, blankets?, quilts?, mobiles?,
  toys?, shoes, booties, liners?, bumpers?, guards?, covers?, canop(?:y|ies), mirrors?, adapt[eo]rs?,
  protectors?, organi[sz]ers?, bags?, ponchos?, inserts?, pads?, soothers?, aquariums?, trays?,
  (?:cup ?)?holders?, sized?, compatible, attachments?, accessor(?:y|ies), buntings?, bundle ?me, footmuffs?,
  nets?, pillows?, coats?, jackets?, safe, friendly, books?, stroller frame, transition`);
const PHRASE_BREAK = matchAny('with, w, and, plus, or, including, includes, has, no, in, is, new');
const ACCESSORY_SUFFIX = matchAny(String.raw`
  (?:[ /-](?!${PHRASE_BREAK}\b)\w{1,12}){0,2}[ -]${ACCESSORY}\b(?! included),
  \s(?:and|or|&) toddler (?:bed )?${ACCESSORY}\b,
  \sfor (?:[\w"-]{1,12} ){0,3}(?:dolls?|barbies?)\b`);

// In "mobile for a crib" and "fits most Graco car seats", the words that precede name it.
const RELATION =
  matchAny(`for, fits?, on, onto, into, over, above, under, no, not, without, accepts?,
  holds?, match(?:es)?, your, (?:in|to|from) (?:the|an?|our|any), (?:attach(?:es)?|clips?) to,
  (?:compatible|works?|used?) with`);
const ACCESSORY_PREFIX = matchAny(String.raw`
  \b${RELATION}(?: (?!with\b)[\w'-]{1,12}){0,3}[ /], \b${ACCESSORY} \(, ${TOY_QUALIFIER}(?:\w{1,12} (?:and|&) )?`);

// A description mentions other products in passing, so it must present the product as the item.
const OFFER_PHRASE = matchAny(`this is, it'?s, it is, giving away, passing (?:on|along), includes?,
  including, comes with, plus`);
const OFFER_PREFIX = buildPattern`(?:^|[.!\n] ?|\b${OFFER_PHRASE} )(?:[\w'-]{1,15},? ){0,4}$`;

const TITLE_RULES = Object.entries(PRODUCT_NAMES).map(([category, productName]) => ({
  pattern: buildPattern`\b${productName}\b`,
  notPrecededBy: buildPattern`${ACCESSORY_PREFIX}$`,
  notFollowedBy: buildPattern`^${ACCESSORY_SUFFIX}`,
  notNear: /\b(?:crib|seat) (?:is )?not included\b/i,
  result: { category },
}));
const DESCRIPTION_RULES = TITLE_RULES.map((rule) => ({ ...rule, precededBy: OFFER_PREFIX }));

const TOY_LINE = matchAny(
  'dolls?, dollhouse, barbie, little people, calico critters, playmobil, lego',
);
const ACCESSORY_OR_TOY_RULES = [
  {
    pattern: buildPattern`\b(?:${ACCESSORY}|${TOY_LINE})\b`,
    notPrecededBy: /(?:\b(?:with|and)|[&+]) $/i,
  },
];

/**
 * Returns `crib` or `car_seat` when a listing offers that product, whatever its `category`, or null.
 * Accessories and toy versions do not count.
 */
export function findRestrictedCategory({ category, title, description }) {
  if (Object.keys(PRODUCT_NAMES).includes(category)) return category;

  const titleMatch = findRuleMatch(title, TITLE_RULES);
  if (titleMatch) return titleMatch.category;
  if (findRuleMatch(title, ACCESSORY_OR_TOY_RULES)) return null;
  return findRuleMatch(description, DESCRIPTION_RULES)?.category ?? null;
}
