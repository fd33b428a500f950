import { createHash } from 'node:crypto';

import sharp from 'sharp';

export function createSolidImage(width, height, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns a sharp image of uniform RGB noise that `seed` determines. */
export function createNoiseImage(width, height, seed = 0) {
  const pixels = createHash('shake128', { outputLength: width * height * 3 })
    .update(String(seed))
    .digest();
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/**
 * Returns a sharp image with equal contrast in every octave down to single pixels,
 * which approximates the 1/f spectrum of a detailed photograph.
 */
export async function createCameraLikeImage(width, height) {
  const octaveWeight = 0.2;
  const sums = new Float32Array(width * height * 3).fill(128);
  for (const cellPx of [1, 2, 4, 8, 16, 32, 64, 128, 256]) {
    const octave = await createNoiseImage(
      Math.ceil(width / cellPx),
      Math.ceil(height / cellPx),
      cellPx,
    )
      .resize(width, height, { fit: 'fill' })
      .toBuffer();
    for (let index = 0; index < sums.length; index += 1) {
      sums[index] += (octave[index] - 128) * octaveWeight;
    }
  }
  const pixels = Buffer.from(new Uint8ClampedArray(sums).buffer);
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
