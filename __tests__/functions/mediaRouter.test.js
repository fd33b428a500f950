import { once } from 'node:events';

import express from 'express';
import sharp from 'sharp';

import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSettings.mjs';
import { SAMPLE_PHOTO_BYTES } from '../../dev/emulators/scenarios.mjs';
import { DAILY_QUOTAS, MAX_PHOTO_BYTES } from '../../functions/src/domain/limits.js';
import { attachPhotos, setPhotosHidden } from '../../functions/src/media/listingPhotos.js';
import { createMediaRouter } from '../../functions/src/media/mediaRouter.js';
import { UNUSED_PHOTO_TTL_MS } from '../../functions/src/media/photoDocuments.js';
import { backend, createAccount, createMember, db } from '../support/serverBackend.js';
import { createNoiseImage, createSolidImage } from '../support/syntheticImages.js';

let server;

beforeAll(async () => {
  // Like the Functions runtime, this reads the body into `rawBody` before the router runs.
  const readRawBody = express.raw({
    type: '*/*',
    limit: '32mb',
    verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
  });
  server = express()
    .use(readRawBody, createMediaRouter(backend.createContext))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
});

afterAll(() => once(server.close(), 'close'));

/** Returns a header with an unsigned ID token, the format that the Auth emulator issues. */
function buildAuthorization(user, lifetimeSeconds = 3600) {
  const { projectId } = backend.auth.app.options;
  const issuedAt = Math.ceil(Date.now() / 1000);
  const claims = {
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: user.id,
    iat: issuedAt,
    auth_time: issuedAt,
    exp: issuedAt + lifetimeSeconds,
  };
  const segments = [{ alg: 'none', typ: 'JWT' }, claims].map((segment) =>
    Buffer.from(JSON.stringify(segment)).toString('base64url'),
  );
  return { Authorization: `Bearer ${segments.join('.')}.` };
}

async function sendRequest(method, path, headers, body) {
  const url = `http://${LOOPBACK_HOST}:${server.address().port}${path}`;
  const response = await fetch(url, { method, headers, body });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
}

function postPhoto(headers, body = SAMPLE_PHOTO_BYTES) {
  return sendRequest('POST', '/media', { 'Content-Type': 'image/jpeg', ...headers }, body);
}

function expectJsonError(response, expectedStatus, errorCode) {
  expect(JSON.parse(response.bytes)).toMatchObject({ errorCode, message: expect.any(String) });
  expect(response).toMatchObject({
    status: expectedStatus,
    headers: { 'cache-control': 'no-store' },
  });
}

async function createMemberWithFields(fields) {
  const member = await createMember();
  await db.doc(`users/${member.id}`).update(fields);
  return member;
}

async function createPhoto(contextOverrides) {
  const owner = await createMember();
  return { owner, url: await owner.uploadPhoto(SAMPLE_PHOTO_BYTES, contextOverrides) };
}

async function createTruncatedImage(format) {
  const bytes = await createNoiseImage(400, 300).toFormat(format).toBuffer();
  return bytes.subarray(0, bytes.length / 2);
}

describe('POST /media', () => {
  test('returns a URL that a guest can load', async () => {
    const response = await postPhoto(buildAuthorization(await createMember()));

    const { url } = JSON.parse(response.bytes);
    expect([response.status, url]).toEqual([201, expect.stringMatching(/^\/media\/[0-9a-f]{32}$/)]);
    const { bytes, headers } = await sendRequest('GET', url);
    expect(headers['content-type']).toBe('image/jpeg');
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 16 });
  });

  test('a truncated upload stores no photo', async () => {
    const member = await createMember();

    await postPhoto(buildAuthorization(member), await createTruncatedImage('jpeg'));

    const { size } = await db.collection('media').where('ownerId', '==', member.id).get();
    expect(size).toBe(0);
  });

  test.each([
    ['an empty body', 'photo-format-unsupported', () => ''],
    ['a PDF', 'photo-format-unsupported', () => '%PDF-1.7'],
    ['an SVG', 'photo-format-unsupported', () => '<svg width="9" height="9"><rect/></svg>'],
    ['a HEIC header', 'photo-format-unsupported', () => '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
    ['a JPEG signature alone', 'photo-unreadable', () => Buffer.from('ffd8ffe0', 'hex')],
    ['a truncated JPEG', 'photo-unreadable', () => createTruncatedImage('jpeg')],
    ['a truncated PNG', 'photo-unreadable', () => createTruncatedImage('png')],
    ['a truncated WebP', 'photo-unreadable', () => createTruncatedImage('webp')],
    ['a body over 10 MB', 'photo-too-large', () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    ['64 megapixels', 'photo-too-large', () => createSolidImage(8000, 8000).jpeg().toBuffer()],
  ])('rejects %s with %s', async (_label, errorCode, createBody) => {
    const response = await postPhoto(buildAuthorization(await createMember()), await createBody());

    expectJsonError(response, 400, errorCode);
  });

  test.each([
    ['no token', () => ({})],
    ['a malformed token', () => ({ Authorization: 'Bearer undefined' })],
    ['an expired token', (member) => buildAuthorization(member, -60)],
  ])('rejects %s', async (_label, buildHeaders) => {
    expectJsonError(await postPhoto(buildHeaders(await createMember())), 401, 'sign-in-required');
  });

  test('rejects an account without a profile', async () => {
    const response = await postPhoto(buildAuthorization(await createAccount()));

    expectJsonError(response, 400, 'profile-required');
  });

  test('rejects a suspended member', async () => {
    const member = await createMemberWithFields({ status: 'suspended' });

    expectJsonError(await postPhoto(buildAuthorization(member)), 403, 'account-suspended');
  });

  test('rejects an upload over the daily quota', async () => {
    const { owner } = await createPhoto();
    await db.doc(`rateLimits/photos_${owner.id}`).update({ count: DAILY_QUOTAS.photos });

    expectJsonError(await postPhoto(buildAuthorization(owner)), 429, 'quota-exceeded');
  });
});

describe('GET /media/{id}', () => {
  test('serves a thumbnail without the document of the large variant', async () => {
    const { url } = await createPhoto();
    await db.doc(`${url}_large`).delete({ exists: true });

    const response = await sendRequest('GET', `${url}?size=thumbnail`);

    expect(response).toMatchObject({ status: 200, headers: { 'content-type': 'image/webp' } });
  });

  test('allows only private caching', async () => {
    const { headers } = await sendRequest('GET', (await createPhoto()).url);

    expect(headers['cache-control']).toBe('private, max-age=86400, immutable');
  });

  test('answers 304 only to the ETag of the requested variant', async () => {
    const { url } = await createPhoto();
    const { etag } = (await sendRequest('GET', url)).headers;
    // Without its own Cache-Control, `fetch` adds `no-cache` to a conditional request.
    const headers = { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' };

    expect((await sendRequest('GET', url, headers)).status).toBe(304);
    expect((await sendRequest('GET', `${url}?size=thumbnail`, headers)).status).toBe(200);
  });

  test.each(['0'.repeat(32), 'photo.jpg', 'a%2Fb', '%E0%A4'])(
    'answers 404 for id %s',
    async (id) => {
      expectJsonError(await sendRequest('GET', `/media/${id}`), 404, 'photo-not-found');
    },
  );

  test('answers 404 for an expired photo', async () => {
    const { url } = await createPhoto({ now: new Date(Date.now() - UNUSED_PHOTO_TTL_MS) });

    expectJsonError(await sendRequest('GET', url), 404, 'photo-not-found');
  });
});

describe.each(['', '?size=thumbnail'])('GET /media/{id}%s of a hidden photo', (queryString) => {
  async function createHiddenPhoto() {
    const { owner, url } = await createPhoto();
    await db.runTransaction(async (transaction) =>
      setPhotosHidden(transaction, backend.createContext(), [url], true),
    );
    return { owner, url: url + queryString };
  }

  test('answers 404 to a guest, the owner and a suspended moderator', async () => {
    const { owner, url } = await createHiddenPhoto();
    const moderator = await createMemberWithFields({ role: 'moderator', status: 'suspended' });

    for (const headers of [{}, buildAuthorization(owner), buildAuthorization(moderator)]) {
      expectJsonError(await sendRequest('GET', url, headers), 404, 'photo-not-found');
    }
  });

  test('serves a moderator an uncacheable response', async () => {
    const { url } = await createHiddenPhoto();
    const moderator = await createMemberWithFields({ role: 'moderator' });

    const response = await sendRequest('GET', url, buildAuthorization(moderator));

    expect(response).toMatchObject({ status: 200, headers: { 'cache-control': 'no-store' } });
  });
});

describe('DELETE /media/{id}', () => {
  test('deletes both variants', async () => {
    const { owner, url } = await createPhoto();

    expect((await sendRequest('DELETE', url, buildAuthorization(owner))).status).toBe(204);

    expect((await db.collection('media').where('ownerId', '==', owner.id).get()).size).toBe(0);
  });

  test('succeeds when repeated', async () => {
    const { owner, url } = await createPhoto();
    await sendRequest('DELETE', url, buildAuthorization(owner));

    expect((await sendRequest('DELETE', url, buildAuthorization(owner))).status).toBe(204);
  });

  test('rejects a guest', async () => {
    const { url } = await createPhoto();

    expectJsonError(await sendRequest('DELETE', url), 401, 'sign-in-required');
  });

  test('rejects another member', async () => {
    const { url } = await createPhoto();
    const headers = buildAuthorization(await createMember());

    expectJsonError(await sendRequest('DELETE', url, headers), 404, 'photo-not-found');
    expect((await sendRequest('GET', url)).status).toBe(200);
  });

  test('rejects a photo that a listing uses', async () => {
    const { owner, url } = await createPhoto();
    await db.runTransaction(async (transaction) =>
      attachPhotos(transaction, backend.createContext(), { photoUrls: [url], itemId: 'item-1' }),
    );

    expectJsonError(
      await sendRequest('DELETE', url, buildAuthorization(owner)),
      400,
      'photo-in-use',
    );
    expect((await sendRequest('GET', url)).status).toBe(200);
  });
});
