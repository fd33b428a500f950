import { redactPrivateDetails } from '@porchling/functions/domain/redaction';

const THREAD = {
  pickupSpot: '1420 SE Peña Street, Apt 4',
  pickupNote: 'Yellow house (back porch). The gate code is 7731.',
};

test.each([
  ['Come to 1420 SE Peña Street, Apt 4 now', 'Come to [pickup spot removed] now'],
  ['come to 1420 se pena street apt. 4', 'come to [pickup spot removed]'],
  ['It is 1420 SE Pena St, bring cash', 'It is [address removed], bring cash'],
  ['Look for 1420 and type 7731', 'Look for [pickup spot removed] and type [pickup spot removed]'],
  ['the YELLOW HOUSE, back porch', 'the [pickup spot removed]'],
  ['Try 5 0 3 5 5 5 0 1 4 2 now', 'Try [phone number removed] now'],
  ['Pay me: sam@example.com', 'Pay me: [email removed]'],
  ['Text 503-555-0142 or 503-555-0143', 'Text [phone number removed] or [phone number removed]'],
])('%j is redacted to %j', (text, expectedText) => {
  expect(redactPrivateDetails(text, THREAD)).toBe(expectedText);
});

test('a pickup spot that is not a street address is redacted', () => {
  const thread = { pickupSpot: 'Rosewood Library (east door)', pickupNote: null };

  expect(redactPrivateDetails('At Rosewood Library, east door!', thread)).toBe(
    'At [pickup spot removed]!',
  );
});

test('a pickup note with the words of the placeholder does not redact the placeholder', () => {
  const thread = { pickupSpot: '12 Elm St', pickupNote: 'Pickup spot. By the gate.' };

  expect(redactPrivateDetails('Come to 12 Elm St', thread)).toBe('Come to [pickup spot removed]');
});

test('a gate code is redacted after the pickup spot was erased', () => {
  const thread = { pickupSpot: null, pickupNote: null };

  expect(redactPrivateDetails('Bring $20 to 12 Elm St, gate code 7731', thread)).toBe(
    'Bring $20 to [address removed], gate code [number removed]',
  );
});

test('a street address is redacted without a thread', () => {
  expect(redactPrivateDetails('I live at 77 Alder Avenue.', null)).toBe(
    'I live at [address removed].',
  );
});

test('text without private details keeps its accents and punctuation', () => {
  const text = 'José said “pay $14200” — really.';

  expect(redactPrivateDetails(text, THREAD)).toBe(text);
});

test('a pickup spot without letters or digits matches nothing', () => {
  expect(redactPrivateDetails('Hello there', { pickupSpot: '(.*' })).toBe('Hello there');
});
