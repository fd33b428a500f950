import Color from 'color';

import { DARK_THEME, LIGHT_THEME, PASTEL_COLORS, TONES } from '../../constants/theme';

const MIN_CONTRAST_RATIO = 4.5;
const PAGE_BACKGROUNDS = ['background', 'surface'];
const TOKENS_WITHOUT_TEXT = ['border', 'headerControlBorder', 'transparent', 'controlBorder'];

function buildPairs(foreground, backgrounds) {
  return backgrounds.map((background) => ({ foreground, layers: [background].flat() }));
}

/** `layers` holds token names or color values, bottom first. */
const TEXT_PAIRS = [
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    ...buildPairs(foreground, [background, ...PAGE_BACKGROUNDS]),
    // The message of a `Banner` that has a title.
    ...buildPairs('text', [background]),
  ]),
  ...buildPairs('onSelectedSegment', ['selectedSegment']),
  // A toast inverts the page's colors.
  ...buildPairs('background', ['text']),
  ...buildPairs('onPastel', PASTEL_COLORS),
  ...buildPairs('onPrimary', [
    'primary',
    'badge',
    'photoViewer',
    'headerStart',
    'headerEnd',
    ['headerStart', 'headerDecoration'],
    ['headerStart', 'headerDecoration', 'headerControl'],
    ['headerStart', 'headerDecoration', 'headerInset'],
    // A white photo is the worst case under the backdrop.
    ['white', 'backdrop'],
  ]),
];

function computeContrastRatio(colors, { foreground, layers }) {
  const background = layers
    .map((layer) => Color(colors[layer] ?? layer))
    .reduce((lower, upper) => lower.mix(upper.alpha(1), upper.alpha()));
  return Color(colors[foreground]).contrast(background);
}

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('every text pair has a contrast of at least 4.5:1 in the %s theme', (_, { colors }) => {
  const failingPairs = TEXT_PAIRS.filter(
    (pair) => computeContrastRatio(colors, pair) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});

test('the text pairs include every color token that is drawn as or behind text', () => {
  const pairedTokens = TEXT_PAIRS.flatMap(({ foreground, layers }) => [foreground, ...layers]);

  const otherTokens = Object.keys(LIGHT_THEME.colors).filter(
    (name) => !pairedTokens.includes(name),
  );

  expect(otherTokens).toEqual(TOKENS_WITHOUT_TEXT);
});
