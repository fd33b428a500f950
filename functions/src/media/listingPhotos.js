import { HttpsError } from 'firebase-functions/https';

import {
  consumePhotoQuota,
  createPhoto,
  createPhotoNotFoundError,
  getVariantRefs,
  parsePhotoId,
  readPhotoMetadata,
  readVariant,
} from './photoDocuments.js';

const DELETION_PAGE_SIZE = 100;

/**
 * Returns `[{ id, blurhash }]` in the order of `photoUrls`. Throws `photo-not-found` unless each
 * photo is the caller's own, unexpired, and unused or used by `itemId`.
 */
export async function readOwnPhotos(transaction, context, { photoUrls, itemId }) {
  const photos = await readPhotoMetadata(transaction, context, photoUrls);
  return photos.map((photo, index) => {
    const isUsable = photo?.ownerId === context.userId && [null, itemId].includes(photo.itemId);
    if (!isUsable) throw createPhotoNotFoundError();
    return { id: parsePhotoId(photoUrls[index]), blurhash: photo.blurhash };
  });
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
    const [large, thumbnail] = await Promise.all([
      readVariant(context, photoUrl, 'large'),
      readVariant(context, photoUrl, 'thumbnail'),
    ]);
    if (!large || !thumbnail || large.isHidden) continue;

    await consumePhotoQuota(context);
    const variants = { large, thumbnail };
    copyUrls.push(await createPhoto(context, { blurhash: large.blurhash, variants }));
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

/** Deletes every photo of `userId`, one document per commit because of the commit size limit. */
export async function deleteUserPhotos({ db }, userId) {
  const query = db.collection('media').where('ownerId', '==', userId).select();
  let page;
  do {
    page = await query.limit(DELETION_PAGE_SIZE).get();
    await Promise.all(page.docs.map((snapshot) => snapshot.ref.delete()));
  } while (page.size === DELETION_PAGE_SIZE);
}
