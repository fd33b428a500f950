import {
  BABY_SIZE_BOUNDS,
  getSizeMonths,
  MAX_AGE_MONTHS,
  MAX_CLOTHING_SIZE,
} from './sizeCharts.js';
import { findSizeExpressions } from './sizeSyntax.js';

/** How each scale is written in a label. `text` replaces the number. */
const SCALE_NOTATIONS = {
  newborn: { text: 'NB' },
  preemie: { text: 'Preemie' },
  months: { suffix: 'M' },
  toddler: { suffix: 'T', repeatsSuffix: true },
  extended: { suffix: 'X', repeatsSuffix: true },
  clothing: { prefix: 'Size ' },
  years: { suffix: ' yrs' },
  childShoe: { prefix: 'Shoe ', suffix: 'C' },
  youthShoe: { prefix: 'Shoe ', suffix: 'Y' },
};

const MAX_TODDLER_CLOTHING_SIZE = 5;
const MAX_LITTLE_KID_CLOTHING_SIZE = 8;
const MIN_BIG_KID_CLOTHING_SIZE = 7;
const MAX_INFANT_SHOE_SIZE = 5.5;
const MAX_CHILD_SHOE_SIZE = 13.5;
const MAX_YOUTH_SHOE_SIZE = 7.5;
const MIN_WHEEL_INCHES = 10;

function getUnitScale(unit, value, { isFootwear, isApparel, isGarment }) {
  switch (unit) {
    case 'birth':
      return 'months';
    case 'y':
      return isFootwear && value <= MAX_YOUTH_SHOE_SIZE ? 'youthShoe' : 'years';
    case 'youth':
      if (isFootwear) return value <= MAX_YOUTH_SHOE_SIZE ? 'youthShoe' : 'childShoe';
      return isApparel ? 'clothing' : null;
    case 't':
      return isFootwear && value > MAX_TODDLER_CLOTHING_SIZE ? 'childShoe' : 'toddler';
    case 'toddler':
      return getUnitScale('t', value, { isFootwear: isFootwear || (isApparel && !isGarment) });
    case 'c':
      return isApparel || isFootwear ? 'childShoe' : null;
    case 'x':
      return isApparel ? 'extended' : null;
    default:
      return unit;
  }
}

/** Returns the scale of the unitless clothes or shoe size `value`, from the other words of `text`. */
function inferApparelScale(value, text, context) {
  const isInfant = /\binfants?\b/.test(text);
  const isToddler = /\btoddlers?\b/.test(text);
  const maxShoeSize = isInfant ? MAX_INFANT_SHOE_SIZE : MAX_CHILD_SHOE_SIZE;
  const isHalfShoeSize = !Number.isInteger(value) && value <= MAX_CHILD_SHOE_SIZE;

  if (context.isFootwear || (isHalfShoeSize && !context.isGarment)) {
    const isYouth = /\b(?:youth|big kids?)\b/.test(text);
    return isYouth && value <= MAX_YOUTH_SHOE_SIZE ? 'youthShoe' : 'childShoe';
  }
  // "Infant size 12", "toddler 18" and "size 24" are months.
  const maxSize = isInfant || isToddler ? maxShoeSize : MAX_CLOTHING_SIZE;
  if (value > maxSize && BABY_SIZE_BOUNDS.includes(value)) return 'months';

  if (context.isGarment) return 'clothing';
  if (/\bbig kids?\b/.test(text) && value < MIN_BIG_KID_CLOTHING_SIZE) return 'youthShoe';
  const isShoeSize =
    isInfant ||
    /\d wide\b/.test(text) ||
    (isToddler && value > MAX_TODDLER_CLOTHING_SIZE) ||
    (/\blittle kids?\b/.test(text) && value > MAX_LITTLE_KID_CLOTHING_SIZE);
  return isShoeSize ? 'childShoe' : 'clothing';
}

/** Returns the scale of an expression without units, or null if its numbers are not sizes. */
function inferScale(expression, text, context) {
  const { startIndex, endIndex, prefix, sizes, isOpenEnded, limit } = expression;
  const isWholeText = startIndex === 0 && endIndex === text.length;
  const precedesWord = /^ ?[a-z]/.test(text.slice(endIndex));
  if (prefix === 'age') return 'years';
  // "Puzzle 3+" is an age, and "10+ books" is a count.
  if (prefix !== 'size' && (isOpenEnded || limit)) return precedesWord ? null : 'years';

  const isRange = sizes[0].startsRange;
  const isBabyRange = isRange && sizes.every(({ value }) => BABY_SIZE_BOUNDS.includes(value));
  if (!context.isApparel && !context.isFootwear) {
    const isWheelSize =
      context.category === 'bike' && !isRange && sizes[0].value >= MIN_WHEEL_INCHES;
    const isAge = prefix ? prefix === 'audience' && isRange : isWholeText && !isWheelSize;
    if (!isAge) return null;
    return isBabyRange && sizes.at(-1).value * 12 > MAX_AGE_MONTHS ? 'months' : 'years';
  }

  if (isBabyRange) return 'months';
  // "Leggings 7/8" and "Boots 9" have a size, and "Harry Potter 1-7" does not.
  const hasSizeContext = isRange ? context.category : context.isFootwear && !precedesWord;
  if (!prefix && !isWholeText && !hasSizeContext && !context.isClothesQuery) return null;
  return inferApparelScale(sizes[0].value, text, context);
}

/** Adds `scale` to each size. A bare number takes the next unit ("3-6m"), else the last ("2T-4"). */
function assignScales(expression, text, context) {
  const units = expression.sizes.map((size) => size.unit);
  // The first number decides whether a whole range of T sizes is for clothes or for shoes.
  const firstValue = expression.sizes[0].value;
  return expression.sizes.map((size, index) => {
    const unit = units.slice(index).find(Boolean) ?? units.filter(Boolean).at(-1);
    if (!unit) return { ...size, scale: inferScale(expression, text, context) };
    // The numbers in "NB/0-3" are months.
    if (!size.unit && ['newborn', 'preemie'].includes(unit)) return { ...size, scale: 'months' };

    const isToddlerUnit = unit === 't' || unit === 'toddler';
    const scale = getUnitScale(unit, isToddlerUnit ? firstValue : size.value, context);
    const isPlainSize =
      scale === 'extended' || (scale === 'toddler' && size.value > MAX_TODDLER_CLOTHING_SIZE);
    return { ...size, scale: !size.unit && isPlainSize ? 'clothing' : scale };
  });
}

function areValidSizes(sizes, { limit, isOpenEnded }) {
  const [{ scale, unit, value }] = sizes;
  if (scale === 'years' && value * 12 >= MAX_AGE_MONTHS) return false;
  if (unit === 'birth' && sizes.length === 1 && !limit && !isOpenEnded) return false;
  if (sizes.slice(1).some((size) => size.unit === 'birth')) return false;
  return sizes.every((size) => size.scale && getSizeMonths(size));
}

function formatSizes(sizes) {
  const parts = sizes.map(({ scale, value }, index) => {
    const { text, suffix = '', repeatsSuffix } = SCALE_NOTATIONS[scale];
    const sharesNextSuffix = !repeatsSuffix && sizes[index + 1]?.scale === scale;
    return text ?? `${value}${sharesNextSuffix ? '' : suffix}`;
  });
  const label = (SCALE_NOTATIONS[sizes[0].scale].prefix ?? '') + parts.join('–');
  return label.replace(/^1 yrs/, '1 yr');
}

/** Returns where `size` begins as a lower bound: "18M+" begins at 18 months, although 18M is 12–18. */
function getLowerBoundMonths(size) {
  return size.scale === 'months' ? Math.floor(size.value) : getSizeMonths(size)[0];
}

/**
 * Returns `[min, max)` in months for the size at `index`. Months in a range are exact ages, except
 * next to a toddler size: "24M/2T" names two garment sizes.
 */
function getEndpointMonths(size, index, sizes) {
  const isInRange = size.startsRange || sizes[index - 1]?.startsRange;
  const isExactAge = size.scale === 'months' && isInRange && sizes[index + 1]?.scale !== 'toddler';
  if (!isExactAge) return getSizeMonths(size);
  return [Math.floor(size.value), Math.ceil(size.value)];
}

function describeSizes(sizes, { limit, isOpenEnded }) {
  const bounds = sizes.flatMap(getEndpointMonths);
  const maxAgeMonths = Math.max(...bounds);
  const [firstSize, lastSize] = [sizes[0], sizes.at(-1)];
  const isSingleSize = firstSize.scale === lastSize.scale && firstSize.value === lastSize.value;
  const label = formatSizes(isSingleSize ? [firstSize] : [firstSize, lastSize]);

  if (isOpenEnded || (limit === 'from' && sizes.length === 1)) {
    return {
      label: formatSizes([firstSize]).replace(/( yrs?)?$/, '+$1'),
      minAgeMonths: getLowerBoundMonths(firstSize),
      maxAgeMonths: MAX_AGE_MONTHS,
    };
  }
  if (limit === 'upTo') return { label: `Up to ${label}`, minAgeMonths: 0, maxAgeMonths };
  if (limit === 'under') {
    return {
      label: `Under ${label}`,
      minAgeMonths: 0,
      maxAgeMonths: getLowerBoundMonths(firstSize),
    };
  }
  return { label, minAgeMonths: Math.min(...bounds), maxAgeMonths };
}

/** Returns the numeric and newborn sizes in `normalizedText`, as described at `findSizeMentions`. */
export function findNumericSizes(normalizedText, context) {
  return findSizeExpressions(normalizedText).flatMap((expression) => {
    const sizes = assignScales(expression, normalizedText, context);
    if (!areValidSizes(sizes, expression)) return [];

    const { startIndex, endIndex } = expression;
    const description = describeSizes(sizes, expression);
    if (description.minAgeMonths >= description.maxAgeMonths) return [];
    return { startIndex, endIndex, scale: sizes.at(-1).scale, ...description };
  });
}
