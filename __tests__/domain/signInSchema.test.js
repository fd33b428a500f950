import { emailSchema, signInCodeSchema } from '../../functions/src/domain/signInSchema.js';

test.each([
  [' Name@Example.com ', 'name@example.com'],
  ['\u202Aname@example.com\u202C\n', 'name@example.com'],
  ['o’neil@example.com', "o'neil@example.com"],
  ['name＠example.com', 'name@example.com'],
  ["o'neil+kids@mail.example.org", "o'neil+kids@mail.example.org"],
])('emailSchema normalizes %j to %j', (input, expectedEmail) => {
  expect(emailSchema.parse(input)).toBe(expectedEmail);
});

test.each([
  '',
  'name',
  'name@example',
  'first@example.com, second@example.com',
  'name@example.com\nBcc: other@example.com',
  `${'a'.repeat(250)}@example.com`,
  null,
])('emailSchema rejects %j', (input) => {
  expect(emailSchema.safeParse(input).error.issues[0].message).toMatch(/^Enter an email/);
});

test.each(['01234567', ' 0123 4567\n', '0123-4567', '0123\u00A04567', '０１２３４５６７'])(
  'signInCodeSchema normalizes %j',
  (input) => {
    expect(signInCodeSchema.parse(input)).toBe('01234567');
  },
);

test.each(['', '1234567', '123456789', '1234567a', 12345678])(
  'signInCodeSchema rejects %j',
  (input) => {
    expect(signInCodeSchema.safeParse(input).error.issues[0].message).toMatch(/8-digit code/);
  },
);
