import sharp from 'sharp';

import { DAY_MS } from '../../functions/src/domain/durations.js';
import { DAILY_QUOTAS } from '../../functions/src/domain/limits.js';
import { suggestFromLabel } from '../../functions/src/suggestions/labelSuggestions.js';
import { analyzeColors } from '../../functions/src/suggestions/photoColors.js';
import {
  recognizeText,
  terminateOcrWorker,
} from '../../functions/src/suggestions/recognizeText.js';
import { setUserStatus } from '../support/giveawayState.js';
import { createMember, db, expectErrorCode, guest } from '../support/serverBackend.js';

jest.mock('firebase-functions/logger');

const NO_SUGGESTION = { title: null, category: null, ageRange: null };

function renderPhoto(backgroundColor, svgContent = '') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">
    <rect width="600" height="600" fill="${backgroundColor}"/>${svgContent}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function renderTagPhoto(angleDegrees = 0) {
  return renderPhoto(
    'white',
    `<g font-family="sans-serif" font-size="48" transform="rotate(${angleDegrees} 300 300)">
      <text x="150" y="260">OshKosh</text><text x="150" y="360">SIZE 3T</text></g>`,
  );
}

function buildOcrLines(text, confidence = 95) {
  return text.split('|').map((line) => line.split(' ').map((word) => ({ text: word, confidence })));
}

afterAll(terminateOcrWorker);

describe('suggestListingDetails', () => {
  test('reads the brand and size, but not the color, of a white clothing tag', async () => {
    const giver = await createMember();
    const photoUrl = await giver.uploadPhoto(await renderTagPhoto());

    expect(await giver.callFunction('suggestListingDetails', { photoUrl })).toEqual({
      title: 'OshKosh clothes',
      category: 'clothes',
      ageRange: '3T',
      colorName: null,
      isDark: false,
    });
  });

  test('returns only the color of a photo without text', async () => {
    const giver = await createMember();
    const photoUrl = await giver.uploadPhoto(await renderPhoto('#2a62c9'));

    expect(await giver.callFunction('suggestListingDetails', { photoUrl })).toEqual({
      ...NO_SUGGESTION,
      colorName: 'blue',
      isDark: false,
    });
  });

  test("refuses another member's photo", async () => {
    const [giver, neighbor] = await Promise.all([createMember(), createMember()]);
    const photoUrl = await giver.uploadPhoto();

    await expectErrorCode(
      neighbor.callFunction('suggestListingDetails', { photoUrl }),
      'photo-not-found',
    );
  });

  test('refuses a photoUrl that is not a media path', async () => {
    const giver = await createMember();

    await expectErrorCode(
      giver.callFunction('suggestListingDetails', { photoUrl: 'photo.jpg' }),
      'invalid-payload',
    );
  });

  test('refuses a guest', async () => {
    const photoUrl = await (await createMember()).uploadPhoto();

    await expectErrorCode(
      guest.callFunction('suggestListingDetails', { photoUrl }),
      'sign-in-required',
    );
  });

  test('refuses a suspended member', async () => {
    const giver = await createMember();
    const photoUrl = await giver.uploadPhoto();
    await setUserStatus(giver, 'suspended');

    await expectErrorCode(
      giver.callFunction('suggestListingDetails', { photoUrl }),
      'account-suspended',
    );
  });

  test('refuses a call past the daily quota', async () => {
    const giver = await createMember();
    const photoUrl = await giver.uploadPhoto();
    await db
      .doc(`rateLimits/suggestions_${giver.id}`)
      .set({ count: DAILY_QUOTAS.suggestions, expiresAt: new Date(Date.now() + DAY_MS) });

    await expectErrorCode(
      giver.callFunction('suggestListingDetails', { photoUrl }),
      'quota-exceeded',
    );
  });
});

test('recognizeText recovers after a timeout', async () => {
  const imageBytes = await renderTagPhoto();

  expect(await recognizeText(imageBytes, 1)).toEqual([]);
  expect((await recognizeText(imageBytes))[0][0].text).toBe('OshKosh');
});

test('recognizeText reads a tilted label', async () => {
  const lines = await recognizeText(await renderTagPhoto(14));

  expect(suggestFromLabel(lines)).toMatchObject({ title: 'OshKosh clothes', ageRange: '3T' });
});

describe('suggestFromLabel', () => {
  test.each([
    ['GRACO|SnugRide 35|4-35 lb', 'Graco SnugRide car seat', 'car_seat', null],
    [
      'Melissa & Doug|Wooden Puzzle|24 pieces|Ages 3+',
      'Melissa & Doug wooden puzzle',
      'toys',
      '3+ yrs',
    ],
    ['LEGO|Ages 6-12|Not for children under 3 years', 'LEGO toy', 'toys', '6–12 yrs'],
    ['GOODNIGHT|MOON', 'Goodnight Moon', 'books', null],
    ['Stride Rite|sneakers|2Y', 'Stride Rite sneakers', 'clothes', 'Shoe 2Y'],
    ['Stride Rite', 'Stride Rite shoes', 'clothes', null],
    ['OLD NAVY|M (7/8)', 'Old Navy clothes', 'clothes', 'Size 7–8'],
    ['4T|Made in Peru', null, 'clothes', '4T'],
    ['9 months|100% cotton', null, 'clothes', '9M'],
  ])('reads "%s"', (text, title, category, ageRange) => {
    expect(suggestFromLabel(buildOcrLines(text))).toEqual({ title, category, ageRange });
  });

  test.each([
    ['noise', 'ee Ss|=~ iil|7 a'],
    ['noise that resembles a size', 'wy|3t|rn'],
    ['common words', 'Top quality|Car wash|Ball'],
    ['a date', 'March 12-18|Made in Ohio'],
    ['a warning', 'This bag is not a toy|Keep away from cribs'],
    ['a brand of several categories', 'GRACO'],
  ])('suggests nothing from %s', (_, text) => {
    expect(suggestFromLabel(buildOcrLines(text))).toEqual(NO_SUGGESTION);
  });

  test('ignores short words of low confidence', () => {
    expect(suggestFromLabel(buildOcrLines('hat|2T', 60))).toEqual(NO_SUGGESTION);
  });

  test('suggests no size from a size chart', () => {
    expect(suggestFromLabel(buildOcrLines('Gymboree|2T|3T|4T')).ageRange).toBeNull();
  });

  test('keeps a name and address on the label out of the title', () => {
    const lines = buildOcrLines('Emma Wilson 12 Elm Street raincoat');

    expect(suggestFromLabel(lines).title).toBe('Raincoat');
  });
});

describe('analyzeColors', () => {
  test.each([
    ['#c62828', 'red'],
    ['#f08a24', 'orange'],
    ['#f5d327', 'yellow'],
    ['#3c8d40', 'green'],
    ['#1b2a5c', 'blue'],
    ['#7b3fb0', 'purple'],
    ['#f7b2c4', 'pink'],
    ['#7a4a24', 'brown'],
    ['#8c8c90', 'gray'],
    ['#151515', 'black'],
  ])('names a centered %s item %s', async (color, colorName) => {
    const photo = await renderPhoto('white', `<circle cx="300" cy="300" r="150" fill="${color}"/>`);

    expect(await analyzeColors(photo)).toEqual({ colorName, isDark: false });
  });

  test('names no color when none fills half of the center', async () => {
    const photo = await renderPhoto(
      'yellow',
      '<rect width="250" height="600" fill="red"/><rect x="350" width="250" height="600" fill="blue"/>',
    );

    expect((await analyzeColors(photo)).colorName).toBeNull();
  });

  test('reports an underexposed photo as dark instead of black', async () => {
    expect(await analyzeColors(await renderPhoto('#201a18'))).toEqual({
      colorName: null,
      isDark: true,
    });
  });
});
