import { findContactInfo } from '../../functions/src/domain/contactCheck.js';
import { findObscenity } from '../../functions/src/domain/obscenityCheck.js';

describe('findContactInfo', () => {
  test.each([
    ['email', 'JANE.DOE+toys@mail.example.com'],
    ['email', 'jane at example dot com'],
    ['email', 'jane [at] example.com'],
    ['phone', '4155550133'],
    ['phone', '415.555.0133'],
    ['phone', '(415)555-0133'],
    ['phone', '1-415-555-0133'],
    ['phone', '+44 7700 900123'],
    ['phone', '555-0133'],
    ['phone', 'four one five five five five zero one three three'],
    ['address', '12 oak st'],
    ['address', '7 Elm Court'],
    ['address', '221B Baker Street'],
    ['address', '4521 SE 33rd Ave'],
    ['address', '2201 N. Clark'],
    ['address', '10 Martin Luther King Jr Blvd'],
    ['address', '9 St. Marks Place'],
    ['address', '1234 Broadway'],
    ['address', '123 A Street'],
    ['address', 'PO Box 12'],
  ])('matches the %s %j inside a sentence', (kind, matchedText) => {
    expect(findContactInfo(`Find us: ${matchedText}, thanks!`)).toEqual({ kind, matchedText });
  });

  test.each([
    ['４１５–５５５–０１３３', '415-555-0133'],
    ['text me 5550133', '5550133'],
    ['My address is 12 Hawthorne', '12 Hawthorne'],
    ['5 Elm Street Portland', '5 Elm Street'],
    ['On the porch of 123 Oak Street', '123 Oak Street'],
  ])('matches %j as %j', (text, matchedText) => {
    expect(findContactInfo(text)).toMatchObject({ matchedText });
  });

  test.each([
    'Ride-on Jeep, 4 wheel drive.',
    'A 10 minute drive from downtown',
    '100 piece road puzzle',
    '2 green St. Patrick’s onesies',
    '6 glass Dr. Brown’s bottles',
    '2 Children’s Place, 3 Old Navy',
    '3 Fear Street paperbacks',
    'LEGO 31141 Main Street',
    'Trek 220 mountain trail bike',
    'My 3 sons outgrew it way too fast',
    'We live near Main Street',
    'ISBN 978-0-06-443017-3',
    'Serial 2034567891',
    'Sizes 110 116 122 128',
    'Puzzles (300/500/1000)',
    'Made 03/15/2021, expires 03/15/2031',
    'Manual at example.com',
    'Pickup @ 5pm',
  ])('returns null for %j', (text) => {
    expect(findContactInfo(text)).toBeNull();
  });
});

describe('findObscenity', () => {
  test.each(['Fucking', 'fuuuck', 'fuckoff', 'sh1t', 'shittt', 'bullshit', 'a$$hole', 'bitches'])(
    'matches the whole word %j',
    (word) => {
      expect(findObscenity(`🧸 Well, ${word}!`)).toEqual({ matchedText: word });
    },
  );

  test('matches a name that is used as an insult', () => {
    expect(findObscenity('Don’t be a Dick')).toEqual({ matchedText: 'Dick' });
  });

  test('matches an obscenity next to an allowed phrase', () => {
    expect(findObscenity('Moby Dick is shit')).toEqual({ matchedText: 'shit' });
  });

  test.each([
    'Hi, I’m Dick and I’d love this',
    'moby dick board book',
    'The Owl and the Pussycat',
    'Assorted bibs, some assembly',
    'Analog cuckoo clock',
    'The cockpit opens',
    'Cummerbund and tie',
    'Flame retardant pajamas',
    'Unisex, for either sex',
    'Vestido negro',
    'Model A55',
    'Pen is included',
  ])('returns null for %j', (text) => {
    expect(findObscenity(text)).toBeNull();
  });
});
