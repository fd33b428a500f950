import { DAY_MS } from '../../functions/src/domain/durations.js';
import { DAILY_QUOTAS } from '../../functions/src/domain/limits.js';
import {
  createListedItem,
  getRequest,
  getStoredItem,
  getStoredJourney,
  getThread,
  listNotifications,
  setItemHidden,
  setUserStatus,
} from '../support/giveawayState.js';
import {
  createItemWithRequests,
  createHandOver,
  createMember,
  createReservation,
  db,
  expectErrorCode,
  postItem,
} from '../support/serverBackend.js';

async function listPhotoDocuments(owner) {
  const { docs } = await db.collection('media').where('ownerId', '==', owner.id).get();
  return docs.map((snapshot) => snapshot.data());
}

describe('createItem', () => {
  test('refuses a repeated itemId with changed content', async () => {
    const giver = await createMember();
    const listing = await postItem(giver);

    await expectErrorCode(
      giver.callFunction('createItem', { ...listing, title: 'Small cuddly bear' }),
      'item-already-posted',
    );
  });

  test('stores a browsable item at the profile point', async () => {
    const { giver, item } = await createListedItem();

    expect(await getStoredItem(item)).toMatchObject({
      status: 'available',
      ownerId: giver.id,
      ownerFirstName: 'Maya',
      lat: giver.lat,
      lng: giver.lng,
      tileId: expect.anything(),
      photoBlurhashes: [expect.any(String)],
      journeyStepCount: 1,
    });
  });

  test('clears the TTL of its photos', async () => {
    const { giver } = await createListedItem();

    const photos = await listPhotoDocuments(giver);

    expect(new Set(photos.map(({ expiresAt }) => expiresAt))).toEqual(new Set([null]));
  });

  test.each([
    ['safetyAck', { category: 'car_seat', title: 'Infant car seat' }],
    ['description', { description: 'Only $10' }],
  ])('refuses an invalid %s', async (field, overrides) => {
    await expect(createListedItem(overrides)).rejects.toMatchObject({
      details: { fieldErrors: { [field]: expect.any(String) } },
    });
  });

  test('refuses the photo of another user', async () => {
    const photoUrls = [await (await createMember()).uploadPhoto()];

    await expectErrorCode(createListedItem({ photoUrls }), 'photo-not-found');
  });

  test('refuses the item id of another user', async () => {
    const { item } = await createListedItem();

    await expectErrorCode(createListedItem({ itemId: item.id }), 'item-id-taken');
  });

  test('refuses a listing past the daily quota', async () => {
    const { giver } = await createListedItem();
    await db.doc(`rateLimits/listings_${giver.id}`).update({ count: DAILY_QUOTAS.listings });

    await expectErrorCode(postItem(giver), 'quota-exceeded');
  });
});

describe('updateItem', () => {
  test('updates the search terms', async () => {
    const { giver, item } = await createListedItem();

    await giver.callFunction('updateItem', { ...item, title: 'Wooden train' });

    expect((await getStoredItem(item)).searchTerms).toContain('train');
  });

  test('deletes a removed photo', async () => {
    const { giver, item } = await createListedItem();
    const documentCount = (await listPhotoDocuments(giver)).length;

    await giver.callFunction('updateItem', { ...item, photoUrls: [await giver.uploadPhoto()] });

    expect(await listPhotoDocuments(giver)).toHaveLength(documentCount);
  });

  test('copies the new title and cover to requests and threads', async () => {
    const { giver, item, requests, threadId } = await createReservation();
    await giver.callFunction('cancelReservation', { threadId });
    const photoUrl = await giver.uploadPhoto();

    await giver.callFunction('updateItem', { ...item, title: 'Brown bear', photoUrls: [photoUrl] });

    const expectedSummary = { itemTitle: 'Brown bear', itemPhotoUrl: photoUrl };
    expect(await getRequest(requests[0])).toMatchObject(expectedSummary);
    expect(await getThread(threadId)).toMatchObject(expectedSummary);
  });

  test('requires the checklist of the new category', async () => {
    const { giver, item } = await createListedItem();

    await expectErrorCode(
      giver.callFunction('updateItem', { ...item, category: 'crib' }),
      'invalid-payload',
    );
  });

  test('resets safetyAck when the new category has no checklist', async () => {
    const { giver, item } = await createListedItem({ category: 'crib', safetyAck: true });

    await giver.callFunction('updateItem', { ...item, category: 'toys' });

    expect((await getStoredItem(item)).safetyAck).toBe(false);
  });

  test('refuses a reserved item', async () => {
    const { giver, item } = await createReservation();

    await expectErrorCode(giver.callFunction('updateItem', item), 'item-status-mismatch');
  });
});

describe('withdrawItem', () => {
  test('removes the item from Browse', async () => {
    const { giver, item } = await createListedItem();

    await giver.callFunction('withdrawItem', item);

    expect(await getStoredItem(item)).toMatchObject({ status: 'withdrawn', tileId: null });
  });

  test('closes pending requests with a notification', async () => {
    const { giver, item, requests } = await createItemWithRequests();

    await giver.callFunction('withdrawItem', item);

    expect(await getRequest(requests[0])).toMatchObject({
      status: 'cancelled',
      closeReason: 'itemUnavailable',
    });
    expect((await getStoredItem(item)).pendingRequestCount).toBe(0);
    expect(await listNotifications(requests[0].requester, 'requestClosed')).toHaveLength(1);
  });

  test('ends a reservation', async () => {
    const { giver, item, recipient, threadId } = await createReservation();
    await giver.callFunction('sharePickupSpot', { threadId, address: '12 Elm St' });

    await giver.callFunction('withdrawItem', item);

    expect(await getThread(threadId)).toMatchObject({ closed: true, pickupSpot: null });
    expect(await listNotifications(recipient, 'pickupCancelled')).toHaveLength(1);
  });

  test('does not reopen declined requests', async () => {
    const { giver, item, requests } = await createReservation({ requestCount: 2 });

    await giver.callFunction('withdrawItem', item);

    expect((await getRequest(requests[1])).status).toBe('declined');
  });

  test('refuses a given item', async () => {
    const { giver, item } = await createHandOver();

    await expectErrorCode(giver.callFunction('withdrawItem', item), 'item-status-mismatch');
  });
});

describe('relistItem', () => {
  test('returns a withdrawn item to Browse with its one journey step', async () => {
    const { giver, item } = await createListedItem();
    await giver.callFunction('withdrawItem', item);

    await giver.callFunction('relistItem', item);

    expect(await getStoredItem(item)).toMatchObject({
      status: 'available',
      tileId: expect.anything(),
    });
    expect((await getStoredJourney(item)).steps).toHaveLength(1);
  });

  test('refuses an item that was hidden before its withdrawal', async () => {
    const { giver, item } = await createListedItem();
    await setItemHidden(item);
    await giver.callFunction('withdrawItem', item);

    await expectErrorCode(giver.callFunction('relistItem', item), 'item-hidden');
  });
});

describe('renewItem', () => {
  test('gives a 14-day-old item a higher sortKey than a later listing', async () => {
    const { giver, item } = await createListedItem();
    const newerItem = await getStoredItem(await postItem(giver));

    await giver.callFunction('renewItem', item, { now: new Date(Date.now() + 14 * DAY_MS) });

    expect((await getStoredItem(item)).sortKey > newerItem.sortKey).toBe(true);
  });

  test('refuses an item that is not due', async () => {
    const { giver, item } = await createListedItem();

    await expectErrorCode(giver.callFunction('renewItem', item), 'renewal-not-due');
  });
});

describe('authorization', () => {
  test.each(['updateItem', 'withdrawItem', 'relistItem', 'renewItem', 'listItemRequests'])(
    '%s refuses a user who is not the owner',
    async (name) => {
      const { item } = await createListedItem();
      const unrelatedMember = await createMember();

      await expectErrorCode(unrelatedMember.callFunction(name, item), 'item-not-found');
    },
  );

  test.each(['createItem', 'updateItem', 'relistItem', 'renewItem'])(
    '%s refuses a suspended owner',
    async (name) => {
      const { giver, item } = await createListedItem();
      await setUserStatus(giver, 'suspended');

      await expectErrorCode(giver.callFunction(name, item), 'account-suspended');
    },
  );
});
