import { DAY_MS } from '../domain/durations.js';
import { EVIDENCE_PHOTO_TTL_DAYS } from '../domain/limits.js';
import { getVariantRefs, readVariants, writePhoto } from '../media/photoDocuments.js';

const EVIDENCE_PHOTO_TTL_MS = EVIDENCE_PHOTO_TTL_DAYS * DAY_MS;

/**
 * Returns the URLs of new copies of `photoUrls`. A copy has no owner, so it outlives an edit or an
 * account deletion, and is hidden, so only moderators can load it. `transaction` only writes.
 */
export async function copyEvidencePhotos(transaction, context, photoUrls) {
  const photos = await Promise.all(photoUrls.map((photoUrl) => readVariants(context, photoUrl)));
  return photos.filter(Boolean).map((variants) =>
    writePhoto(transaction, context, {
      variants,
      blurhash: variants.large.blurhash,
      ownerId: null,
      isHidden: true,
      expiresAt: null,
    }),
  );
}

/** Starts the TTL of the photos of `report`, which is being resolved. Writes only. */
export function expireEvidencePhotos(transaction, { db, now }, report) {
  const expiresAt = new Date(now.getTime() + EVIDENCE_PHOTO_TTL_MS);
  for (const ref of getVariantRefs(db, report.content.photoUrls)) {
    transaction.update(ref, { expiresAt });
  }
}

export function haveEvidencePhotosExpired({ resolvedAt }, now) {
  return resolvedAt !== null && resolvedAt.toMillis() + EVIDENCE_PHOTO_TTL_MS <= now.getTime();
}
