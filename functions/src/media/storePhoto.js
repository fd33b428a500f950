import { consumeCallerQuota } from '../accounts/callerQuota.js';
import { encodePhoto } from './encodePhoto.js';
import { assertSupportedFile } from './imageValidation.js';
import { createPhoto } from './photoDocuments.js';

/**
 * Stores `imageBytes` as an unused photo of the caller and returns `{ url }`.
 * The quota is consumed before decoding, so it also bounds each member's CPU use.
 */
export async function storePhoto(context, imageBytes) {
  assertSupportedFile(imageBytes);
  await consumeCallerQuota(context, 'photos');
  return { url: await createPhoto(context, await encodePhoto(imageBytes)) };
}
