import { findPriceMention } from '../../functions/src/domain/priceCheck.js';
import { findScamSignal } from '../../functions/src/domain/scamCheck.js';

describe('findPriceMention', () => {
  test.each([
    ['Rain boots, $7.50 a pair', '$7.50'],
    ['Rain boots 8 €', '8 €'],
    ['Rain boots ＄１２', '$12'],
    ['Rain boots 💲4', '💲4'],
    ['Only twenty-five dollars', 'twenty-five dollars'],
    ['30bucks', '30bucks'],
    ['Bike\nAsking: 40\nPickup only', 'Asking: 40'],
    ['Yours for 20!', 'Yours for 20'],
    ['Hats 10/each', '10/each'],
    ['20 and it’s yours', "20 and it's yours"],
    ['35 firm', '35 firm'],
    ['Bibs, 2.50 each', '2.50 each'],
    ['I would take 30 for it', 'take 30 for it'],
    ['Only 5 bux', '5 bux'],
    ['Hats, 5 each or 3 for 10', '5 each or 3 for 10'],
    ['FS: double stroller', 'FS:'],
    ['40obo', '40obo'],
    ['Open to offers', 'Open to offers'],
    ['PM for pricing', 'PM for pricing'],
    ['Must SELL today', 'SELL'],
    ['Must s\u200bell today', 'sell'],
    ['Must s e l l today', 'sell'],
    ['I s e l l these', 'sell'],
    ['Will T.R.A.D.E.', 'TRADE'],
    ['f-o-r s-a-l-e', 'forsale'],
    ['10 d o l l a r s', '10 dollars'],
    ['Fair trade cotton', 'trade'],
    ['Trading for formula', 'Trading'],
    ['Looking to swap', 'Looking to swap'],
    ['Free in exchange for coffee', 'in exchange for'],
    ['Cash on pickup', 'Cash on pickup'],
    ['PayPal is fine', 'PayPal'],
    ['There is a delivery fee', 'delivery fee'],
    ['2 Dollar Tree bins, 3 dollars', '3 dollars'],
  ])('matches %j as %j', (text, matchedText) => {
    expect(findPriceMention(text)).toEqual({ matchedText });
  });

  test.each([
    'Fisher–Price 2019, works',
    'Best-selling picture book',
    'Batteries sold separately',
    'Please don’t resell',
    'Not for sale, just free',
    'Asking for 1 thing: be on time',
    'Worth 2 more kids at least',
    'Come by 5 and it’s yours',
    '3 sand dollars',
    'Size 8 Bucks jersey',
    'US 8 Euro 24',
    'Trek FS: a full suspension bike',
    'Oboe for beginners',
    '1 firm mattress',
    'Holds a charge for 2 hours',
    'You can swap it for a bassinet',
    'Pickup time negotiable',
    'Bought at a yard sale',
    'No delivery fee',
    'Name puzzle: R U S S E L L',
    'Blocks that spell R-O-B-O-T',
    'A B C mat, sizes S M L',
    '3 L.O.L. dolls, made in the U.S.A.',
    '',
  ])('returns null for %j', (text) => {
    expect(findPriceMention(text)).toBeNull();
  });
});

describe('findScamSignal', () => {
  test.each([
    ['Could you Zelle me first?', 'money'],
    ['Just v e n m o me', 'money'],
    ['It will be $5', 'money'],
    ['You only pay for the shipping', 'money'],
    ['I need a deposit to hold it', 'money'],
    ['Could you buy a gift card?', 'money'],
    ['I sent you a code, can you read it back?', 'verificationCode'],
    ['What’s the 6-digit number?', 'verificationCode'],
    ['Before I come to your door, send the verification code', 'verificationCode'],
  ])('classifies %j as %s', (text, kind) => {
    expect(findScamSignal(text)).toEqual({ kind });
  });

  test.each([
    'The gate code is 1234',
    'I’ll send you a code for the door',
    'What’s your zip code?',
    'No need to pay me, it’s free!',
    'I don’t need money for it',
    'Just pay it forward',
    'See you at 5',
  ])('returns null for %j', (text) => {
    expect(findScamSignal(text)).toBeNull();
  });
});
