import { CATEGORY_IDS } from '../../functions/src/domain/categories.js';
import { getTitlePresets, suggestFromTitle } from '../../functions/src/domain/titleSuggestions.js';

describe('suggestFromTitle', () => {
  test.each([
    ['graco snugride', 'car_seat', null],
    ['3t winter coat', 'clothes', '3T'],
    ['Carters 6-9 months', 'clothes', '6–9M'],
    ['Bag of 4t things', 'clothes', '4T'],
    ['Leggings 7/8', 'clothes', 'Size 7–8'],
    ['Soccer cleats 2Y', 'clothes', 'Shoe 2Y'],
    ['Stride Rite size 8', 'clothes', 'Shoe 8C'],
    ['Nikes toddler size 8', 'clothes', 'Shoe 8C'],
    ['Nikes 2Y', 'clothes', 'Shoe 2Y'],
    ['Nike shorts size 8', 'clothes', 'Size 8'],
    ['Converse hoodie M (8)', 'clothes', 'Size 8'],
    ['Sandals, set of 2', 'clothes', null],
    ['6 toddler plates', 'feeding', null],
    ['Baby Shark pajamas size 6', 'clothes', 'Size 6'],
    ['H&M 4 shirts', 'clothes', null],
    ['Hoodie, youth large', 'clothes', 'Youth L'],
    ['48 piece puzzle 4+', 'toys', '4+ yrs'],
    ['Bike 16"', 'bike', null],
    ['4-in-1 crib', 'crib', null],
    ['Size 2 diapers', 'other', null],
    ['cat in the hat', 'books', null],
    ['IKEA Antilop', 'feeding', null],
  ])('"%s" suggests %s and %s', (title, category, ageRange) => {
    expect(suggestFromTitle(title)).toEqual({ category, ageRange });
  });

  test.each([
    ['Doll stroller', 'toys'],
    ['Doll’s crib', 'toys'],
    ['Stroller toy', 'toys'],
    ['Crib sheets', 'other'],
    ['Car seat cover', 'other'],
    ['Crib and mattress', 'crib'],
    ['Stroller with rain cover', 'stroller'],
    ['Book about bikes', 'books'],
    ['LEGO T-shirt', 'clothes'],
    ['Toy Story pajamas', 'clothes'],
    ['Toy Story booster seat', 'car_seat'],
  ])('"%s" is filed by its main noun under %s', (title, category) => {
    expect(suggestFromTitle(title).category).toBe(category);
  });

  test.each(['', 'Barely used', 'Graco', 'Kids small table', 'Elmo 1-2-3', 'Large 3 tier shelf'])(
    '"%s" suggests nothing',
    (title) => {
      expect(suggestFromTitle(title)).toEqual({ category: null, ageRange: null });
    },
  );
});

describe('getTitlePresets', () => {
  test.each(CATEGORY_IDS)('every preset for %s suggests that category', (category) => {
    const titles = [...getTitlePresets(category), ...getTitlePresets(category, 'brown')];

    const categories = titles.map((title) => suggestFromTitle(title).category);

    expect(new Set(categories)).toEqual(new Set([category]));
  });

  test('presets start with the color of the photo', () => {
    expect(getTitlePresets('bike', 'red')).toContain('Red balance bike');
  });

  test('book presets have no color', () => {
    expect(getTitlePresets('books', 'red')).toContain('Board books');
  });

  test('there are no presets without a category', () => {
    expect(getTitlePresets(null)).toEqual([]);
  });
});
