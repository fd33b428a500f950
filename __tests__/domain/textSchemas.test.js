import * as fc from 'fast-check';

import { normalizeUserText } from '../../functions/src/domain/textNormalization.js';
import { createPublicTextSchema } from '../../functions/src/domain/publicTextSchema.js';
import { createTextSchema } from '../../functions/src/domain/textSchemas.js';

describe('normalizeUserText', () => {
  test.each([
    ['extra spaces', ' \tRain\u00a0  boots ', 'Rain boots'],
    ['line breaks', 'Rain\r\nboots\u2028size 5', 'Rain boots size 5'],
    ['invisible characters', '\ufeffRa\u200bi\u200dn \u202eboo\u00adts\u0000', 'Rain boots'],
    ['full-width forms', 'Ｓｉｚｅ\u3000３Ｔ！', 'Size 3T!'],
    ['curly quotes', 'Carter’s “bear” hat', 'Carter\'s "bear" hat'],
    ['decomposed accents', 'Zoe\u0308', 'Zoë'],
    ['an unpaired surrogate', 'Hat \ud83d', 'Hat'],
    ['text with no visible character', '\u3164\u200d\ufe0f', ''],
    ['a long run of combining marks', `x${'\u0316'.repeat(50)}`, `x${'\u0316'.repeat(8)}`],
  ])('normalizes %s', (_description, text, expectedText) => {
    expect(normalizeUserText(text)).toBe(expectedText);
  });

  test.each([
    ['a joined emoji', '👩\u200d👩\u200d👧'],
    ['emoji modifiers', '❤\ufe0f 👍🏽 1\ufe0f\u20e3'],
    ['Persian with a non-joiner', 'بچه\u200cها'],
    ['Hindi', 'अनुष्का'],
    ['Chinese punctuation', '九成新，免费！'],
    ['fractions and signs', 'LEGO™ size 5½'],
  ])('preserves %s', (_description, text) => {
    expect(normalizeUserText(text)).toBe(text);
  });

  test('keeps at most one blank line in multiline text', () => {
    expect(normalizeUserText('One \r\n two\n \n\n\nthree\n', { isMultiline: true })).toBe(
      'One\ntwo\n\nthree',
    );
  });

  // The app parses a form, and the server parses the result again.
  test('is idempotent', () => {
    const unit = fc.constantFrom(...'aＡ！’ \n\r\u200b\u200c\u200d\u0301\u0323\ufe0f新👧ب');

    fc.assert(
      fc.property(fc.string({ unit }), fc.boolean(), (text, isMultiline) => {
        const normalizedText = normalizeUserText(text, { isMultiline });
        expect(normalizeUserText(normalizedText, { isMultiline })).toBe(normalizedText);
      }),
      { numRuns: 5000, seed: 1 },
    );
  });
});

describe('createTextSchema', () => {
  test.each([
    [undefined, 'Please add a title.'],
    [' \u200b ', 'Please add a title.'],
    ['ab', 'A little more, please: at least 3 characters.'],
    ['a'.repeat(61), 'That’s a bit long. Please keep it to 60 characters.'],
  ])('rejects the title %j with one message', (title, message) => {
    expect(createTextSchema('title').safeParse(title).error.issues).toMatchObject([{ message }]);
  });

  test('measures length after normalization', () => {
    expect(createTextSchema('title').parse(`  ${'a'.repeat(60)}\n`)).toHaveLength(60);
  });

  test.each([null, undefined])('parses %s as empty optional text', (value) => {
    expect(createTextSchema('description').parse(value)).toBe('');
  });

  test.each([61, 100_000])('runs no check on a title of %i characters', (length) => {
    const findMatch = jest.fn();

    createTextSchema('title', { checks: [{ findMatch }] }).safeParse('a'.repeat(length));

    expect(findMatch).not.toHaveBeenCalled();
  });
});

describe('createPublicTextSchema', () => {
  test.each([
    [
      'Call 415-555-0133',
      'Share phone numbers only in your private chat. Please remove “415-555-0133”.',
    ],
    ['Shitty zipper', 'Let’s keep it friendly. Please remove “Shitty”.'],
  ])('quotes the match in %j', (text, message) => {
    expect(createPublicTextSchema('title').safeParse(text).error.issues).toMatchObject([
      { message },
    ]);
  });
});
