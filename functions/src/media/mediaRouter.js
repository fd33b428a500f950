import { Router } from 'express';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { DAY_MS, SECOND_MS } from '../domain/durations.js';
import { isActiveModerator } from '../moderation/moderatorRole.js';
import { deleteUnusedPhoto } from './listingPhotos.js';
import { createPhotoNotFoundError, parsePhotoId, readVariant } from './photoDocuments.js';

/** `private`, because a shared cache would keep serving a photo after it is hidden or deleted. */
const PHOTO_CACHE_CONTROL = `private, max-age=${DAY_MS / SECOND_MS}, immutable`;

const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Returns the uid of the bearer ID token of `request`, or null if it is absent or invalid. */
async function getBearerUserId(auth, request) {
  const idToken = /^Bearer (.+)$/i.exec(request.get('authorization') ?? '')?.[1];
  if (!idToken) return null;
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch (error) {
    if (REJECTED_TOKEN_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** Returns `context` with the bearer's `userId`, or throws `unauthenticated`. */
async function authenticateRequest(context, request) {
  const userId = await getBearerUserId(context.auth, request);
  if (!userId) {
    throw new HttpsError('unauthenticated', 'Authorization header holds no valid ID token', {
      errorCode: 'sign-in-required',
    });
  }
  return { ...context, userId };
}

async function isModeratorRequest({ auth, db }, request) {
  const userId = await getBearerUserId(auth, request);
  if (!userId) return false;
  return isActiveModerator((await db.doc(`users/${userId}`).get()).data());
}

function getPhotoUrl(request) {
  return `/media/${request.params.photoId}`;
}

async function uploadPhoto(context, request, response) {
  const callerContext = await authenticateRequest(context, request);
  const { storePhoto } = await import('./storePhoto.js');
  // The Functions runtime has consumed the stream, and sets no `rawBody` for an empty body.
  const imageBytes = request.rawBody ?? Buffer.alloc(0);
  response.status(201).json(await storePhoto(callerContext, imageBytes));
}

async function servePhoto(context, request, response) {
  const photoUrl = getPhotoUrl(request);
  const variantName = request.query.size === 'thumbnail' ? 'thumbnail' : 'large';
  const variant = await readVariant(context, photoUrl, variantName);
  if (!variant || (variant.isHidden && !(await isModeratorRequest(context, request)))) {
    throw createPhotoNotFoundError();
  }
  // `send` answers 304 when If-None-Match equals the ETag.
  response
    .set({
      'Cache-Control': variant.isHidden ? 'no-store' : PHOTO_CACHE_CONTROL,
      'Content-Type': variant.contentType,
      ETag: `"${parsePhotoId(photoUrl)}-${variantName}"`,
      'X-Content-Type-Options': 'nosniff',
      'X-Robots-Tag': 'noindex',
    })
    .send(variant.bytes);
}

async function removePhoto(context, request, response) {
  await deleteUnusedPhoto(await authenticateRequest(context, request), getPhotoUrl(request));
  response.status(204).end();
}

function convertToHttpsError(error) {
  if (error instanceof HttpsError) return error;
  // Express throws a URIError for a `photoId` with malformed percent-encoding.
  if (error instanceof URIError) return createPhotoNotFoundError();
  logger.error('media request failed', error);
  return new HttpsError('internal', 'media request failed');
}

/** Express identifies an error handler by its four parameters. */
function sendJsonError(error, _request, response, _next) {
  const { httpErrorCode, message, details } = convertToHttpsError(error);
  response
    .status(httpErrorCode.status)
    .set('Cache-Control', 'no-store')
    .json({ message, ...details });
}

/** Returns the router of the `/media` paths. Its errors are JSON: `{ errorCode, message }`. */
export function createMediaRouter(createContext) {
  const bindContext = (handler) => (request, response) =>
    handler(createContext(), request, response);

  return Router()
    .post('/media', bindContext(uploadPhoto))
    .get('/media/:photoId', bindContext(servePhoto))
    .delete('/media/:photoId', bindContext(removePhoto))
    .use('/media', sendJsonError);
}
