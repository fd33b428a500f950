import { encode as encodeBlurhash } from 'blurhash';
import { HttpsError } from 'firebase-functions/https';
import sharp from 'sharp';

import { assertPixelCount } from './imageValidation.js';

/** JPEG, because link previews use this variant and not all of them decode WebP. */
const LARGE_ENCODING = {
  format: 'jpeg',
  maxEdgePx: 1280,
  byteBudget: 500_000,
  qualities: [82, 65, 45, 20],
};

/** The budget keeps the thumbnails of a 24-item Browse page within 800 KB. */
const THUMBNAIL_ENCODING = {
  format: 'webp',
  maxEdgePx: 480,
  byteBudget: 33_000,
  qualities: [72, 55, 40, 25],
};

const BLURHASH_EDGE_PX = 32;
const BLURHASH_COMPONENT_COUNT = 4;

function throwUnreadableError(cause) {
  throw new HttpsError('invalid-argument', `image cannot be decoded: ${cause.message}`, {
    errorCode: 'photo-unreadable',
  });
}

function resizeToFit(image, maxEdgePx) {
  return image.resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true });
}

/** Decodes `imageBytes` once, to upright, opaque sRGB pixels that carry no metadata. */
async function decodeImage(imageBytes) {
  // The default `failOn: 'warning'` rejects the harmless JPEG defects of some phone cameras.
  // `assertPixelCount` replaces sharp's pixel limit, whose error has no code to distinguish it.
  const source = sharp(imageBytes, { failOn: 'error', limitInputPixels: false });
  assertPixelCount(await source.metadata().catch(throwUnreadableError));

  const { data, info } = await resizeToFit(source.autoOrient(), LARGE_ENCODING.maxEdgePx)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableError);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/** Encodes at the first of `qualities` that fits `byteBudget`, or else at the last. */
async function encodeVariant(image, { format, maxEdgePx, byteBudget, qualities }) {
  let bytes;
  for (const quality of qualities) {
    bytes = await resizeToFit(image.clone(), maxEdgePx).toFormat(format, { quality }).toBuffer();
    if (bytes.length <= byteBudget) break;
  }
  return { bytes, contentType: `image/${format}` };
}

async function computeBlurhash(image) {
  const { data, info } = await resizeToFit(image.clone(), BLURHASH_EDGE_PX)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return encodeBlurhash(
    new Uint8ClampedArray(data),
    info.width,
    info.height,
    BLURHASH_COMPONENT_COUNT,
    BLURHASH_COMPONENT_COUNT,
  );
}

/** Returns `{ blurhash, variants: { large, thumbnail } }`, each variant as `{ bytes, contentType }`. */
export async function encodePhoto(imageBytes) {
  const image = await decodeImage(imageBytes);
  const [large, thumbnail, blurhash] = await Promise.all([
    encodeVariant(image, LARGE_ENCODING),
    encodeVariant(image, THUMBNAIL_ENCODING),
    computeBlurhash(image),
  ]);
  return { blurhash, variants: { large, thumbnail } };
}
