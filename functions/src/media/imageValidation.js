import { HttpsError } from 'firebase-functions/https';

import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../domain/limits.js';

const SIGNATURE_BYTE_COUNT = 12;

/** File signatures, as Latin-1. Other formats, such as SVG and HEIC, never reach a decoder. */
const FORMAT_SIGNATURES = {
  jpeg: /^\xFF\xD8\xFF/,
  png: /^\x89PNG/,
  webp: /^RIFF.{4}WEBP/s,
};

/** Throws unless `imageBytes` is within `MAX_PHOTO_BYTES` and starts like a JPEG, PNG or WebP. */
export function assertSupportedFile(imageBytes) {
  if (imageBytes.length > MAX_PHOTO_BYTES) {
    throw new HttpsError(
      'invalid-argument',
      `image has ${imageBytes.length} bytes, expected at most ${MAX_PHOTO_BYTES}`,
      { errorCode: 'photo-too-large' },
    );
  }
  const signature = imageBytes.toString('latin1', 0, SIGNATURE_BYTE_COUNT);
  if (!Object.values(FORMAT_SIGNATURES).some((pattern) => pattern.test(signature))) {
    throw new HttpsError('invalid-argument', 'body is not a JPEG, PNG or WebP image', {
      errorCode: 'photo-format-unsupported',
    });
  }
}

/** Throws if `width` times `height` exceeds `MAX_PHOTO_PIXELS`. */
export function assertPixelCount({ width, height }) {
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new HttpsError(
      'invalid-argument',
      `image has ${width}x${height} pixels, expected at most ${MAX_PHOTO_PIXELS}`,
      { errorCode: 'photo-too-large' },
    );
  }
}
