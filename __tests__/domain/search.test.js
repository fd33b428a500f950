import { getListingAgeInterval } from '../../functions/src/domain/ageRange.js';
import {
  buildSearchTerms,
  matchesSearchCriteria,
  MAX_SEARCH_TERM_COUNT,
  parseSearchCriteria,
} from '../../functions/src/domain/search.js';

function matchesListing(filters, overrides) {
  const listing = { description: '', category: 'other', ageRange: 'Any age', ...overrides };
  const item = {
    ...listing,
    ...getListingAgeInterval(listing),
    searchTerms: buildSearchTerms(listing),
  };
  return matchesSearchCriteria(item, parseSearchCriteria(filters));
}

function getPermutations(words) {
  if (words.length === 1) return [words];
  return words.flatMap((word) =>
    getPermutations(words.filter((otherWord) => otherWord !== word)).map((rest) => [word, ...rest]),
  );
}

describe('word order', () => {
  const CASES = [
    [['girls', '3t', 'dress'], 'Summer dresses', '3T'],
    [['girls', 'dress'], 'Summer dresses', '3T'],
    [['girls', '3t'], 'Summer dresses', '3T'],
    [['little girl', 'dress', '6'], 'Summer dresses', '6X'],
    [['toddler', 'boots'], 'Rain boots', '3–4 yrs'],
    [['toddler', 'boy', 'boots', 'size 8'], 'Rain boots', '8C'],
    [['infant', 'girl', 'clothes', '0-3'], 'Bodysuits', 'NB'],
    [['boys', 'large', 'jacket'], 'Winter coat', '10/12'],
    [['youth', 'cleats', '2'], 'Soccer cleats', '2Y'],
    [['gender neutral', 'hoodie', 'M (8)'], 'Sweatshirt', 'Size 8'],
  ];

  function buildQueries(words) {
    return getPermutations(words).map((permutation) => permutation.join(' '));
  }

  test.each(CASES)('every permutation of %j has the same criteria', (words) => {
    const queries = buildQueries(words);
    const expectedCriteria = parseSearchCriteria({ query: queries[0] });

    for (const query of queries) {
      expect({ query, ...parseSearchCriteria({ query }) }).toEqual({ query, ...expectedCriteria });
    }
  });

  test.each(CASES)('every permutation of %j finds "%s"', (words, title, ageRange) => {
    const unmatchedQueries = buildQueries(words).filter(
      (query) => !matchesListing({ query }, { title, ageRange, category: 'clothes' }),
    );

    expect(unmatchedQueries).toEqual([]);
  });
});

describe('words', () => {
  test.each([
    ['  WINTER   Coat ', 'Warm winter coat'],
    ['beaba', 'Béaba steamer'],
    ['babybjörn', 'Baby Bjorn bouncer'],
    ['dresses', 'Party dress'],
    ['puppy', 'Two puppies'],
    ['beanies', 'Wool beanie'],
    ['carters', 'Carter’s romper'],
    ['lego', 'LEGO® castle'],
    ['prams', 'Light stroller'],
    ['stroller', 'Vintage pram'],
    ['carseat', 'Infant car seat'],
    ['car-seats', 'Carseat'],
    ['onesie', 'Five bodysuits'],
    ['pack and play', "Pack 'n Play"],
    ['playpen', 'Pack & Play'],
    ['rain jacket', 'Yellow raincoat'],
    ['chair', 'High chair'],
    ['shoes', 'Summer sandals'],
    ['shoes', 'Stride Rite size 8'],
    ['shoes', 'Pink Nikes'],
    ['footwear', 'Mary Janes'],
    ['anyone have a double stroller near me?', 'Double stroller'],
    ['childrens books', 'Picture books'],
    ['big kid bike', 'Red bicycle'],
    ['looking for a kids bike', 'Red bicycle'],
    ['КОЛЯСКА', 'Детская коляска'],
    ['عربة', 'عربة أطفال'],
    ['खिलौना', 'लकड़ी का खिलौना'],
    ['유모차', '접이식 유모차'],
    ['婴儿车', '九成新婴儿车一辆'],
    ['ベビーカー', '軽量ベビーカーです'],
    ['constructor', 'Constructor kit'],
  ])('"%s" finds "%s"', (query, title) => {
    expect(matchesListing({ query }, { title })).toBe(true);
  });

  test.each([
    ['red coat', 'Blue coat'],
    ['car', 'Cardigan'],
    ['car seat', 'Ride-on car with seat'],
    ['sandals', 'School shoes'],
    ['shoes', 'Skechers backpack'],
    ['girls', 'Red bicycle'],
    ['коляска', 'Детская кроватка'],
    ['婴儿车', '婴儿床'],
  ])('"%s" does not find "%s"', (query, title) => {
    expect(matchesListing({ query }, { title })).toBe(false);
  });

  test('a word of the description is searchable', () => {
    const listing = { title: 'Puzzle', description: 'Shows a tractor.' };

    expect(matchesListing({ query: 'tractors' }, listing)).toBe(true);
  });

  test('the category name is searchable', () => {
    const listing = { title: 'Graco SnugRide', category: 'car_seat' };

    expect(matchesListing({ query: 'carseats' }, listing)).toBe(true);
  });

  test.each([undefined, null, '', '?!*(', '🧸', 'the and for'])(
    'query %p adds no filter',
    (query) => {
      expect(parseSearchCriteria({ query })).toEqual({
        terms: [],
        category: null,
        minAgeMonths: 0,
        maxAgeMonths: 216,
      });
    },
  );

  test('a specific term precedes a frequent one', () => {
    expect(parseSearchCriteria({ query: 'yellow winter hat' }).terms[0]).toBe('hat');
  });

  test('word order and repetition do not change the criteria', () => {
    expect(parseSearchCriteria({ query: 'wool coat jacket' })).toEqual(
      parseSearchCriteria({ query: 'coat wool' }),
    );
  });

  test('a long description is truncated after the title terms', () => {
    const description = Array.from({ length: 250 }, (_, index) => index).join(' ');

    const terms = buildSearchTerms({ title: 'Abacus', description, category: 'toys' });

    expect(terms).toHaveLength(MAX_SEARCH_TERM_COUNT);
    expect(terms[0]).toBe(parseSearchCriteria({ query: 'abacus' }).terms[0]);
  });
});

describe('sizes and filters', () => {
  test.each([
    ['2t coats', 'Winter coat', '2T', true],
    ['2t coats', 'Winter coat', '3T', false],
    ['coat size 5', 'Winter coat', '4–6 yrs', true],
    ['0-3 onesies', 'Onesies', 'NB', true],
    ['18 months', 'Overalls', '12–18M', true],
    ['youth medium jacket', 'Jacket', '10/12', true],
    ['large clothes bundle', 'Large bundle', '2T', true],
    ['sleep sack medium', 'Medium sleep sack', '6–12M', true],
    ['h&m dress', 'H&M dress', '2T', true],
    ['size 8 boots', 'Rain boots', '8C', true],
    ['2y shoes', 'Sneakers', '2Y', true],
    ['2y shoes', 'Sneakers', '8C', false],
  ])('"%s" against "%s" in %s is %p', (query, title, ageRange, isMatch) => {
    expect(matchesListing({ query }, { title, ageRange, category: 'clothes' })).toBe(isMatch);
  });

  test.each([
    ['size 4 diapers', '4'],
    ['16" bike', '16'],
    ['sleep sack 1.0 tog', '1'],
    ['3/4 sleeve shirt', '3'],
    ['harry potter 1-7', '7'],
  ])('the number in "%s" stays a term', (query, term) => {
    expect(parseSearchCriteria({ query })).toMatchObject({
      terms: expect.arrayContaining([term]),
      minAgeMonths: 0,
      maxAgeMonths: 216,
    });
  });

  test('the category filter excludes other categories', () => {
    const listing = { title: 'Dinosaur facts', category: 'books' };

    expect(matchesListing({ query: 'dinosaur', category: 'toys' }, listing)).toBe(false);
  });

  test.each([
    ['2T', false],
    ['Size 8', false],
    ['Any age', true],
  ])('a query size and a different age filter against %s is %p', (ageRange, isMatch) => {
    const listing = { title: 'Scarf', category: 'clothes', ageRange };

    expect(matchesListing({ query: '2T', ageRange: '7–9 yrs' }, listing)).toBe(isMatch);
  });
});
