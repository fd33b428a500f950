import { randomBytes } from 'node:crypto';

import { HttpsError } from 'firebase-functions/https';

import { PHOTO_URL_PATTERN } from '../domain/commonSchemas.js';
import { DAY_MS } from '../domain/durations.js';
import { visitDocuments } from '../runtime/pagination.js';

/**
 * A photo is one document per variant, `media/{photoId}_{variantName}`. Each repeats the metadata,
 * so that serving a variant costs one read and loads no other variant's bytes.
 */
export const VARIANT_NAMES = ['large', 'thumbnail'];

/** The lifetime of a photo that no listing uses. A saved draft can be resumed within it. */
export const UNUSED_PHOTO_TTL_MS = 7 * DAY_MS;

const PHOTO_ID_BYTE_COUNT = 16;
const METADATA_FIELDS = ['ownerId', 'itemId', 'blurhash', 'isHidden', 'expiresAt'];

/** The one error for every unusable photo, so that a response does not reveal the reason. */
export function createPhotoNotFoundError() {
  return new HttpsError('not-found', 'photoUrl names no photo that is available to the caller', {
    errorCode: 'photo-not-found',
  });
}

/** Returns the id in `photoUrl`, or throws `photo-not-found` if it is not `/media/{32 hex}`. */
export function parsePhotoId(photoUrl) {
  const match = PHOTO_URL_PATTERN.exec(photoUrl);
  if (!match) throw createPhotoNotFoundError();
  return match[1];
}

function getVariantRef(db, photoUrl, variantName) {
  return db.doc(`media/${parsePhotoId(photoUrl)}_${variantName}`);
}

/** Returns the references of every variant of every URL in `photoUrls`. */
export function getVariantRefs(db, photoUrls) {
  return photoUrls.flatMap((photoUrl) =>
    VARIANT_NAMES.map((variantName) => getVariantRef(db, photoUrl, variantName)),
  );
}

/** Firestore's TTL deletion lags `expiresAt`, so an expired document is treated as missing. */
function readUnexpiredData(snapshot, now) {
  const data = snapshot.data();
  return !data || (data.expiresAt && data.expiresAt.toDate() <= now) ? null : data;
}

/** Returns one variant's metadata, `bytes` and `contentType`, or null if missing or expired. */
export async function readVariant({ db, now }, photoUrl, variantName) {
  return readUnexpiredData(await getVariantRef(db, photoUrl, variantName).get(), now);
}

/** Returns `{ large, thumbnail }` as `readVariant` does, or null unless both are available. */
export async function readVariants(context, photoUrl) {
  const [large, thumbnail] = await Promise.all([
    readVariant(context, photoUrl, 'large'),
    readVariant(context, photoUrl, 'thumbnail'),
  ]);
  return large && thumbnail && { large, thumbnail };
}

/** Returns each photo's metadata, without its bytes, or null for a missing or expired photo. */
export async function readPhotoMetadata(reader, { db, now }, photoUrls) {
  if (photoUrls.length === 0) return [];
  const refs = photoUrls.map((photoUrl) => getVariantRef(db, photoUrl, 'thumbnail'));
  const snapshots = await reader.getAll(...refs, { fieldMask: METADATA_FIELDS });
  return snapshots.map((snapshot) => readUnexpiredData(snapshot, now));
}

/**
 * Awaits `visitPhoto({ photoId, bytes })` with the large variant of each photo of the caller that is
 * neither hidden nor expired.
 */
export function visitOwnPhotos({ db, now, userId }, visitPhoto) {
  return visitDocuments(db.collection('media').where('ownerId', '==', userId), async (snapshot) => {
    const [photoId, variantName] = snapshot.id.split('_');
    const variant = readUnexpiredData(snapshot, now);
    if (variantName !== 'large' || !variant || variant.isHidden) return;
    await visitPhoto({ photoId, bytes: variant.bytes });
  });
}

/**
 * Writes a new photo that no listing uses, and returns its URL. `writer` is a transaction or a
 * batch, and `variants` maps each variant name to `{ bytes, contentType }`.
 */
export function writePhoto(writer, { db }, { variants, ownerId, blurhash, isHidden, expiresAt }) {
  const photoUrl = `/media/${randomBytes(PHOTO_ID_BYTE_COUNT).toString('hex')}`;
  for (const variantName of VARIANT_NAMES) {
    const { bytes, contentType } = variants[variantName];
    writer.create(getVariantRef(db, photoUrl, variantName), {
      ownerId,
      itemId: null,
      blurhash,
      isHidden,
      expiresAt,
      bytes,
      contentType,
    });
  }
  return photoUrl;
}

/** Stores a new, unused photo of the caller and returns its URL. */
export async function createPhoto(context, { blurhash, variants }) {
  const batch = context.db.batch();
  const photoUrl = writePhoto(batch, context, {
    variants,
    blurhash,
    ownerId: context.userId,
    isHidden: false,
    expiresAt: new Date(context.now.getTime() + UNUSED_PHOTO_TTL_MS),
  });
  await batch.commit();
  return photoUrl;
}
