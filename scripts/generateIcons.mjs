/** Renders the brand mark for `BrandMark` and for the icons that config/baseConfig.js names. */
import { fileURLToPath } from 'node:url';

import { BRAND_MARK, LIGHT_COLORS } from '@porchling/functions/domain/brand';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = new URL('../assets/', import.meta.url);

// An Android launcher may crop everything outside a circle of 66/108 of the layer's width.
const ADAPTIVE_MARK_SCALE = 0.46;

/** `markScale` is the mark's width as a fraction of `sizePx`. */
const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.66, isOpaque: true },
  { fileName: 'adaptive-icon-background.png', sizePx: 1024, markScale: 0, isOpaque: true },
  { fileName: 'adaptive-icon-foreground.png', sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePx: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    isMonochrome: true,
  },
  { fileName: 'brand-mark.png', sizePx: 384, markScale: 1 },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 0.96, isMonochrome: true },
  { fileName: 'splash-icon.png', sizePx: 1024, markScale: 0.7 },
];

function renderBackground() {
  return `
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${LIGHT_COLORS.headerStart}" />
      <stop offset="1" stop-color="${LIGHT_COLORS.headerEnd}" />
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)" />`;
}

function renderMark({ sizePx, markScale, isMonochrome }) {
  const markSizePx = sizePx * markScale;
  const offsetPx = (sizePx - markSizePx) / 2;
  const heartColor = isMonochrome ? LIGHT_COLORS.onPrimary : BRAND_MARK.heartColor;
  return `
    <svg x="${offsetPx}" y="${offsetPx}" width="${markSizePx}" height="${markSizePx}"
      viewBox="${BRAND_MARK.viewBox}">
      <path d="${BRAND_MARK.porchPath}" fill="none" stroke="${LIGHT_COLORS.onPrimary}"
        stroke-width="${BRAND_MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round" />
      <path d="${BRAND_MARK.heartPath}" fill="${heartColor}" />
    </svg>`;
}

async function writeIcon(icon) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${icon.sizePx}" height="${icon.sizePx}">
      ${icon.isOpaque ? renderBackground() : ''}
      ${renderMark(icon)}
    </svg>`;
  // The App Store rejects an icon that has an alpha channel.
  await sharp(Buffer.from(svg))
    .flatten(Boolean(icon.isOpaque))
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(icon.fileName, OUTPUT_DIRECTORY)));
}

await Promise.all(ICONS.map(writeIcon));
