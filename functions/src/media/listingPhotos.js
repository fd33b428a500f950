import { HttpsError } from 'firebase-functions/https';

import { consumeCallerQuota } from '../accounts/callerQuota.js';
import { deleteDocuments } from '../runtime/pagination.js';
import {
  createPhoto,
  createPhotoNotFoundError,
  getVariantRefs,
  readPhotoMetadata,
  readVariant,
  readVariants,
} from './photoDocuments.js';

/**
 * Returns the metadata of each of `photoUrls`, in order. Throws `photo-not-found` unless each
 * photo is the caller's own, unexpired, and unused or used by `itemId`.
 */
export async function readOwnPhotos(transaction, context, { photoUrls, itemId }) {
  const photos = await readPhotoMetadata(transaction, context, photoUrls);
  const isUsable = (photo) =>
    photo?.ownerId === context.userId && [null, itemId].includes(photo.itemId);
  if (!photos.every(isUsable)) throw createPhotoNotFoundError();
  return photos;
}

/** Marks the photos as used by `itemId` and clears their TTL. Call `readOwnPhotos` first. */
export function attachPhotos(transaction, { db }, { photoUrls, itemId }) {
  for (const ref of getVariantRefs(db, photoUrls)) {
    transaction.update(ref, { itemId, expiresAt: null });
  }
}

/** `writer` is a transaction or a batch. */
export function deletePhotos(writer, { db }, photoUrls) {
  for (const ref of getVariantRefs(db, photoUrls)) writer.delete(ref);
}

/** `writer` is a transaction or a batch. A hidden photo is served only to moderators. */
export function setPhotosHidden(writer, { db }, photoUrls, isHidden) {
  for (const ref of getVariantRefs(db, photoUrls)) writer.update(ref, { isHidden });
}

/**
 * Returns the URLs of new, unused copies that the caller owns, skipping missing and hidden photos.
 * Each copy counts against the photo quota.
 */
export async function copyPhotos(context, photoUrls) {
  const copyUrls = [];
  for (const photoUrl of photoUrls) {
    const variants = await readVariants(context, photoUrl);
    if (!variants || variants.large.isHidden) continue;

    await consumeCallerQuota(context, 'photos');
    copyUrls.push(await createPhoto(context, { blurhash: variants.large.blurhash, variants }));
  }
  return copyUrls;
}

/** Returns the large variant of the caller's own photo, or throws `photo-not-found`. */
export async function readPhotoBytes(context, photoUrl) {
  const variant = await readVariant(context, photoUrl, 'large');
  if (variant?.ownerId !== context.userId || variant.isHidden) throw createPhotoNotFoundError();
  return variant.bytes;
}

/** Deletes the caller's own photo unless a listing uses it. Does nothing for a missing photo. */
export async function deleteUnusedPhoto(context, photoUrl) {
  await context.db.runTransaction(async (transaction) => {
    const [photo] = await readPhotoMetadata(transaction, context, [photoUrl]);
    if (!photo) return;
    if (photo.ownerId !== context.userId) throw createPhotoNotFoundError();
    if (photo.itemId) {
      throw new HttpsError('failed-precondition', `item ${photo.itemId} uses ${photoUrl}`, {
        errorCode: 'photo-in-use',
      });
    }
    deletePhotos(transaction, context, [photoUrl]);
  });
}

export function deleteUserPhotos({ db }, userId) {
  return deleteDocuments(db.collection('media').where('ownerId', '==', userId));
}
