import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getEmojiSvg } from './emojiSvg.mjs';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../assets/illustrations');
const SIZE_PX = 384;

/** The emoji's SVG filters discard antialiasing, and downscaling restores it. */
const SUPERSAMPLING_FACTOR = 2;

const EMOJI_NAMES_BY_ILLUSTRATION = {
  'adhesive-bandage': 'adhesive-bandage',
  bell: 'bell',
  camera: 'camera',
  'cloud-with-rain': 'cloud-with-rain',
  'house-with-garden': 'house-with-garden',
  kite: 'kite',
  locked: 'locked',
  'love-letter': 'love-letter',
  'magnifying-glass': 'magnifying-glass-tilted-left',
  package: 'package',
  'party-popper': 'party-popper',
  'round-pushpin': 'round-pushpin',
  seedling: 'seedling',
  shield: 'shield',
  'speech-balloon': 'speech-balloon',
  'teddy-bear': 'teddy-bear',
  'waving-hand': 'waving-hand',
  'wrapped-gift': 'wrapped-gift',
};

async function writeIllustration([illustrationName, emojiName]) {
  const svg = getEmojiSvg(emojiName, SIZE_PX * SUPERSAMPLING_FACTOR);
  // In a single pipeline, sharp would rasterize the SVG directly at `SIZE_PX`.
  const supersampledPng = await sharp(Buffer.from(svg)).toBuffer();
  await sharp(supersampledPng)
    .resize(SIZE_PX)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${illustrationName}.png`));
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(Object.entries(EMOJI_NAMES_BY_ILLUSTRATION).map(writeIllustration));
