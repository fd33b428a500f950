import sharp from 'sharp';

const SAMPLE_SIZE_PX = 48;
const MIN_DOMINANT_SHARE = 0.5;
const MAX_DARK_LEVEL = 70;
const MIN_DARK_SHARE = 0.9;

/** Exclusive upper hue in degrees of each color name. */
const HUE_NAMES = [
  [15, 'red'],
  [42, 'orange'],
  [70, 'yellow'],
  [165, 'green'],
  [190, 'teal'],
  [255, 'blue'],
  [305, 'purple'],
  [343, 'pink'],
  [360, 'red'],
];

/** Returns `hue` in degrees, and `saturation` and `value` from 0 to 1. */
function convertToHsv([red, green, blue]) {
  const maxLevel = Math.max(red, green, blue);
  const hueRadians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return {
    hue: ((hueRadians * 180) / Math.PI + 360) % 360,
    saturation: maxLevel === 0 ? 0 : 1 - Math.min(red, green, blue) / maxLevel,
    value: maxLevel / 255,
  };
}

function getColorName(pixel) {
  const { hue, saturation, value } = convertToHsv(pixel);
  if (value < 0.2) return 'black';
  if (saturation < 0.15) return value > 0.8 ? 'white' : 'gray';

  const [, hueName] = HUE_NAMES.find(([maxHue]) => hue < maxHue);
  if (hueName === 'red' && saturation < 0.45 && value > 0.7) return 'pink';
  if (hueName === 'orange' && value < 0.7) return 'brown';
  if (hueName === 'yellow' && value < 0.6) return 'green';
  if (['orange', 'yellow'].includes(hueName) && saturation < 0.38) return 'beige';
  return hueName;
}

/** The center is the middle half of the width and of the height. */
function isCenterPixel(pixelIndex) {
  return [pixelIndex % SAMPLE_SIZE_PX, Math.floor(pixelIndex / SAMPLE_SIZE_PX)].every(
    (position) => position >= SAMPLE_SIZE_PX / 4 && position < (SAMPLE_SIZE_PX * 3) / 4,
  );
}

function findDominantColorName(pixels) {
  const pixelCounts = new Map();
  for (const colorName of pixels.map(getColorName)) {
    pixelCounts.set(colorName, (pixelCounts.get(colorName) ?? 0) + 1);
  }
  const [[colorName, pixelCount]] = [...pixelCounts].sort((first, second) => second[1] - first[1]);
  return pixelCount >= pixels.length * MIN_DOMINANT_SHARE ? colorName : null;
}

/**
 * Returns `{ colorName, isDark }`. `colorName` is null unless one color fills half of the center.
 * It is also null for a dark photo, in which every item looks black.
 */
export async function analyzeColors(imageBytes) {
  const { data, info } = await sharp(imageBytes)
    // Nearest-neighbor sampling does not blend stripes into a color that the item lacks.
    .resize(SAMPLE_SIZE_PX, SAMPLE_SIZE_PX, { fit: 'fill', kernel: 'nearest' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = Array.from({ length: SAMPLE_SIZE_PX ** 2 }, (_, index) =>
    data.subarray(index * info.channels, index * info.channels + 3),
  );

  const darkPixels = pixels.filter((pixel) => Math.max(...pixel) <= MAX_DARK_LEVEL);
  const isDark = darkPixels.length >= pixels.length * MIN_DARK_SHARE;
  const centerPixels = pixels.filter((_, index) => isCenterPixel(index));
  return { colorName: isDark ? null : findDominantColorName(centerPixels), isDark };
}
