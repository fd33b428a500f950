import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { getEmojiSvg } from '../../scripts/emojiSvg.mjs';

const PHOTO_SIZE_PX = 900;
const SUBJECT_SIZE_PX = 500;
const CLOSE_UP_SIZE_PX = 640;

const BACKGROUND_COLORS = {
  peach: '#FFE8D2',
  blue: '#DCEBFF',
  pink: '#FFE0EA',
  green: '#DDF4E6',
  yellow: '#FFF2C9',
  lavender: '#E9E1FF',
};

const FLOOR_SHADOW_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE_PX}" height="${PHOTO_SIZE_PX}">
    <radialGradient id="shadow">
      <stop stop-color="#1F1845" stop-opacity=".16"/>
      <stop offset="1" stop-color="#1F1845" stop-opacity="0"/>
    </radialGradient>
    <ellipse cx="50%" cy="76%" rx="27%" ry="4.5%" fill="url(#shadow)"/>
  </svg>`;

const pngPromisesBySvg = new Map();

function readDrawing(drawingName) {
  return readFileSync(path.join(import.meta.dirname, 'drawings', `${drawingName}.svg`), 'utf8');
}

function getDrawingSvg(drawingName, sizePx) {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
      ${readDrawing('sharedDefinitions')}${readDrawing(drawingName)}
    </svg>`;
}

/** Memoized, because SVG filters are slow and several photos share a subject. */
function rasterizeSvg(svg) {
  if (!pngPromisesBySvg.has(svg)) {
    pngPromisesBySvg.set(svg, sharp(Buffer.from(svg)).png({ compressionLevel: 0 }).toBuffer());
  }
  return pngPromisesBySvg.get(svg);
}

/** Returns a square JPEG of a Fluent `emoji` or of a `drawing`, centered on `background`. */
export async function renderPhoto({
  emoji,
  drawing,
  background,
  hueDegrees = 0,
  isMirrored = false,
  isCloseUp = false,
}) {
  const sizePx = isCloseUp ? CLOSE_UP_SIZE_PX : SUBJECT_SIZE_PX;
  const svg = emoji ? getEmojiSvg(emoji, sizePx) : getDrawingSvg(drawing, sizePx);
  const subject = await sharp(await rasterizeSvg(svg))
    .flop(isMirrored)
    .modulate({ hue: hueDegrees })
    .png({ compressionLevel: 0 })
    .toBuffer();

  return sharp(Buffer.from(FLOOR_SHADOW_SVG))
    .flatten({ background: BACKGROUND_COLORS[background] })
    .composite([{ input: subject }])
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
