import * as fc from 'fast-check';

import { AGE_FILTER_OPTIONS, getAgeOptions } from '../../functions/src/domain/ageOptions.js';
import {
  findSizeMentions,
  getListingAgeInterval,
  parseAgeRange,
} from '../../functions/src/domain/ageRange.js';
import { CATEGORY_IDS } from '../../functions/src/domain/categories.js';

/** Turns `[min, max, spellings]` rows into one `[text, min, max]` row per spelling. */
function expandSpellings(rows) {
  return rows.flatMap(([min, max, spellings]) => spellings.map((text) => [text, min, max]));
}

describe('parseAgeRange', () => {
  test.each(
    expandSpellings([
      [0, 1, ['NB', 'Newborn', 'new born', 'preemie']],
      [0, 6, ['NB-6m', 'newborn to 6 months', '0-3m and 3-6m']],
      [6, 9, ['6-9m', '6 - 9 Months', '6/9 mos.', '6 to 9 mths', '6—9mo', '6m-9m', '6-9', '９Ｍ']],
      [9, 12, ['12M', '12 mo', 'twelve months', '10 months', '12-month', 'bag of 6 - 12m']],
      [18, 36, ['24M/2T']],
      [36, 48, ['3T', ' 3 t ', 'sz 3t', "3T's", 'toddler 3', '3T, 10 shirts', '3Y', '3-year-old']],
      [36, 72, ['3T-5T', '3-5T', '3T, 4T & 5T', 'sizes 3, 4 and 5', '3T + 5T']],
      [72, 84, ['6X', 'size 6x', 'Size: 6', 'size6', '6', 'girls 6']],
      [72, 96, ['6X/7', 'size 6-7']],
      [120, 156, ['10/12', 'boys’ 10-12', 'L (10/12)', 'youth 10-12']],
      [96, 156, ['YM', 'youth medium', 'kids M', 'youth (M)', 'size M', 'Medium', 'M']],
      [48, 84, ['YXS', 'youth extra small', 'girls x-small']],
      [72, 156, ['S/M', 'YS/YM']],
      [204, 216, ['size 18-20']],
      [
        96,
        108,
        ['M (8)', 'Medium (8)', 'M 8', 'm/8', '8 (M)', 'size M(8)', 'Skechers hoodie size 8'],
      ],
      [72, 84, ['S (6)', 'S (6/6X)', 'toddler size 6 dress']],
      [0, 3, ['NB/0-3', 'newborn / 0-3', 'NB-3', '0-3/NB', 'NB/0-3m']],
      [12, 18, ['toddler 18', 'infant size 18', '12 m - 18 m']],
      [96, 108, ['M8', 'Med. 8', 'M 8 boys', '8 slim', '8 husky']],
      [18, 24, ['size 24', '24']],
    ]),
  )('reads the clothing size "%s" as %i to %i months', (text, minAgeMonths, maxAgeMonths) => {
    expect(parseAgeRange(text, 'clothes')).toEqual({ minAgeMonths, maxAgeMonths });
  });

  test.each(
    expandSpellings([
      [
        24,
        36,
        [
          '8C',
          '8.5c',
          '8½ C',
          'shoe size 8',
          'toddler 8 boots',
          '8T sandals',
          'Crocs C8',
          'boots 8',
        ],
      ],
      [
        84,
        108,
        ['2Y sneakers', 'cleats 2.5Y', 'youth 2 shoes', 'Crocs J2', 'boots, big kid size 2'],
      ],
      [24, 36, ['toddler 8', 'toddler size 8', 'size 8 toddler', 'size 8.5', '8W', '8 wide']],
      [48, 60, ['little kid 11', '11 little kid']],
      [108, 132, ['big kid 4', '4 big kid']],
      [9, 12, ['infant size 4']],
      [66, 96, ['shoes 13C-1Y']],
      [6, 12, ['booties 6-12 months']],
    ]),
  )('reads the shoe size "%s" as %i to %i months', (text, minAgeMonths, maxAgeMonths) => {
    expect(parseAgeRange(text, 'clothes')).toEqual({ minAgeMonths, maxAgeMonths });
  });

  test.each(
    expandSpellings([
      [24, 36, ['2Y', '2 yo', '2 y/o', 'two years', 'age 2', '2 years old']],
      [
        24,
        60,
        [
          '2-4 years',
          'Ages 2 to 4',
          '2-4',
          'for kids 2-4',
          'two to four years',
          '48 pieces, ages 2-4',
        ],
      ],
      [
        48,
        216,
        [
          '4+',
          '4+ yrs',
          '4 years +',
          'ages 4 and up',
          '4 & older',
          'kids 4+',
          '4-99',
          'from 4 years',
        ],
      ],
      [6, 216, ['6m+', '6+ months', '6 mos. and up']],
      [18, 48, ['18 months - 3 years', '18m-3y', '1½-3']],
      [0, 48, ['up to 3 years', '3 and under', 'under 4', 'birth to 3 yrs']],
      [0, 216, ['all ages', 'ANY AGE', '0+', 'from birth']],
      [12, 48, ['Toddler']],
    ]),
  )('reads the age "%s" as %i to %i months', (text, minAgeMonths, maxAgeMonths) => {
    expect(parseAgeRange(text, 'toys')).toEqual({ minAgeMonths, maxAgeMonths });
  });

  test.each(['M (10-12)', 'YM 10/12', '10-12 (L)'])('reads "%s" without a category', (text) => {
    expect(parseAgeRange(text, null)).toEqual({ minAgeMonths: 120, maxAgeMonths: 156 });
  });

  test.each([
    ['', 'toys'],
    ['100+ pieces', 'toys'],
    ['4 C batteries', 'toys'],
    ['4x4', 'toys'],
    ['size 3 soccer ball', 'toys'],
    ['baby doll', 'toys'],
    ['30 years', 'toys'],
    ['10+ books', 'books'],
    ['volumes 1-7', 'books'],
    ['4 in 1', 'crib'],
    ['5-40 lbs', 'car_seat'],
    ['up to 12 kg', 'car_seat'],
    ['2021', 'car_seat'],
    ['14”', 'bike'],
    ['12 inch', 'bike'],
    ['16', 'bike'],
    ['size 4', 'other'],
    ['2 t-shirts', 'clothes'],
    ['3-6 pairs', 'clothes'],
    ['One size', 'clothes'],
  ])('finds no age in "%s" for %s', (text, category) => {
    expect(parseAgeRange(text, category)).toBeNull();
  });
});

describe('arbitrary size text', () => {
  const tokens =
    'size |ages |up to |under |youth |shoes |nb|m|t|y|c|x| yrs|+|-|/|, | |0|1|2|6|18|.5';
  const textArbitrary = fc.string({ unit: fc.constantFrom(...tokens.split('|')) });
  const categoryArbitrary = fc.constantFrom('clothes', 'toys', null);

  function assertForEachMention(assertMention) {
    const property = fc.property(textArbitrary, categoryArbitrary, (text, category) => {
      const { mentions } = findSizeMentions(text, { category });
      mentions.forEach((mention) => assertMention(mention, category));
    });
    fc.assert(property, { numRuns: 5000, seed: 1 });
  }

  test('every interval is non-empty and within 18 years', () => {
    assertForEachMention(({ minAgeMonths, maxAgeMonths }) => {
      expect(minAgeMonths).toBeGreaterThanOrEqual(0);
      expect(maxAgeMonths).toBeGreaterThan(minAgeMonths);
      expect(maxAgeMonths).toBeLessThanOrEqual(216);
    });
  });

  test('every suggested label parses', () => {
    assertForEachMention(({ label }, category) => {
      expect(parseAgeRange(label, category)).not.toBeNull();
    });
  });
});

describe('getListingAgeInterval', () => {
  test.each([
    ['Rain boots', 'clothes', '2Y', 84, 108],
    ['Rain coat', 'clothes', '2Y', 24, 36],
    ['Rain boots', 'clothes', '2 yrs', 24, 36],
    ['See Kai Run', 'clothes', 'Size 8', 24, 36],
    ['Ice skates', 'toys', 'Size 11', 48, 60],
    ['My new shoes', 'books', '2Y', 24, 36],
    ['Red bike', 'bike', '16 inch wheels', 0, 216],
  ])('files "%s" (%s, "%s") under %i to %i months', (title, category, ageRange, min, max) => {
    expect(getListingAgeInterval({ title, category, ageRange })).toEqual({
      minAgeMonths: min,
      maxAgeMonths: max,
    });
  });
});

describe('age options', () => {
  test.each([...CATEGORY_IDS, null])('every option parses for category %s', (category) => {
    const labels = [...getAgeOptions(category), ...AGE_FILTER_OPTIONS];

    expect(labels.filter((label) => !parseAgeRange(label, category))).toEqual([]);
  });

  test('the filter options cover every age exactly once', () => {
    const intervals = AGE_FILTER_OPTIONS.map((label) => parseAgeRange(label, null));

    expect([0, ...intervals.map((interval) => interval.maxAgeMonths)]).toEqual([
      ...intervals.map((interval) => interval.minAgeMonths),
      216,
    ]);
  });
});
