import {
  attachPhotos,
  copyPhotos,
  deleteUserPhotos,
  readOwnPhotos,
  readPhotoBytes,
  setPhotosHidden,
} from '../../functions/src/media/listingPhotos.js';
import { UNUSED_PHOTO_TTL_MS } from '../../functions/src/media/photoDocuments.js';
import {
  backend,
  createMember,
  db,
  expectErrorCode,
  getDocument,
} from '../support/serverBackend.js';

const MISSING_PHOTO_URL = `/media/${'0'.repeat(32)}`;

/** Returns the context of a new member and the URL of that member's one upload. */
async function createUpload() {
  const owner = await createMember();
  const url = await owner.uploadPhoto();
  return { context: backend.createContext({ userId: owner.id }), url };
}

function advancePastTtl(context) {
  return { ...context, now: new Date(context.now.getTime() + UNUSED_PHOTO_TTL_MS) };
}

function attachPhoto(context, url, itemId = 'item-1') {
  return db.runTransaction(async (transaction) => {
    const [photo] = await readOwnPhotos(transaction, context, { photoUrls: [url], itemId });
    attachPhotos(transaction, context, { photoUrls: [url], itemId });
    return photo;
  });
}

describe('readOwnPhotos and attachPhotos', () => {
  test('an attached photo outlives the TTL', async () => {
    const { context, url } = await createUpload();
    await attachPhoto(context, url);

    expect(await attachPhoto(advancePastTtl(context), url)).toMatchObject({ itemId: 'item-1' });
  });

  test('an expired photo is rejected', async () => {
    const { context, url } = await createUpload();

    await expectErrorCode(attachPhoto(advancePastTtl(context), url), 'photo-not-found');
  });

  test("another member's photo is rejected", async () => {
    const [{ context }, { url }] = await Promise.all([createUpload(), createUpload()]);

    await expectErrorCode(attachPhoto(context, url), 'photo-not-found');
  });

  test("another listing's photo is rejected", async () => {
    const { context, url } = await createUpload();
    await attachPhoto(context, url, 'item-1');

    await expectErrorCode(attachPhoto(context, url, 'item-2'), 'photo-not-found');
  });

  test.each([MISSING_PHOTO_URL, 'file:///photo.jpg'])('the URL %s is rejected', async (url) => {
    const { context } = await createUpload();

    await expectErrorCode(attachPhoto(context, url), 'photo-not-found');
  });
});

describe('copyPhotos', () => {
  test('gives the caller an identical photo under a new URL', async () => {
    const [source, { context }] = await Promise.all([createUpload(), createUpload()]);

    const [copyUrl] = await copyPhotos(context, [source.url]);

    expect(await readPhotoBytes(context, copyUrl)).toEqual(
      await readPhotoBytes(source.context, source.url),
    );
  });

  test('gives the copy of an attached photo a TTL', async () => {
    const { context, url } = await createUpload();
    await attachPhoto(context, url);

    const [copyUrl] = await copyPhotos(context, [url]);

    await expectErrorCode(readPhotoBytes(advancePastTtl(context), copyUrl), 'photo-not-found');
  });

  test('counts each copy against the photo quota', async () => {
    const { context, url } = await createUpload();

    await copyPhotos(context, [url, url]);

    expect((await getDocument(`rateLimits/photos_${context.userId}`)).count).toBe(3);
  });

  test('skips missing and hidden photos', async () => {
    const { context, url } = await createUpload();
    await db.runTransaction(async (transaction) =>
      setPhotosHidden(transaction, context, [url], true),
    );

    expect(await copyPhotos(context, [MISSING_PHOTO_URL, url])).toEqual([]);
  });
});

test("readPhotoBytes rejects another member's photo", async () => {
  const [{ context }, { url }] = await Promise.all([createUpload(), createUpload()]);

  await expectErrorCode(readPhotoBytes(context, url), 'photo-not-found');
});

test("deleteUserPhotos deletes every page of one user's photos", async () => {
  const uploads = await Promise.all([createUpload(), createUpload()]);
  const [ownerId, otherOwnerId] = uploads.map(({ context }) => context.userId);
  const batch = db.batch();
  for (let index = 0; index < 100; index += 1) {
    batch.create(db.collection('media').doc(), { ownerId });
  }
  await batch.commit();

  await deleteUserPhotos(backend.createContext(), ownerId);

  const page = await db.collection('media').where('ownerId', 'in', [ownerId, otherOwnerId]).get();
  expect(page.docs.map((snapshot) => snapshot.get('ownerId'))).toEqual([
    otherOwnerId,
    otherOwnerId,
  ]);
});
