import { suggestSpelling } from '../../utils/searchSpelling';

test.each([
  ['stroler', 'stroller'],
  ['Strol', 'stroller'],
  ['2T wintr jakcet', '2t winter jacket'],
  ['basinet', 'bassinet'],
  ['gracco car seat', 'graco car seat'],
])('suggestSpelling corrects "%s" to "%s"', (query, expectedQuery) => {
  expect(suggestSpelling(query)).toBe(expectedQuery);
});

test.each(['Strollers', 'boot', 'looking for a pram', 'unicycle', '18-24 months', '積み木'])(
  'suggestSpelling returns null for "%s"',
  (query) => {
    expect(suggestSpelling(query)).toBeNull();
  },
);
