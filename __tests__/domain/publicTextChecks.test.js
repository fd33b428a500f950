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
    ['pick up at 123 Main', '123 Main'],
    ['Porch pickup: 418 hawthorne', '418 hawthorne'],
    ['Pick it up from 1420 Williams after 5', '1420 Williams'],
    ['Pickup at 1200 Maple', '1200 Maple'],
    ['On the porch at 4521 SE Belmont', '4521 SE Belmont'],
    ['We’re at 862 Alameda', '862 Alameda'],
    ['Swing by 317 42nd anytime', '317 42nd'],
    ['Come to 418 Hawthorne', '418 Hawthorne'],
    ['It’s outside at 12 elm.', '12 elm'],
    ['Pickup at 12345 Ventura', '12345 Ventura'],
    ['Pick up at 1600 Pennsylvania', '1600 Pennsylvania'],
    ['123 Main, blue door', '123 Main'],
  ])('matches the address without a street type in %j', (text, matchedText) => {
    expect(findContactInfo(text)).toEqual({ kind: 'address', matchedText });
  });

  test.each([
    'Pick up at 5 sharp',
    'Pick up at 10 o’clock',
    'Pickup at 530 Friday',
    'pickup at 1030 ideally',
    'Pick up at 5:30 Main entrance',
    'Pickup at 4 main entrance of the library',
    'Pick up from 12 March',
    'Pick up from 900 till noon',
    'Pickup at 500 Pacific time',
    'Meet at 7 Eleven',
    'Meet at 711 parking lot',
    'We’re at 180 stuffies and counting',
    'Porch pickup: 97202 area',
    'Pickup from 1600 onwards',
    'At 3 Willow was done with it',
    'Pickup at 99 Ranch',
    'Pick up at 24 Hour Fitness',
    'The claw can pick up 120 marbles',
    'The cards come to 250 total',
    'Blocks: 120 maple, 40 pine',
    '101 Dalmatians pajamas',
  ])('finds no address in the time, store or count of %j', (text) => {
    expect(findContactInfo(text)).toBeNull();
  });

  test.each(['4 1 5 5 5 5 0 1 3 3', '4 1 5 - 5 5 5 - 0 1 3 3', '4.1.5.5.5.5.0.1.3.3'])(
    'matches the spaced-out phone number %j',
    (text) => {
      expect(findContactInfo(text)).toEqual({ kind: 'phone', matchedText: '4155550133' });
    },
  );

  test.each([
    'Shoes in 4 4 5 5 5 6 6 7 7 8',
    'Shoes 4 4.5 5 5.5 6 6.5 7',
    'Tops 3-6 3-6 3-6 6-9 6-9',
    'Number magnets 1 2 3 4 5 6 7 8 9 0',
    'The rocket counts 9-8-7-6-5-4-3-2-1-0',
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

  test.each([
    ['This is a s h i t toy', 'shit'],
    ['What an a.s.s.h.o.l.e', 'asshole'],
  ])('matches the spaced-out word in %j', (text, matchedText) => {
    expect(findObscenity(text)).toEqual({ matchedText });
  });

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
    'Comes with a S/S onesie',
    'Wall letters C A S S I E',
    'a b c d e f g h i j k l m n o p q r s t u v w x y z',
  ])('returns null for %j', (text) => {
    expect(findObscenity(text)).toBeNull();
  });
});
