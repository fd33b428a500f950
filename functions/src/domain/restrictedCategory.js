import { TOY_QUALIFIER } from './productSafety.js';
import { buildPattern, findRuleMatch, matchAny } from './textRules.js';

const PRODUCT_NAMES = {
  car_seat:
    matchAny(`car[ -]?seats?, (?:high[ -]?back|backless|car|harness(?:ed)?) booster(?: seat)?,
    booster(?: seat)? for (?:the |a )?car, turbo ?booster, snug ?ride, key ?fit, extend2fit,
    graco 4ever`),
  crib: 'cribs?',
};

const ACCESSORY =
  matchAny(`sheets?, mattress(?:es)?, bedding, skirts?, blankets?, quilts?, mobiles?,
  toys?, shoes, booties, liners?, covers?, canop(?:y|ies), mirrors?, adapt[eo]rs?, protectors?,
  organi[sz]ers?, bags?, ponchos?, inserts?, pads?, soothers?, trays?, (?:cup ?)?holders?, sized?,
  compatible, attachments?, accessor(?:y|ies), buntings?, footmuffs?, nets?, pillows?, coats?,
  jackets?, safe, friendly, books?`);
const CONJUNCTION = matchAny(
  'with, w, and, plus, or, including, includes, has, no, without, in, is',
);
const ACCESSORY_OR_TOY_SUFFIX = buildPattern`^(?:(?:[ /-](?!${CONJUNCTION}\b)\w{1,12}){0,2}[ -]${ACCESSORY}\b| for (?:[\w"-]{1,12} ){0,3}(?:dolls?|barbies?)\b)`;
// In "mobile for a crib" and "fits most Graco car seats", the product is not the listed item.
const RELATION = String.raw`\b${matchAny(`for, fits?, to, on, onto, in(?![ -](?:1|one)\b), into, from,
  over, above, under, of, no, not, without, accepts?, holds?,
  (?:compatible|works?|used?) with`)}(?: (?!with\b)[\w'-]{1,12}){0,3}[ /]`;
const RELATION_OR_TOY_PREFIX = buildPattern`(?:${RELATION}|${TOY_QUALIFIER})$`;
// A description mentions other products in passing, so it must present the product as the item.
const OFFER_PREFIX = buildPattern`(?:^|[.!\n] ?|\b${matchAny(`this is, it'?s, it is, giving away,
  passing (?:on|along), includes?, including, comes with, plus`)} )(?:[\w'-]{1,15} ){0,4}$`;

const TITLE_RULES = Object.entries(PRODUCT_NAMES).map(([category, productName]) => ({
  pattern: buildPattern`\b${productName}\b`,
  notPrecededBy: RELATION_OR_TOY_PREFIX,
  notFollowedBy: ACCESSORY_OR_TOY_SUFFIX,
  result: { category },
}));
const DESCRIPTION_RULES = TITLE_RULES.map((rule) => ({
  ...rule,
  precededBy: OFFER_PREFIX,
  notNear: /\b(?:crib|seat) (?:is )?not included\b/i,
}));
const ACCESSORY_TITLE_RULES = [{ pattern: buildPattern`\b(?:${ACCESSORY}|doll\w{0,5}|barbie)\b` }];

/**
 * Returns `crib` or `car_seat` when a listing offers that product, whatever its `category`, or null.
 * Accessories and toy versions do not count.
 */
export function findRestrictedCategory({ category, title, description }) {
  if (Object.keys(PRODUCT_NAMES).includes(category)) return category;

  const titleMatch = findRuleMatch(title, TITLE_RULES);
  if (titleMatch) return titleMatch.category;
  if (findRuleMatch(title, ACCESSORY_TITLE_RULES)) return null;
  return findRuleMatch(description, DESCRIPTION_RULES)?.category ?? null;
}
