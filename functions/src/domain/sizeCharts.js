/** Age 18, the exclusive upper bound of every interval. */
export const MAX_AGE_MONTHS = 216;

export const MAX_CLOTHING_SIZE = 20;

/** A baby size names the upper end of its interval: 18M fits from 12 to 18 months. */
export const BABY_SIZE_BOUNDS = [0, 3, 6, 9, 12, 18, 24, 36];

/** `[min, max)` in months. Brands disagree by about one size, so adjacent sizes overlap. */
export const LETTER_SIZE_MONTHS = {
  XS: [48, 84],
  S: [72, 108],
  M: [96, 156],
  L: [120, 180],
  XL: [168, 216],
};

/** `[min, max)` in months by whole US shoe size, on the child (C) and youth (Y) scales. */
const SHOE_SIZE_MONTHS = {
  childShoe: {
    0: [0, 3],
    1: [0, 3],
    2: [3, 6],
    3: [6, 9],
    4: [9, 12],
    5: [12, 18],
    6: [18, 24],
    7: [21, 30],
    8: [24, 36],
    9: [30, 42],
    10: [36, 48],
    11: [48, 60],
    12: [60, 72],
    13: [66, 84],
  },
  youthShoe: {
    1: [72, 96],
    2: [84, 108],
    3: [96, 120],
    4: [108, 132],
    5: [120, 144],
    6: [132, 156],
    7: [144, 168],
  },
};

function getBabySizeMonths(monthCount) {
  const upperIndex = BABY_SIZE_BOUNDS.findIndex((bound) => bound > 0 && bound >= monthCount);
  if (upperIndex !== -1) return BABY_SIZE_BOUNDS.slice(upperIndex - 1, upperIndex + 1);
  const maxMonths = Math.ceil(monthCount);
  return maxMonths <= MAX_AGE_MONTHS ? [maxMonths - 12, maxMonths] : null;
}

/** A year of age lasts until the next birthday. Values from 18 to `maxYearCount` count as 17. */
function getYearMonths(yearCount, maxYearCount) {
  if (yearCount > maxYearCount) return null;
  const clampedYearCount = Math.min(yearCount, MAX_AGE_MONTHS / 12 - 1);
  return [Math.floor(clampedYearCount * 12), (Math.floor(clampedYearCount) + 1) * 12];
}

/** Returns `[min, max)` in months for one size, or null if `scale` has no such `value`. */
export function getSizeMonths({ scale, value }) {
  switch (scale) {
    case 'newborn':
    case 'preemie':
      return [0, 1];
    case 'months':
      return getBabySizeMonths(value);
    case 'toddler':
      return value >= 1 ? getYearMonths(value, 7) : null;
    case 'extended':
      return value >= 6 ? getYearMonths(value, 7) : null;
    case 'clothing':
      return value >= 1 ? getYearMonths(value, MAX_CLOTHING_SIZE) : null;
    case 'years':
      return getYearMonths(value, 99);
    default:
      return SHOE_SIZE_MONTHS[scale][Math.floor(value)] ?? null;
  }
}
